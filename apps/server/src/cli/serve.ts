import type { Config } from '../platform/config.ts';
import { OperatorError } from '../platform/errors.ts';
import { startServing, untilStopped } from './run.ts';

const processorNotes = {
  none: 'No PAYOUT_PROCESSOR is set, so it shows tips and moves no money.',
  local: 'Payouts are a test: no real money moves.',
  increase: 'Payouts go through Increase.',
};

export async function serve(config: Config, roles: { api: boolean; worker: boolean }): Promise<void> {
  if (!config.databaseUrl && !(roles.api && roles.worker)) {
    throw new OperatorError('The API and the worker can run apart only on PostgreSQL. Set DATABASE_URL.');
  }
  const stopped = untilStopped();
  const server = await startServing(config, roles);
  console.log(server.api ? `Tiptrack is at ${server.api.listeningOrigin}` : 'The Tiptrack worker is running.');
  console.log(processorNotes[config.processor ?? 'none']);
  await stopped;
  await server.close();
}
