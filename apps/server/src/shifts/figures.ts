import { cents, type PaidOnShift, type ShiftAmounts, shiftFigures, ZERO } from '@tiptrack/core';

import type { Row } from '../platform/database/tables.ts';

export type StoredShift = Row<'shifts'>;

/** Only such a shift moves money. */
export const isConfirmed = (shift: Pick<StoredShift, 'state' | 'provisional'>) =>
  shift.state === 'closed' && shift.provisional === null;

/** The figures that are stored with a shift. */
export function figuresOf(
  shift: ShiftAmounts & Pick<StoredShift, 'state' | 'provisional' | 'withheld'>,
  paidOnShift: PaidOnShift,
) {
  const { net, serviceCharge, owed, advanceable } = shiftFigures(shift, paidOnShift);
  return isConfirmed(shift)
    ? { net, serviceCharge, owed, advanceable: cents(advanceable - shift.withheld) }
    : { net, serviceCharge, owed: ZERO, advanceable: ZERO };
}
