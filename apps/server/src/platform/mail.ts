import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTransport } from 'nodemailer';

import type { Context } from './context.ts';
import { enqueue } from './jobs/jobs.ts';

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: { filename: string; content: string }[];
}

/** Leaves with the transaction that causes it. It waits sealed, since it may hold a code or an amount. */
export function sendMail(context: Context, ...mails: Mail[]): Promise<void> {
  return enqueue(
    context,
    'send-mail',
    mails.map((mail) => ({ sealed: context.keys.seal(mail) })),
  );
}

export async function deliverMail({ config, clock, keys }: Context, { sealed }: { sealed: string }): Promise<void> {
  const message = {
    ...(keys.unseal(sealed) as Mail),
    from: config.mailFrom,
    date: clock.now(),
    textEncoding: 'quoted-printable' as const,
  };
  if (config.smtpUrl) {
    await createTransport(config.smtpUrl).sendMail(message);
    return;
  }

  const written = await createTransport({ streamTransport: true }).sendMail(message);
  const outbox = path.join(config.dataDir, 'outbox');
  const name = `${message.date.toISOString().replaceAll(':', '')}-${randomUUID()}`;
  await mkdir(outbox, { recursive: true, mode: 0o700 });
  await writeFile(path.join(config.dataDir, name), written.message, { mode: 0o600 });
  await rename(path.join(config.dataDir, name), path.join(outbox, `${name}.eml`));
}
