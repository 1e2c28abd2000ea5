import type { ProblemCode } from '@tiptrack/core';

import { ApiError } from './http';
import { defineStrings } from './i18n';

const en = {
  offline: 'No connection. Check your signal and try again.',
  timeout: 'The connection is too slow. Try again.',
  unreadable: 'Tiptrack’s answer couldn’t be read. Try again, or update the app.',
  invalid_request: 'Something you typed wasn’t accepted. Check it and try again.',
  workplace_required: 'Choose a workplace first.',
  invalid_code: 'That code is wrong or has expired.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  wrong_credentials: 'Wrong credentials. Check your e-mail and password.',
  wrong_password: 'That isn’t your password.',
  not_found: 'This couldn’t be found. It may have been removed.',
  not_linked: 'Your account isn’t linked to this workplace.',
  key_reused: 'An earlier request already went through. Check your payouts before you try again.',
  edit_pending: 'Your last correction is still being checked. Wait for its answer first.',
  too_large: 'That’s too long to send.',
  period_finalized: 'This pay period is final, so it can’t be changed. Ask your manager.',
  shift_voided: 'This shift was voided, so it can’t be changed.',
  cash_out_of_range: 'Cash tips must be between $0 and $10,000.',
  below_minimum: 'The minimum is $1.00.',
  exceeds_available: 'Exceeds available. Your balance has just changed.',
  exceeds_daily_limit: 'That’s over your workplace’s daily limit.',
  payouts_off: 'Your workplace doesn’t offer early payouts. Your tips come on payday.',
  payouts_paused: 'Your workplace has paused early payouts. Your tips still come on payday.',
  employment_inactive: 'You no longer work here. What you’re owed comes with your last paycheck.',
  relink_needed: 'Your manager needs to confirm your account before you can move money.',
  destination_on_hold: 'This account is new, so it can’t be used just yet.',
  destination_disabled: 'This account can’t take payouts. Choose another.',
  sends_on_hold: 'For your safety, sending to teammates is on hold for a short while.',
  recipient_not_allowed: 'You can’t send money to this person.',
  employer_funds_short: 'Your workplace can’t cover this payout right now. Try again later.',
  bank_account_refused: 'This bank account wasn’t accepted. Check both numbers.',
  too_many_accounts: 'You have as many bank accounts as are allowed. Remove one first.',
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  internal: 'Something went wrong on our side. Try again.',
  unavailable: 'Tiptrack can’t be reached right now. Try again in a moment.',
  // Signatures concern webhooks alone.
} satisfies Record<Exclude<ProblemCode, 'invalid_signature'> | 'offline' | 'timeout' | 'unreadable', string>;

const useProblemStrings = defineStrings('problems', {
  en,
  es: {
    offline: 'Sin conexión. Revisa tu señal e inténtalo de nuevo.',
    timeout: 'La conexión está muy lenta. Inténtalo de nuevo.',
    unreadable: 'No se pudo leer la respuesta de Tiptrack. Inténtalo de nuevo o actualiza la app.',
    invalid_request: 'No se aceptó algo de lo que escribiste. Revísalo e inténtalo de nuevo.',
    workplace_required: 'Primero elige un lugar de trabajo.',
    invalid_code: 'Ese código es incorrecto o ya venció.',
    unauthorized: 'Tu sesión se cerró. Inicia sesión de nuevo.',
    wrong_credentials: 'Datos incorrectos. Revisa tu correo y tu contraseña.',
    wrong_password: 'Esa no es tu contraseña.',
    not_found: 'No se encontró. Puede que se haya eliminado.',
    not_linked: 'Tu cuenta no está vinculada a este lugar de trabajo.',
    key_reused: 'Una solicitud anterior ya se procesó. Revisa tus pagos antes de intentarlo de nuevo.',
    edit_pending: 'Tu última corrección sigue en revisión. Espera la respuesta.',
    too_large: 'Es demasiado largo para enviarlo.',
    period_finalized: 'Este periodo de pago ya es definitivo y no se puede cambiar. Habla con tu gerente.',
    shift_voided: 'Este turno se anuló y no se puede cambiar.',
    cash_out_of_range: 'Las propinas en efectivo deben estar entre $0 y $10,000.',
    below_minimum: 'El mínimo es $1.00.',
    exceeds_available: 'Supera lo disponible. Tu saldo acaba de cambiar.',
    exceeds_daily_limit: 'Supera el límite diario de tu trabajo.',
    payouts_off: 'Tu trabajo no ofrece pagos anticipados. Tus propinas llegan el día de pago.',
    payouts_paused: 'Tu trabajo pausó los pagos anticipados. Tus propinas llegarán el día de pago.',
    employment_inactive: 'Ya no trabajas aquí. Lo que se te debe llegará con tu último cheque.',
    relink_needed: 'Tu gerente debe confirmar tu cuenta antes de que puedas mover dinero.',
    destination_on_hold: 'Esta cuenta es nueva y todavía no se puede usar.',
    destination_disabled: 'Esta cuenta no puede recibir pagos. Elige otra.',
    sends_on_hold: 'Por tu seguridad, los envíos a compañeros están en pausa por un tiempo.',
    recipient_not_allowed: 'No puedes enviarle dinero a esta persona.',
    employer_funds_short: 'Tu trabajo no puede cubrir este pago ahora. Inténtalo más tarde.',
    bank_account_refused: 'No se aceptó esta cuenta bancaria. Revisa los dos números.',
    too_many_accounts: 'Ya tienes el máximo de cuentas bancarias. Elimina una primero.',
    too_many_requests: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    internal: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    unavailable: 'Tiptrack no responde ahora. Inténtalo en un momento.',
  },
});

const isKnown = (code: string): code is keyof typeof en => Object.hasOwn(en, code);

/** Words for any error, in the user's language. */
export function useProblemText() {
  const t = useProblemStrings();
  return (error: unknown) => t(error instanceof ApiError && isKnown(error.code) ? error.code : 'internal');
}
