import { answerReader, createOutbound, type OutboundOptions } from '../platform/outbound.ts';
import { TipSystemError } from './tip-system.ts';

export { BaseUrl, Secret, accepting } from '../platform/outbound.ts';

/** Pass `validateStatus` with a request to accept a 404 or a 422. */
export const createHttp = (options: OutboundOptions) => createOutbound(options, TipSystemError);

/** Gives `read(schema, response)`, which returns the checked body. */
export const createReader = (name: string) => answerReader(name, TipSystemError);
