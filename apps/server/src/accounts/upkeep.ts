import type { Context } from '../platform/context.ts';

export async function forgetExpired({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', clock.now()).execute();
  await db.deleteFrom('throttles').where('resetsAt', '<=', clock.now()).execute();
}
