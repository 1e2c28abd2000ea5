import { hash, verify } from '@node-rs/argon2';

import { type Context, inTransaction } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import type { SignedIn } from '../platform/http/api.ts';
import { sendMail } from '../platform/mail.ts';
import { accountMail } from './mails.ts';
import { endSessionsOf, startSession, type TokenPair } from './sessions.ts';
import { countAttempt, forgiveAttempt } from './throttles.ts';

/** Argon2id at the library's defaults. Keyboards compose accents differently, hence the normal form. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

/** Takes as long without an account as with one. */
async function isPasswordOf(user: { passwordHash: string } | undefined, password: string): Promise<boolean> {
  return user ? verify(user.passwordHash, password.normalize('NFKC')) : hashPassword(password).then(() => false);
}

export async function signIn(
  outer: Context,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<TokenPair> {
  const wrong = new Refusal('wrong_credentials', 'Wrong credentials');
  const attempt = {
    passwordsByEmailAndAddress: `${email} ${address}`,
    passwordsByAddress: address,
    passwordsByEmail: email,
  };
  await countAttempt(outer, attempt);
  const user = await outer.db
    .selectFrom('users')
    .select(['id', 'email', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPasswordOf(user, password)) || !user) throw wrong;
  await forgiveAttempt(outer, attempt);

  return inTransaction(outer, async (context) => {
    // A reset that lands during the slow check above must not leave a sign-in made with the old password.
    const unchanged = context.db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and(user))
      .forShare();
    if (!(await unchanged.executeTakeFirst())) throw wrong;
    return startSession(context, user);
  });
}

/** For someone who is signed in. Never inside a transaction, which would undo the count of a wrong try. */
export async function confirmPassword(context: Context, userId: string, password: string): Promise<void> {
  const attempt = { passwordsWhileSignedIn: userId };
  await countAttempt(context, attempt);
  const user = await context.db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
  if (!(await isPasswordOf(user, password))) throw new Refusal('wrong_password', 'That is not your password.');
  await forgiveAttempt(context, attempt);
}

export async function changePassword(
  outer: Context,
  { userId, sessionId }: SignedIn,
  request: { password: string; newPassword: string },
) {
  await confirmPassword(outer, userId, request.password);
  const passwordHash = await hashPassword(request.newPassword);
  await inTransaction(outer, async (context) => {
    const user = await context.db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returning(['email', 'locale'])
      .executeTakeFirstOrThrow();
    await endSessionsOf(context, userId, { except: sessionId });
    await sendMail(context, accountMail(user, 'passwordChanged'));
  });
}
