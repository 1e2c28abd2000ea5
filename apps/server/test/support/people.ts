import { setTimeout as sleep } from 'node:timers/promises';

import { accessTokenFor } from '../../src/accounts/tokens.ts';
import { createClient } from './client.ts';

export const password = 'correct horse battery';

/** Makes the request, and gives the code in the mail that it causes. */
export async function codeMailedBy(world, email, request) {
  const codes = async () => (await world.mails(email)).flatMap(({ text }) => /^\d{6}$/m.exec(text) ?? []);
  const before = await codes();
  await request();
  for (let tries = 0; tries < 300; tries++) {
    await world.settle();
    const code = (await codes()).find((each) => !before.includes(each));
    if (code) return code;
    await sleep(50);
  }
  throw new Error(`No code was mailed to ${email}.`);
}

export async function signUp(world, name, { email = `${name}@example.com`, locale = 'en' } = {}) {
  const displayName = name[0].toUpperCase() + name.slice(1);
  const code = await codeMailedBy(world, email, () =>
    world.nobody.post('/auth/register', { email, displayName, locale }),
  );
  const { body: tokens } = await world.nobody.post('/auth/verify', { email, code, password });
  const { sub: userId, sid: sessionId } = JSON.parse(
    Buffer.from(tokens.accessToken.split('.')[1], 'base64url').toString(),
  );

  const accessToken = () => accessTokenFor(world.services, { userId, email, sessionId });
  /** The same person through another server process. */
  const via = (url) => createClient(() => url, accessToken);
  return { ...via(world.url), via, email, password, userId, tokens, accessToken };
}
