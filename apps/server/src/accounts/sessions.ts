import { dayMs, later } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import type { Bearer } from '../platform/http/api.ts';
import { signInRefusal } from './authentication.ts';
import { accessTokenFor, readRefreshToken, refreshTokenFor } from './tokens.ts';

export const idleLifetimeMs = 60 * dayMs;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
  bearer: Bearer;
}

function tokensFor(context: Context, session: Bearer, generation: number): TokenPair {
  return {
    bearer: session,
    accessToken: accessTokenFor(context, session),
    refreshToken: refreshTokenFor(context.keys, session.sessionId, generation),
  };
}

export async function startSession(
  context: Context,
  { id: userId, email }: { id: string; email: string },
): Promise<TokenPair> {
  const createdAt = context.clock.now();
  const { id } = await context.db
    .insertInto('sessions')
    .values({ userId, createdAt, expiresAt: later(createdAt, idleLifetimeMs) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return tokensFor(context, { userId, email, sessionId: id }, 0);
}

export async function endSession({ db, keys }: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(keys, refreshToken);
  if (token) await db.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
}

/**
 * A token works until its successor is first used, so a lost answer costs nothing.
 * Used after that, it has been copied, and the sign-in ends for both holders.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<TokenPair> {
  const { db, keys, clock } = context;
  const token = readRefreshToken(keys, refreshToken);
  if (!token) throw signInRefusal();

  const session = await db
    .updateTable('sessions')
    .from('users')
    .set({ generation: token.generation, expiresAt: later(clock.now(), idleLifetimeMs) })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.id', '=', token.sessionId)
    .where('generation', '<=', token.generation)
    .where('expiresAt', '>', clock.now())
    .returning(['userId', 'email', 'sessions.id as sessionId'])
    .executeTakeFirst();
  if (session) return tokensFor(context, session, token.generation + 1);
  await endSession(context, refreshToken);
  throw signInRefusal();
}

export async function endSessionsOf(
  { db }: Context,
  userId: string,
  { except }: { except?: string } = {},
): Promise<void> {
  const sessions = db.deleteFrom('sessions').where('userId', '=', userId);
  await (except ? sessions.where('id', '!=', except) : sessions).execute();
}
