import { STATUS_CODES } from 'node:http';

import { type Problem, type ProblemCode, problemStatuses } from '@tiptrack/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isOutage } from '../database/postgres.ts';
import { Refusal } from '../errors.ts';

function classify(error: FastifyError): [ProblemCode, string] {
  if (error instanceof Refusal) return [error.code, error.message];
  if (isOutage(error)) return ['unavailable', 'The database is out of reach. Try again shortly.'];

  const status = error.statusCode ?? 500;
  if (status === 404) return ['not_found', 'There is nothing at this address.'];
  if (status === 413) return ['too_large', 'The request is larger than this route accepts.'];
  if (status === 429) return ['too_many_requests', error.message];
  if (status < 500) return ['invalid_request', error.message];
  return ['internal', 'Something went wrong on the server.'];
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [code, detail] = classify(error);
  const status = problemStatuses[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');

  const problem: Problem = { type: 'about:blank', title: STATUS_CODES[status] ?? '', status, code, detail };
  void reply.status(status).type('application/problem+json').send(JSON.stringify(problem));
}
