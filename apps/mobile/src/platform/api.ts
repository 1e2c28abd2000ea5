import type { AxiosRequestConfig } from 'axios';
import type * as v from 'valibot';

import { FileContent, NoContent, send } from './http';
import { withAccessToken } from './session/session';

export { ApiError, NoContent, hasCode } from './http';

type Params = Record<string, string | number | undefined>;
type Options = { params?: Params; headers?: Record<string, string> };

const call = <Schema extends v.GenericSchema>(
  schema: Schema,
  request: Omit<AxiosRequestConfig, keyof Options> & Options,
) =>
  withAccessToken((token) =>
    send(schema, { ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } }),
  );

const writer =
  (method: string) =>
  <Schema extends v.GenericSchema>(url: string, schema: Schema, data: unknown = {}, options?: Options) =>
    call(schema, { method, url, data, ...options });

/** The signed-in routes. */
export const api = {
  get: <Schema extends v.GenericSchema>(url: string, schema: Schema, params?: Params) => call(schema, { url, params }),
  file: (url: string, params: Params) => call(FileContent, { url, params, responseType: 'arraybuffer' }),
  post: writer('POST'),
  put: writer('PUT'),
  patch: writer('PATCH'),
  delete: (url: string) => call(NoContent, { method: 'DELETE', url }),
};
