import { Home, Tokens } from '@tiptrack/core';
import * as v from 'valibot';
import { create } from 'zustand';

import { ApiError, hasCode, send } from '../http';
import { openCache } from '../query-client';
import { forgetSharedFiles } from '../share-file';
import { openUserStorage, userValue, wipeUserStorage } from '../storage';
import { selectedWorkplace } from '../workplace';
import { vault } from './vault';

type SessionState =
  | { status: 'restoring' }
  /** `expired` when it was the server that ended the sign-in. */
  | { status: 'signedOut'; expired: boolean }
  /** `resumed` when it was read from disk, so that nobody has yet shown who they are. */
  | { status: 'signedIn'; resumed: boolean };

export const useSession = create<SessionState>(() => ({ status: 'restoring' }));

const KeptTokens = v.object({ ...Tokens.entries, receivedAt: v.number() });
type KeptTokens = v.InferOutput<typeof KeptTokens>;

interface SignIn {
  tokens: KeptTokens;
  refreshing?: Promise<Home | undefined>;
  closeCache: () => void;
}
let current: SignIn | undefined;

/** The keychain outlives the app on iOS and this does not, so tokens without it are from an earlier install. */
const ownsTokens = userValue('ownsTokens', v.literal(true));
/** A little under an access token's 15 minutes. */
const renewAfterMs = 14 * 60_000;

async function open(tokens: KeptTokens, resumed: boolean) {
  openUserStorage();
  await ownsTokens.set(true);
  current = { tokens, closeCache: await openCache() };
  useSession.setState({ status: 'signedIn', resumed }, true);
}

async function close(expired: boolean) {
  const closing = current;
  current = undefined;
  useSession.setState({ status: 'signedOut', expired }, true);
  closing?.closeCache();
  await Promise.allSettled([wipeUserStorage(), vault.clear(), Promise.resolve().then(forgetSharedFiles)]);
}

/** It throws, and deletes nothing, while the keychain cannot be read. */
export async function restoreSession() {
  const kept = v.safeParse(v.pipe(v.string(), v.parseJson(), KeptTokens), ownsTokens.get() && (await vault.read()));
  await (kept.success ? open(kept.output, true) : close(false));
}

const Handed = v.object({ ...Tokens.entries, home: v.fallback(v.optional(Home), undefined) });

async function askForTokens(url: string, data: object) {
  const { home, ...tokens } = await send(Handed, { method: 'POST', url, data, params: vault.params });
  return { home, tokens: { ...tokens, receivedAt: Date.now() } };
}

export async function startSession(url: '/auth/login' | '/auth/verify', credentials: object) {
  await vault.settle();
  const { tokens } = await askForTokens(url, credentials);
  await vault.write(JSON.stringify(tokens));
  await open(tokens, false);
}

/** The phone forgets first, so that signing out never waits for a connection. */
export async function signOut() {
  void vault.revoke(current?.tokens.refreshToken);
  await close(false);
}

/** Only the server's refusal ends the sign-in. A refresh that gets no answer can be made again. */
async function refresh(signIn: SignIn) {
  try {
    const request = { refreshToken: signIn.tokens.refreshToken, home: { workplace: selectedWorkplace() } };
    const { tokens, home } = await askForTokens('/auth/refresh', request);
    if (signIn !== current) return undefined;
    signIn.tokens = tokens;
    await vault.write(JSON.stringify(tokens));
    return home;
  } catch (error) {
    if (signIn === current && hasCode(error, 'unauthorized')) await close(true);
    throw error;
  } finally {
    signIn.refreshing = undefined;
  }
}

const isFresh = (tokens: KeptTokens) => Date.now() - tokens.receivedAt < renewAfterMs;

/** Where the token must be renewed first, as at most launches, the renewal brings Home along. */
export async function homeFromRenewal(): Promise<Home | undefined> {
  const signIn = current;
  if (!signIn || isFresh(signIn.tokens)) return undefined;
  const home = await (signIn.refreshing ??= refresh(signIn));
  return signIn === current ? home : undefined;
}

/** Runs a request with a good access token. However many requests need a new one, they share one refresh. */
export async function withAccessToken<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
  const signIn = current;
  if (!signIn) throw new ApiError('unauthorized', 401);
  const { tokens } = signIn;

  if (isFresh(tokens)) {
    try {
      return await request(tokens.accessToken);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
    }
  }
  if (signIn === current && signIn.tokens === tokens) await (signIn.refreshing ??= refresh(signIn));
  if (signIn !== current) throw new ApiError('unauthorized', 401);
  return request(signIn.tokens.accessToken);
}
