import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import PostalMime from 'postal-mime';

/** The mails written so far, oldest first, as `{ to, replyTo, subject, text, attachments }`. */
export async function readOutbox(dataDir: string) {
  const outbox = path.join(dataDir, 'outbox');
  const names = existsSync(outbox) ? (await readdir(outbox)).toSorted() : [];
  const mails = await Promise.all(
    names.map(async (name) =>
      PostalMime.parse(await readFile(path.join(outbox, name)), { attachmentEncoding: 'utf8' }),
    ),
  );
  return mails.map(({ to, replyTo, subject, text, attachments }) => ({
    to: to[0].address,
    replyTo: replyTo?.[0].address,
    subject,
    text,
    attachments,
  }));
}
