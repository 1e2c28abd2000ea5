import { createHmac, timingSafeEqual } from 'node:crypto';

import { createSigner, createVerifier } from 'fast-jwt';
import { FifoMap } from 'toad-cache';

import { minuteMs } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import type { Bearer, SignedIn } from '../platform/http/api.ts';
import type { Keys } from '../platform/keys.ts';

const accessLifetimeMs = 15 * minuteMs;
const rememberedTokens = 50_000;

export function accessTokenFor({ keys, clock }: Context, { userId, email, sessionId }: Bearer): string {
  const sign = createSigner({
    key: keys.derive('access'),
    clockTimestamp: clock.now().getTime(),
    expiresIn: accessLifetimeMs,
  });
  return sign({ sub: userId, email, sid: sessionId });
}

/** The reader gives undefined for a token that is forged or has expired by the injected clock. */
export function accessTokenReader({ keys, clock }: Context): (token: string) => SignedIn | undefined {
  const verify = createVerifier({ key: keys.derive('access'), algorithms: ['HS256'], ignoreExpiration: true });
  // A token comes many times in its life, and its signature needs checking only once.
  const genuine = new FifoMap<SignedIn>(rememberedTokens);

  function readNew(token: string): SignedIn | undefined {
    try {
      const { sub, email, sid, exp } = verify(token) as { sub: string; email: string; sid: string; exp: number };
      const signedIn = { userId: sub, email, sessionId: sid, expiresAt: new Date(exp * 1000) };
      genuine.set(token, signedIn);
      return signedIn;
    } catch {
      return undefined;
    }
  }

  return (token) => {
    const signedIn = genuine.get(token) ?? readNew(token);
    return signedIn && signedIn.expiresAt > clock.now() ? signedIn : undefined;
  };
}

export const digestOf = (keys: Keys, purpose: string, text: string) =>
  createHmac('sha256', keys.derive(purpose)).update(text).digest('base64url');

/** It names its sign-in and its place in that sign-in's chain, so the database stores no token. */
export function refreshTokenFor(keys: Keys, sessionId: string, generation: number): string {
  const name = `${sessionId}.${generation}`;
  return `${name}.${digestOf(keys, 'refresh', name)}`;
}

export function readRefreshToken(keys: Keys, token: string): { sessionId: string; generation: number } | undefined {
  const [sessionId = '', place] = token.split('.');
  const generation = Number(place);
  const [given, genuine] = [Buffer.from(token), Buffer.from(refreshTokenFor(keys, sessionId, generation))];
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? { sessionId, generation } : undefined;
}
