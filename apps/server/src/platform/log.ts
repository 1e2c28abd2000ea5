import { destination, type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config.ts';

export type Log = Logger;

/** Errors carry requests and rows in their other fields, and with them tokens and amounts. */
function withoutPayload(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

export function createLog(config: Config, stream: DestinationStream = destination(2)): Log {
  return pino({ level: config.logLevel, serializers: { err: withoutPayload } }, stream);
}
