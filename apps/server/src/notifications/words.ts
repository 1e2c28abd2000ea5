import { type Locale, type Notification, type NotificationKind, utcMidnight } from '@tiptrack/core';

import type { Db } from '../platform/database/engine.ts';
import type { Row } from '../platform/database/tables.ts';

type Words = (details: { day: string; name: string }) => Record<NotificationKind, [title: string, body: string]>;

// No amounts: a lock screen may show these.
const en: Words = ({ day, name }) => ({
  payoutProcessing: ['Payout on its way', 'Your payout is being sent.'],
  payoutPaid: ['Payout paid', 'Your tips have been paid.'],
  payoutFailed: ['Payout failed', 'It did not go through, and the money is back in your balance.'],
  payoutReversed: ['Payout returned', 'The bank sent it back, and the money is in your balance again.'],
  teammateSent: ['Tips sent', `${name} has received your tips.`],
  teammateReceived: ['Tips from a teammate', `${name} sent you tips.`],
  shiftChanged: ['A shift changed', `The figures of your ${day} shift were changed. See what and why.`],
  cashEditApplied: ['Cash tips updated', `Your correction for ${day} was applied.`],
  cashEditRejected: ['Cash correction refused', `Your correction for ${day} was not applied. See why.`],
  shiftFinalized: ['Shifts finalized', `Your shifts are final for the ${day} payday.`],
  tipsAvailable: ['Tips available', 'You have new tips that you can take early, for free.'],
  taxReportDue: ['Monthly tip report', `Last month's report to your employer is due on ${day}.`],
});

const es: Words = ({ day, name }) => ({
  payoutProcessing: ['Pago en camino', 'Estamos enviando tu pago.'],
  payoutPaid: ['Pago realizado', 'Tus propinas ya se pagaron.'],
  payoutFailed: ['El pago falló', 'No se pudo enviar y el dinero volvió a tu saldo.'],
  payoutReversed: ['Pago devuelto', 'El banco lo devolvió y el dinero está de nuevo en tu saldo.'],
  teammateSent: ['Propinas enviadas', `${name} recibió tus propinas.`],
  teammateReceived: ['Propinas de tu equipo', `${name} te envió propinas.`],
  shiftChanged: ['Cambió un turno', `Cambiaron las cifras de tu turno del ${day}. Mira qué y por qué.`],
  cashEditApplied: ['Efectivo actualizado', `Se aplicó tu corrección del ${day}.`],
  cashEditRejected: ['Corrección rechazada', `No se aplicó tu corrección del ${day}. Mira por qué.`],
  shiftFinalized: ['Turnos finalizados', `Tus turnos son definitivos para el pago del ${day}.`],
  tipsAvailable: ['Propinas disponibles', 'Tienes propinas nuevas que puedes cobrar antes, gratis.'],
  taxReportDue: ['Informe mensual de propinas', `El informe del mes pasado para tu empleador vence el ${day}.`],
});

const dayFormats = {
  en: new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' }),
  es: new Intl.DateTimeFormat('es-US', { month: 'long', day: 'numeric', timeZone: 'UTC' }),
};

export const selectNotifications = (db: Db) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select('locale');

export function notificationView(row: Row<'notifications'> & { locale: Locale }): Notification {
  const { id, kind, workplaceId, payoutId, shiftId, locale } = row;
  const day = row.date ? dayFormats[locale].format(utcMidnight(row.date)) : '';
  const [title, body] = { en, es }[locale]({ day, name: row.teammateName ?? '' })[kind];
  return {
    id,
    kind,
    workplaceId,
    payoutId,
    shiftId,
    periodId: row.periodStart,
    title,
    body,
    createdAt: row.createdAt.toISOString(),
  };
}
