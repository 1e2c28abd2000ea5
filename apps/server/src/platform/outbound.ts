import axios, { type AxiosAdapter, AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import * as v from 'valibot';

export const BaseUrl = v.pipe(
  v.string(),
  v.check(
    (url) => /^https?:\/\/[^@?#]+$/i.test(url) && URL.canParse(url),
    'Expected an address that starts with https:// or http://, without a password or a query',
  ),
  v.transform((url) => url.replace(/\/+$/, '')),
);

export const Secret = v.pipe(v.string(), v.trim(), v.regex(/^[!-~]+$/, 'Expected a secret without spaces'));

export interface OutboundOptions {
  /** How messages call the other side, at the start of a sentence. */
  name: string;
  baseUrl: string;
  headers: Record<string, string>;
  signal?: AbortSignal | undefined;
  /** For each attempt, from connecting to the last byte. */
  timeoutMs?: number | undefined;
  /** Awaited before each attempt, to keep to a rate limit. */
  pace?: () => Promise<void>;
}

const maxAnswerBytes = 64 * 1024 * 1024;
const maxRetryDelayMs = 10_000;

/** For a request whose refusals mean something to the caller. */
export const accepting = (...statuses: number[]) => ({
  validateStatus: (status: number) => status === 200 || statuses.includes(status),
});

const isLoopback = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
const isTooLarge = (error: AxiosError) => error.message.startsWith('maxContentLength');

/** axios's own time-out lets an answer trickle in for ever. */
function withDeadline({ timeoutMs = 30_000, pace }: OutboundOptions): AxiosAdapter {
  const send = axios.getAdapter('http');
  return async (config) => {
    await pace?.();
    const deadline = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any(config.signal ? [deadline, config.signal as AbortSignal] : [deadline]);
    try {
      return await send({ ...config, signal });
    } catch (error) {
      if (deadline.aborted) throw new AxiosError('timed out', AxiosError.ECONNABORTED, config);
      // A retry starts from the error's config, which must not carry this attempt's deadline.
      if (isAxiosError(error)) error.config = config;
      throw error;
    }
  };
}

function causeOf(error: AxiosError): string {
  if (error.code === AxiosError.ECONNABORTED) return 'timed out';
  if (error.code === AxiosError.ERR_CANCELED) return 'was not waited for, since Tiptrack is stopping';
  if (isTooLarge(error)) return 'sent an answer that is too large';
  if (!error.response) return `is unreachable (${error.code})`;

  const { status } = error.response;
  if (status === 401) return 'refused the token (401)';
  if (status === 403) return 'refused the token, which lacks a permission or a plan (403)';
  if (status === 404) return 'has nothing at this address (404)';
  if (status === 429) return 'is limiting requests (429)';
  if (status >= 400) return `answered with an error (${status})`;
  return status >= 300 ? `redirected the request (${status}), which is never followed` : 'broke off its answer';
}

/**
 * A client for another company's JSON API. Any request may be sent again, so each must be harmless to repeat.
 * Failures are thrown as `Failure`, with a message for the operator that holds no header and no body.
 */
export function createOutbound(options: OutboundOptions, Failure: new (message: string) => Error): AxiosInstance {
  const http = axios.create({
    baseURL: options.baseUrl,
    allowAbsoluteUrls: false,
    headers: { accept: 'application/json', 'user-agent': 'Tiptrack', ...options.headers },
    adapter: withDeadline(options),
    maxRedirects: 0,
    maxContentLength: maxAnswerBytes,
    signal: options.signal,
    proxy: isLoopback(options.baseUrl) ? false : undefined,
  });
  const failure = (cause: string, { method = '', url = '' } = {}) =>
    new Failure(`${options.name} ${cause}: ${method.toUpperCase()} ${url.split('?')[0]}`);

  axiosRetry(http, {
    retries: 3,
    retryCondition: (error) => isRetryableError(error) && !axios.isCancel(error) && !isTooLarge(error),
    retryDelay: (attempt, error) => Math.min(exponentialDelay(attempt, error, 75), maxRetryDelayMs),
  });
  http.interceptors.response.use(
    (response) => {
      const { config, status } = response;
      if (config.method === 'get' && status === 200 && typeof response.data === 'string') {
        throw failure('sent an answer that is not JSON', config);
      }
      return response;
    },
    (error: unknown) => {
      throw isAxiosError(error) ? failure(causeOf(error), error.config) : error;
    },
  );
  return http;
}

/** Checks an answer's shape. The error names the field and never its value. */
export function answerReader(name: string, Failure: new (message: string) => Error) {
  return <Schema extends v.GenericSchema>(schema: Schema, answer: { data: unknown; config: { url?: string } }) => {
    const result = v.safeParse(schema, answer.data, { abortEarly: true });
    if (result.success) return result.output;
    const field = v.getDotPath(result.issues[0])?.slice(0, 100) ?? 'its top level';
    throw new Failure(`${name} sent an answer with an unexpected shape at ${field}: ${answer.config.url}`);
  };
}
