import cookies from '@fastify/cookie';
import {
  ChangePasswordRequest,
  CodeRequest,
  Home,
  LoginRequest,
  PasswordRequest,
  RefreshRequest,
  RegisterRequest,
  ResetRequest,
  Tokens,
} from '@tiptrack/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import type { Context } from '../platform/context.ts';
import { type Api, type Bearer, NoContent } from '../platform/http/api.ts';
import { enqueue, type JobData } from '../platform/jobs/jobs.ts';
import { confirmReset, type OnVerified, verifySignUp } from './codes.ts';
import { changePassword, confirmPassword, signIn } from './passwords.ts';
import { endSession, endSessionsOf, idleLifetimeMs, refreshSession, type TokenPair } from './sessions.ts';
import { countAttempt } from './throttles.ts';

const SessionQuery = v.object({ session: v.optional(v.literal('cookie')) });
type SessionRequest = FastifyRequest<{ Querystring: v.InferOutput<typeof SessionQuery> }>;

const cookieName = 'tiptrack_refresh';
const config = { public: true };

/** What the floors above add to signing in. */
interface Hooks {
  onVerified: OnVerified;
  homeOf: (bearer: Bearer, which: { workplace?: string | undefined }) => Promise<Home>;
}

function addSessionRoutes(api: Api, context: Context, { onVerified, homeOf }: Hooks): void {
  const cookieOptions = ({ protocol }: FastifyRequest) =>
    ({
      httpOnly: true,
      sameSite: 'strict',
      path: '/auth',
      secure: protocol === 'https' || context.config.publicUrl?.startsWith('https:'),
    }) as const;

  /** The web build's refresh token travels only in a cookie that scripts cannot read. */
  function hand(request: SessionRequest, reply: FastifyReply, { accessToken, refreshToken }: TokenPair): Tokens {
    if (!request.query.session) return { accessToken, refreshToken };
    reply.setCookie(cookieName, refreshToken, { ...cookieOptions(request), maxAge: idleLifetimeMs / 1000 });
    return { accessToken };
  }
  const refreshTokenOf = (request: SessionRequest, body: { refreshToken?: string | undefined }) =>
    (request.query.session ? request.cookies[cookieName] : body.refreshToken) ?? '';

  const givesTokens = { querystring: SessionQuery, response: { 200: Tokens } };
  api.post(
    '/auth/verify',
    {
      config,
      schema: { summary: 'Finish signing up, with the code and a password', body: CodeRequest, ...givesTokens },
    },
    async (request, reply) => hand(request, reply, await verifySignUp(context, request.body, request.ip, onVerified)),
  );
  api.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: LoginRequest, ...givesTokens } },
    async (request, reply) => hand(request, reply, await signIn(context, request.body, request.ip)),
  );
  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Trade a refresh token for a new pair',
        body: RefreshRequest,
        querystring: SessionQuery,
        response: { 200: v.object({ ...Tokens.entries, home: v.optional(Home) }) },
      },
    },
    async (request, reply) => {
      const { body } = request;
      const pair = await refreshSession(context, refreshTokenOf(request, body));
      // Without it the app asks `GET /home`, which says what is wrong.
      const home = body.home && (await homeOf(pair.bearer, body.home).catch(() => undefined));
      return { ...hand(request, reply, pair), home };
    },
  );
  api.post(
    '/auth/logout',
    {
      config,
      schema: { summary: 'Sign out', querystring: SessionQuery, body: RefreshRequest, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await endSession(context, refreshTokenOf(request, request.body));
      if (request.query.session) reply.clearCookie(cookieName, cookieOptions(request));
      return reply.status(204).send();
    },
  );
}

function addCodeRoutes(api: Api, context: Context): void {
  async function askForCode(request: JobData['mail-code'], address: string): Promise<void> {
    await countAttempt(context, { mailsByEmail: request.email, mailsByAddress: address });
    await enqueue(context, 'mail-code', [request]);
  }

  api.post(
    '/auth/register',
    { config, schema: { summary: 'Mail a sign-up code', body: RegisterRequest, response: { 202: NoContent } } },
    async ({ body, ip }, reply) => {
      await askForCode({ ...body, purpose: 'register' }, ip);
      return reply.status(202).send();
    },
  );
  api.post(
    '/auth/reset',
    { config, schema: { summary: 'Mail a reset code', body: ResetRequest, response: { 202: NoContent } } },
    async ({ body, ip }, reply) => {
      await askForCode({ ...body, purpose: 'reset' }, ip);
      return reply.status(202).send();
    },
  );
  api.post(
    '/auth/reset/confirm',
    {
      config,
      schema: { summary: 'Set a new password, and end every sign-in', body: CodeRequest, response: { 204: NoContent } },
    },
    async ({ body, ip }, reply) => {
      await confirmReset(context, body, ip);
      return reply.status(204).send();
    },
  );
}

function addSignedInRoutes(api: Api, context: Context): void {
  const response = { 204: NoContent };
  api.post(
    '/auth/confirm',
    { schema: { summary: 'Check the password', body: PasswordRequest, response } },
    async ({ signedIn, body }, reply) => {
      await confirmPassword(context, signedIn.userId, body.password);
      return reply.status(204).send();
    },
  );
  api.post(
    '/auth/password',
    { schema: { summary: 'Change the password, and end other sign-ins', body: ChangePasswordRequest, response } },
    async ({ signedIn, body }, reply) => {
      await changePassword(context, signedIn, body);
      return reply.status(204).send();
    },
  );
  api.post(
    '/auth/logout-others',
    { schema: { summary: 'Sign out other devices', response } },
    async ({ signedIn }, reply) => {
      await endSessionsOf(context, signedIn.userId, { except: signedIn.sessionId });
      return reply.status(204).send();
    },
  );
}

/** `onVerified` runs in the transaction that makes the account. */
export function addAccountRoutes(api: Api, context: Context, hooks: Hooks): void {
  api.register(async (scope) => {
    await scope.register(cookies);
    addSessionRoutes(scope, context, hooks);
  });
  addCodeRoutes(api, context);
  addSignedInRoutes(api, context);
}
