import { sumOf } from '@tiptrack/core';

import { sharesOf } from '../time-clock/shares.ts';
import type { SquareApi } from './api.ts';
import type { SquareConfig } from './config.ts';
import type { Order, Payment, Refund } from './shapes.ts';

/** What one payment brought the staff. */
export interface Taking {
  id: string;
  at: Date;
  /** Empty where Square names nobody. */
  memberId: string;
  inCash: boolean;
  tip: number;
  refundedTip: number;
  /** Less what was refunded of it. */
  gratuity: number;
  /** The order, if Square does not show it with this payment, so that the gratuity is unknown. */
  missingOrder: string | null;
}

/** An offline payment reaches Square late. A device's clock cannot date it after that. */
export function takenAt({ offline_payment_details, created_at }: Payment): Date {
  const offline = offline_payment_details?.client_created_at;
  return offline && offline < created_at ? offline : created_at;
}

/** Other service charges, such as delivery fees, are the house's. */
const gratuityIn = (charges: Order['service_charges']) =>
  sumOf(charges, (charge) => (charge.type === 'AUTO_GRATUITY' ? charge.total_money - charge.total_tax_money : 0));

/** A split bill's gratuity is shared by what each payment paid. Null if the order does not show this one. */
function gratuityPaidBy(payment: Payment, order: Order | undefined): number | null {
  if (!order) return payment.order_id ? null : 0;
  const gratuity = gratuityIn(order.service_charges);
  if (gratuity === 0) return 0;

  const tenders = order.tenders
    .filter(({ card_details }) => !['VOIDED', 'FAILED'].includes(card_details.status))
    .toSorted((a, b) => a.id.localeCompare(b.id, 'en'));
  const paid = tenders.map((tender) => tender.amount_money - tender.tip_money);
  const shares = sharesOf(gratuity, [...paid, Math.max(0, order.net_amount_due_money)]);
  return shares[tenders.findIndex(({ id }) => id === payment.id)] ?? null;
}

/** What a refund took from the staff, if its order says so. One of a plain amount does not. */
function itemized(refund: Refund, order: Order | undefined) {
  if (refund.status !== 'COMPLETED' || order?.return_amounts.total_money !== refund.amount_money) return [];
  const items = order.returns.flatMap((each) => each.return_line_items);
  if (items.some((item) => item.item_type === 'CUSTOM_AMOUNT')) return [];
  const gratuity = gratuityIn(order.returns.flatMap((each) => each.return_service_charges));
  return [{ total: refund.amount_money, tip: order.return_amounts.tip_money, gratuity }];
}

type Itemized = ReturnType<typeof itemized>;

function refundedParts(payment: Payment, gratuity: number, stated: Itemized, { refundsComeFrom }: SquareConfig) {
  const whole = { tip: payment.tip_money, gratuity, bill: payment.amount_money - gratuity };
  const [tip, charge] = [sumOf(stated, (each) => each.tip), sumOf(stated, (each) => each.gratuity)];
  const named = { tip, gratuity: charge, bill: sumOf(stated, (each) => each.total) - tip - charge };
  const parts = { tip: 0, gratuity: 0, bill: 0 };
  const inTurn = ['tip', 'gratuity', 'bill'] as const;

  let left = payment.refunded_money;
  // First what the refunds name, then the rest wherever there is room.
  for (const upTo of [named, whole]) {
    for (const part of refundsComeFrom === 'tip' ? inTurn : inTurn.toReversed()) {
      const taken = Math.max(0, Math.min(left, Math.min(upTo[part], whole[part]) - parts[part]));
      parts[part] += taken;
      left -= taken;
    }
  }
  return parts;
}

export async function readTakings(api: SquareApi, since: Date, config: SquareConfig): Promise<Taking[]> {
  const payments = (await api.payments({ begin_time: since })).filter(({ status }) => status === 'COMPLETED');
  const refunds = payments.some((payment) => payment.refunded_money > 0) ? await api.refundsSince(since) : [];
  const orders = await api.orders([...payments, ...refunds].map((each) => each.order_id));
  const refundsByPayment = Map.groupBy(refunds, (refund) => refund.payment_id);

  return payments.flatMap((payment) => {
    const gratuity = gratuityPaidBy(payment, orders.get(payment.order_id));
    if (payment.tip_money === 0 && gratuity === 0) return [];
    const stated = (refundsByPayment.get(payment.id) ?? []).flatMap((each) =>
      itemized(each, orders.get(each.order_id)),
    );
    const refunded = refundedParts(payment, gratuity ?? 0, stated, config);
    return {
      id: payment.id,
      at: takenAt(payment),
      memberId: payment.team_member_id,
      inCash: payment.source_type === 'CASH',
      tip: payment.tip_money,
      refundedTip: refunded.tip,
      gratuity: (gratuity ?? 0) - refunded.gratuity,
      missingOrder: gratuity === null ? payment.order_id : null,
    };
  });
}
