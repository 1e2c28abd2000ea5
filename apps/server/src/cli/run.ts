import { setTimeout as sleep } from 'node:timers/promises';

import type { Services } from '../money/services.ts';
import { minuteMs } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';
import { DataFolderBusy } from '../platform/database/embedded.ts';
import { OperatorError } from '../platform/errors.ts';
import { type Server, type ServerOptions, startServer } from '../server.ts';
import type { Output, Reporter } from './command.ts';
import { commands } from './commands/index.ts';
import { acceptCommands, type Invocation, runInServer } from './socket.ts';

function execute(services: Services, { usage, input }: Invocation, reporter: Reporter): Promise<Output> {
  const command = commands.find((each) => each.usage === usage);
  if (!command) throw new OperatorError('The running server is of another version, and lacks this command.');
  return command.execute({ ...services, ...reporter }, input);
}

const retryMs = 200;

/** Runs a command wherever the database is: here, or in the server that holds the embedded one. */
export async function runCommand(config: Config, invocation: Invocation, reporter: Reporter): Promise<Output> {
  for (let waitedMs = 0; ; waitedMs += retryMs) {
    const output = config.databaseUrl ? undefined : await runInServer(config.dataDir, invocation, reporter);
    if (output) return output;

    const server = await startServer({ ...config, logLevel: 'error' }, { api: false, worker: false }).catch(
      (error: unknown) => {
        if (!(error instanceof DataFolderBusy) || waitedMs > 10 * minuteMs) throw error;
      },
    );
    if (server) return execute(server.services, invocation, reporter).finally(server.close);
    reporter.progress('Waiting for another tiptrack command to finish');
    await sleep(retryMs);
  }
}

/** A server that also takes commands, where they have no other way to the database. */
export async function startServing(config: Config, options: ServerOptions): Promise<Server> {
  const server = await startServer(config, options);
  if (config.databaseUrl) return server;

  const stopAccepting = await acceptCommands(config.dataDir, (invocation, reporter) =>
    execute(server.services, invocation, reporter),
  );
  return { ...server, close: () => stopAccepting().then(server.close) };
}

/** Listens from the moment it is called. A repeated signal is harmless, since npm passes on several. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
