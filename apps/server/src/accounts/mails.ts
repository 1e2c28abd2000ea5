import type { Locale } from '@tiptrack/core';

import type { Mail } from '../platform/mail.ts';

export const codeLifetimeMinutes = 15;

const en = {
  register: ['Your Tiptrack code', 'Enter this code in the app to create your account:'],
  reset: ['Reset your Tiptrack password', 'Enter this code in the app to choose a new password:'],
  afterCode: `It works once, for ${codeLifetimeMinutes} minutes. Never share it, not even with a manager. If you did not ask for it, ignore this mail.`,
  hasAccount: [
    'You already have a Tiptrack account',
    'Someone tried to create an account with this address. If it was you, sign in, or reset your password in the app.',
  ],
  passwordChanged: [
    'Your Tiptrack password was changed',
    'Your other devices were signed out. If this was not you, reset your password in the app and tell your manager at once.',
  ],
  deleted: [
    'Your Tiptrack account was deleted',
    'Your employer keeps your shifts and payroll records, and still pays what you are owed.',
  ],
};

const es: typeof en = {
  register: ['Tu código de Tiptrack', 'Escribe este código en la app para crear tu cuenta:'],
  reset: ['Restablece tu contraseña de Tiptrack', 'Escribe este código en la app para elegir una contraseña nueva:'],
  afterCode: `Sirve una sola vez, durante ${codeLifetimeMinutes} minutos. No lo compartas, ni siquiera con tu gerente. Si no lo pediste, ignora este correo.`,
  hasAccount: [
    'Ya tienes una cuenta de Tiptrack',
    'Alguien intentó crear una cuenta con esta dirección. Si fuiste tú, inicia sesión o restablece tu contraseña en la app.',
  ],
  passwordChanged: [
    'Se cambió tu contraseña de Tiptrack',
    'Se cerró la sesión en tus otros dispositivos. Si no fuiste tú, restablece tu contraseña en la app y avisa a tu gerente de inmediato.',
  ],
  deleted: [
    'Se eliminó tu cuenta de Tiptrack',
    'Tu empleador conserva tus turnos y registros de nómina, y te sigue pagando lo que te debe.',
  ],
};

/** No mail here repeats anything that was typed, since anyone can have one sent to any address. */
export function accountMail(
  { email, locale }: { email: string; locale: Locale },
  kind: Exclude<keyof typeof en, 'afterCode'>,
  code?: string,
): Mail {
  const words = { en, es }[locale];
  const [subject = '', ...paragraphs] = words[kind];
  return { to: email, subject, text: [...paragraphs, ...(code ? [code, words.afterCode] : [])].join('\n\n') };
}
