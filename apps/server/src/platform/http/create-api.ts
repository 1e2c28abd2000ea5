import { randomUUID } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';

import type { Context } from '../context.ts';
import { describeIssues, Refusal } from '../errors.ts';
import type { Api } from './api.ts';
import { describeRoutes } from './openapi.ts';
import { sendProblem } from './problems.ts';
import { serveWebBuild } from './web.ts';

const maxBodyBytes = 64_000;
const maxWritesPerMinute = 1200;

/** `true`, a number of proxies, or their addresses. */
function trustedProxies(setting = 'false') {
  if (/^\d+$/.test(setting)) return (_: string, hop: number) => hop < Number(setting);
  return setting === 'true' || (setting !== 'false' && setting);
}

function useValibot(api: Api): void {
  api.setValidatorCompiler<v.GenericSchema>(({ schema }) => (input) => {
    const result = v.safeParse(schema, input, { abortPipeEarly: true });
    return result.success ? { value: result.output } : { error: new Error(describeIssues(result.issues)) };
  });
  api.setSerializerCompiler<v.GenericSchema>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(v.parse(schema, output)) ?? '',
  );
}

/** One line a request, by route and never by address or body. Successful reads only at `debug`. */
function logRequests(api: Api): void {
  api.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    const level = method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    log[level]({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}

/** A person's writes are limited in each process's memory; password and code routes also count in the database. */
async function limitWrites(api: Api): Promise<void> {
  api.addHook('onRoute', (route) => {
    if (route.method === 'GET' || route.method === 'HEAD' || route.config?.public) return;
    route.config = { rateLimit: { max: maxWritesPerMinute }, ...route.config };
  });
  await api.register(rateLimit, {
    global: false,
    hook: 'preValidation',
    keyGenerator: ({ signedIn }) => signedIn.userId,
  });
}

export async function createApi({ config, log, db }: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = log;
  const api: Api = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: maxBodyBytes,
    requestTimeout: 30_000,
    trustProxy: trustedProxies(config.trustProxy),
    frameworkErrors: sendProblem,
    return503OnClosing: false,
  });

  useValibot(api);
  logRequests(api);
  api.setErrorHandler(sendProblem);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers({ 'x-request-id': request.id, 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  await limitWrites(api);
  await describeRoutes(api);
  serveWebBuild(api, config);

  api.get('/health', { config: { public: true }, schema: { summary: 'Whether the database answers' } }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  return api;
}
