import { type Cents, cents, sumOf, ZERO } from './cents.ts';
import { type Line, sumOfKinds } from './lines.ts';

export const paidOnShiftModes = ['nothing', 'cash', 'cashAndTipOuts', 'everything'] as const;
export type PaidOnShift = (typeof paidOnShiftModes)[number];

/** What the tip system says of one shift. `lines` are those beside card and cash. */
export interface ShiftAmounts {
  cardTips: Cents;
  cashTips: Cents;
  lines: readonly Line[];
  paidFromDrawer: Cents | null;
}

export interface ShiftFigures {
  gross: Cents;
  net: Cents;
  serviceCharge: Cents;
  /** What may be taken early. Never cash, since the worker can type that. */
  advanceable: Cents;
  /** What payroll must still pay. */
  owed: Cents;
}

/** What the record says was paid from the drawer, or else what the workplace usually pays. */
function fromDrawer(shift: ShiftAmounts, paidOnShift: PaidOnShift): number {
  const usual = {
    nothing: 0,
    cash: 0,
    cashAndTipOuts: sumOfKinds(shift.lines, 'poolOut', 'poolIn', 'shareOut', 'shareIn'),
    everything: shift.cardTips + sumOf(shift.lines, (line) => line.amount),
  }[paidOnShift];
  return shift.paidFromDrawer ?? usual;
}

export function shiftFigures(shift: ShiftAmounts, paidOnShift: PaidOnShift): ShiftFigures {
  const gross = cents(shift.cardTips + shift.cashTips);
  const net = cents(gross + sumOf(shift.lines, (line) => line.amount));
  const advanceable = cents(net - shift.cashTips - fromDrawer(shift, paidOnShift));
  return {
    gross,
    net,
    serviceCharge: sumOfKinds(shift.lines, 'serviceCharge'),
    advanceable,
    owed: cents(advanceable + (paidOnShift === 'nothing' ? shift.cashTips : 0)),
  };
}

/**
 * Once anyone has typed cash for a date, a rise in what a coworker receives may stem from it.
 * Returns how much of the shift's receipts must wait for the paycheck.
 */
export function withheldReceipts(
  before: (ShiftAmounts & { withheld: Cents }) | undefined,
  after: ShiftAmounts,
  paidOnShift: PaidOnShift,
): Cents {
  const receiptsComeInCash = paidOnShift === 'cashAndTipOuts' || paidOnShift === 'everything';
  if (receiptsComeInCash && after.paidFromDrawer === null) return ZERO;

  const receipts = sumOfKinds(after.lines, 'poolIn', 'shareIn');
  if (!before && after.paidFromDrawer !== null) {
    // Nothing says which lines the drawer paid, so whatever is left may be the receipts.
    return cents(Math.max(0, Math.min(receipts, shiftFigures(after, paidOnShift).advanceable)));
  }

  const rise = receipts - sumOfKinds(before?.lines ?? [], 'poolIn', 'shareIn');
  const risePaidInCash = Math.max(0, fromDrawer(after, paidOnShift) - (before ? fromDrawer(before, paidOnShift) : 0));
  const risePaidByPayroll = rise > 0 ? Math.max(0, rise - risePaidInCash) : rise;
  return cents(Math.max(0, Math.min(receipts, (before?.withheld ?? 0) + risePaidByPayroll)));
}

/** Early payouts are no part of it: they change when tips arrive, not how much was earned. */
export function takeHome(period: { closedNet: Cents; received: Cents; sent: Cents }): Cents {
  return cents(period.closedNet + period.received - period.sent);
}
