import { Problem } from '@tiptrack/core';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import * as v from 'valibot';

import { serverAddress } from './server-address';

/** `code` is the server's, or `offline` or `timeout` when there was no answer, and so no `status`. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;

  constructor(code: string, status?: number) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export const hasCode = (error: unknown, code: string) => error instanceof ApiError && error.code === code;

/** The schema of an answer whose body does not matter. */
export const NoContent = v.unknown();

export const FileContent = v.instance(ArrayBuffer);

const client = axios.create({ baseURL: serverAddress, timeout: 15_000, transitional: { clarifyTimeoutError: true } });

/** One request, with no sign-in. It gives what the schema allows, or throws an ApiError. */
export async function send<Schema extends v.GenericSchema>(schema: Schema, request: AxiosRequestConfig) {
  const response = await client.request(request).catch((error: unknown) => Promise.reject(toApiError(error)));
  const answer = v.safeParse(schema, response.data);
  if (!answer.success) throw new ApiError('unreadable', response.status);
  return answer.output;
}

function toApiError(error: unknown) {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const body: unknown = error.response.data;
  // A request for a file gets its refusal as bytes too.
  const problem = v.is(FileContent, body)
    ? v.safeParse(v.pipe(v.string(), v.parseJson(), Problem), new TextDecoder().decode(body))
    : v.safeParse(Problem, body);
  // Without a problem document it is a proxy or a Wi-Fi portal that answered.
  return new ApiError(problem.success ? problem.output.code : 'unavailable', error.response.status);
}
