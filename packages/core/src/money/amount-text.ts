import { type Cents, cents } from './cents.ts';

export type TypedAmount = { ok: true; cents: Cents } | { ok: false; problem: 'empty' | 'unclear' | 'invalid' };

const plain = /^(\d{0,12})(?:[.,](\d{0,2}))?$/;
const groupedByCommas = /^(\d{1,3}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/;
const groupedByPoints = /^(\d{1,3}(?:\.\d{3}){1,3})(?:,(\d{0,2}))?$/;
const thousandsOrDecimals = /^\d{1,3}[.,]\d{3}$/;

/** Reads dollars as people type them, with either decimal mark. It never guesses at `1,250`. */
export function parseAmount(typed: string): TypedAmount {
  const digits = typed.trim().replace(/^\$\s*/, '');
  if (digits === '') return { ok: false, problem: 'empty' };
  if (thousandsOrDecimals.test(digits)) return { ok: false, problem: 'unclear' };

  const match = plain.exec(digits) ?? groupedByCommas.exec(digits) ?? groupedByPoints.exec(digits);
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole + fraction === '') return { ok: false, problem: 'invalid' };
  return { ok: true, cents: cents(Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'))) };
}

/** `-1234.50`: for spreadsheets and form fields. */
export function formatDecimal(amount: Cents): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `−$1,234.50`, which is how both English and Spanish write dollars in the US. */
export function formatMoney(amount: Cents, { signed = false } = {}): string {
  const sign = amount < 0 ? '−' : signed && amount > 0 ? '+' : '';
  return `${sign}$${formatDecimal(cents(Math.abs(amount))).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
