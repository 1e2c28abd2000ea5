import { Email } from '@tiptrack/core';
import * as v from 'valibot';

import type { Context } from '../platform/context.ts';
import { type Mail, sendMail } from '../platform/mail.ts';
import type { StaffMember } from './staff.ts';
import type { Workplace } from './workplaces.ts';

/** In both languages, since someone without an account has chosen none. */
function invitation(to: string, workplace: string, publicUrl: string | undefined): Mail {
  const paragraphs = [
    `${workplace} uses Tiptrack to show you your tips. It is free. Open the app and create an account with this address: ${to}`,
    `${workplace} usa Tiptrack para mostrarte tus propinas. Es gratis. Abre la app y crea una cuenta con esta dirección: ${to}`,
    ...(publicUrl ? [`${publicUrl}/app/create-account`] : []),
  ];
  return { to, subject: `Your tips at ${workplace} / Tus propinas en ${workplace}`, text: paragraphs.join('\n\n') };
}

/** Mails those who could link by signing up, and returns their addresses. */
export async function invite(
  context: Context,
  { settings }: Workplace,
  staff: readonly StaffMember[],
): Promise<string[]> {
  const addresses = staff
    .filter((member) => member.active && member.userId === null && !member.relinkNeeded)
    .map((member) => member.linkedEmail ?? member.email)
    .filter((address) => v.is(Email, address));
  await sendMail(context, ...addresses.map((to) => invitation(to, settings.name, context.config.publicUrl)));
  return addresses;
}
