import { type Cents, formatMoney, type Locale } from '@tiptrack/core';

import type { Mail } from '../platform/mail.ts';
import type { Settings } from '../workplaces/workplaces.ts';

interface Reader {
  email: string;
  locale: Locale;
  settings: Settings;
}

const ifNotYou = {
  en: 'If this was not you, reset your password in the app and tell your manager at once.',
  es: 'Si no fuiste tú, restablece tu contraseña en la app y avisa a tu gerente de inmediato.',
};

function notice(
  { email, locale }: Reader,
  words: Record<Locale, [subject: string, ...paragraphs: (string | false | null)[]]>,
): Mail {
  const [subject, ...paragraphs] = words[locale];
  return { to: email, subject, text: [...paragraphs.filter(Boolean), ifNotYou[locale]].join('\n\n') };
}

export function bankAddedMail(reader: Reader, { last4, heldUntil }: { last4: string; heldUntil: Date | null }): Mail {
  const { name, timezone } = reader.settings;
  const from = heldUntil?.toLocaleString(`${reader.locale}-US`, {
    timeZone: timezone,
    dateStyle: 'long',
    timeStyle: 'short',
  });
  return notice(reader, {
    en: [
      'A bank account was added to your Tiptrack account',
      `The bank account ending in ${last4} was added for your tips at ${name}.`,
      heldUntil && `It can be used from ${from}.`,
    ],
    es: [
      'Se agregó una cuenta bancaria a tu cuenta de Tiptrack',
      `Se agregó la cuenta bancaria que termina en ${last4} para tus propinas de ${name}.`,
      heldUntil && `Podrás usarla a partir del ${from}.`,
    ],
  });
}

export function sentToTeammateMail(
  reader: Reader,
  send: { amount: Cents; teammateName: string; reference: string; test: boolean },
): Mail {
  const { teammateName, reference, test } = send;
  const amount = formatMoney(send.amount);
  return notice(reader, {
    en: [
      'You sent tips to a teammate',
      `You sent ${amount} of your tips at ${reader.settings.name} to ${teammateName}. Reference: ${reference}.`,
      test && 'This was a test: no real money moved.',
    ],
    es: [
      'Enviaste propinas a alguien de tu equipo',
      `Enviaste ${amount} de tus propinas de ${reader.settings.name} a ${teammateName}. Referencia: ${reference}.`,
      test && 'Fue una prueba: no se movió dinero real.',
    ],
  });
}
