import { randomInt } from 'node:crypto';

import type { Locale } from '@tiptrack/core';

import { later, minuteMs } from '../platform/clock.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { Refusal } from '../platform/errors.ts';
import { sendMail } from '../platform/mail.ts';
import { accountMail, codeLifetimeMinutes } from './mails.ts';
import { hashPassword } from './passwords.ts';
import { endSessionsOf, startSession, type TokenPair } from './sessions.ts';
import { countAttempt, forgiveAttempt } from './throttles.ts';
import { digestOf } from './tokens.ts';

type Purpose = Row<'emailCodes'>['purpose'];
type CodeRequest = { email: string; code: string; password: string };
export type OnVerified = (context: Context, user: { id: string; email: string }) => Promise<void>;

const wrongCode = () => new Refusal('invalid_code', 'That code is wrong or has expired.');
const hashOf = ({ keys }: Context, purpose: Purpose, email: string, code: string) =>
  digestOf(keys, 'code', `${purpose} ${email} ${code}`);

/** A job, so that neither an answer nor its timing tells whether the address has an account. */
export async function mailCode(
  outer: Context,
  request: { purpose: Purpose; email: string; displayName?: string; locale?: Locale },
) {
  const { purpose, email, displayName = null } = request;
  await inTransaction(outer, async (context) => {
    const user = await context.db
      .selectFrom('users')
      .select(['email', 'locale'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (purpose === 'reset' && !user) return;
    if (purpose === 'register' && user) {
      await sendMail(context, accountMail(user, 'hasAccount'));
      return;
    }
    const locale = user?.locale ?? request.locale ?? 'en';
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = later(context.clock.now(), codeLifetimeMinutes * minuteMs);
    const row = { email, purpose, codeHash: hashOf(context, purpose, email, code), displayName, locale, expiresAt };
    await insertRows(context.db, 'emailCodes', [row], { replaceOn: ['email', 'purpose'] });
    await sendMail(context, accountMail({ email, locale }, purpose, code));
  });
}

/** Spends the code in the transaction that acts on it. */
async function redeem<Result>(
  outer: Context,
  { purpose, address, email, code, password }: CodeRequest & { purpose: Purpose; address: string },
  act: (context: Context, spent: Row<'emailCodes'>, passwordHash: string) => Promise<Result>,
): Promise<Result> {
  const attempt = { codeTriesByEmail: email, codeTriesByAddress: address };
  await countAttempt(outer, attempt);
  const passwordHash = await hashPassword(password);
  const result = await inTransaction(outer, async (context) => {
    const spent = await context.db
      .deleteFrom('emailCodes')
      .where((eb) => eb.and({ email, purpose, codeHash: hashOf(context, purpose, email, code) }))
      .where('expiresAt', '>', context.clock.now())
      .returningAll()
      .executeTakeFirst();
    if (!spent) throw wrongCode();
    return act(context, spent, passwordHash);
  });
  await forgiveAttempt(outer, attempt);
  return result;
}

export function verifySignUp(
  outer: Context,
  request: CodeRequest,
  address: string,
  onVerified: OnVerified,
): Promise<TokenPair> {
  return redeem(
    outer,
    { ...request, purpose: 'register', address },
    async (context, { email, displayName, locale }, passwordHash) => {
      const user = await context.db
        .insertInto('users')
        .values({
          email,
          displayName: displayName ?? '',
          locale: locale ?? 'en',
          passwordHash,
          createdAt: context.clock.now(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning(['id', 'email'])
        .executeTakeFirst();
      if (!user) throw wrongCode();
      await onVerified(context, user);
      return startSession(context, user);
    },
  );
}

export function confirmReset(outer: Context, request: CodeRequest, address: string): Promise<void> {
  return redeem(outer, { ...request, purpose: 'reset', address }, async (context, { email }, passwordHash) => {
    const user = await context.db
      .updateTable('users')
      .set({ passwordHash, passwordResetAt: context.clock.now() })
      .where('email', '=', email)
      .returning(['id', 'email', 'locale'])
      .executeTakeFirst();
    if (!user) throw wrongCode();
    await endSessionsOf(context, user.id);
    await sendMail(context, accountMail(user, 'passwordChanged'));
  });
}
