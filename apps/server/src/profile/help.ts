import { countAttempt } from '../accounts/throttles.ts';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import type { SignedIn } from '../platform/http/api.ts';
import { sendMail } from '../platform/mail.ts';
import { profileOf } from './user.ts';

/** To the operator, or to the manager where the operator has named no address. */
export async function askForHelp(context: Context, signedIn: SignedIn, message: string): Promise<void> {
  const { user, employments } = await profileOf(context, signedIn);
  const to = context.config.supportEmail ?? employments[0]?.settings.managerEmail;
  if (!to) throw new Refusal('not_linked', 'This server has no address for help. Ask your manager.');

  await countAttempt(context, { helpByUser: user.id });
  const workplaces = user.workplaces.map(({ name }) => name).join(', ') || 'none';
  await sendMail(context, {
    to,
    replyTo: user.email,
    subject: `Tiptrack help request from ${user.displayName}`,
    text: `From: ${user.email}\nWorkplaces: ${workplaces}\nLanguage: ${user.locale}\n\n${message.replace(/^/gm, '> ')}`,
  });
}
