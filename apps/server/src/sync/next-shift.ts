import { randomUUID } from 'node:crypto';

import { withheldReceipts, ZERO } from '@tiptrack/core';
import type { ShiftRecord } from '@tiptrack/core/feed';

import { figuresOf, isConfirmed, type StoredShift } from '../shifts/figures.ts';
import type { Period } from '../workplaces/periods.ts';

interface Setting {
  employmentId: string;
  period: Period;
  /** Someone has a pending or applied cash edit on the record's date. */
  hasTypedCash: boolean;
}

const nothing = { cardTips: ZERO, cashTips: ZERO, paidFromDrawer: null, sales: null, lines: [], tips: [] };

/** A voided shift stays visible, and counts as zero. */
export function voided(shift: StoredShift): StoredShift {
  const figures = { net: ZERO, serviceCharge: ZERO, owed: ZERO, advanceable: ZERO, withheld: ZERO };
  return { ...shift, ...nothing, ...figures, state: 'voided', reopened: false, provisional: null };
}

/** What a stored shift becomes on a newer record. */
export function nextShift(
  before: StoredShift | undefined,
  record: ShiftRecord,
  { employmentId, period, hasTypedCash }: Setting,
  now: Date,
): StoredShift {
  const version = record.version ?? before?.version ?? null;
  const {
    status: state,
    provisional,
    cashLocked,
    date,
    role,
    hours,
    cardTips,
    cashTips,
    paidFromDrawer,
    sales,
  } = record;

  // Money may already have moved on the last closed figures, so they stand until there are new ones.
  if (before && state !== 'voided' && isConfirmed(before) && !isConfirmed({ state, provisional })) {
    return { ...before, version, cashLocked, reopened: true };
  }

  const amounts = {
    cardTips,
    cashTips,
    paidFromDrawer,
    lines: record.lines.filter(({ kind }) => kind !== 'card' && kind !== 'cash'),
  };
  const withheld = hasTypedCash ? withheldReceipts(before, amounts, period.paidOnShift) : ZERO;
  const shift: StoredShift = {
    id: before?.id ?? randomUUID(),
    workplaceId: period.workplaceId,
    employmentId,
    externalId: record.shiftId,
    periodStart: period.start,
    date,
    role,
    hours,
    state,
    reopened: false,
    provisional,
    cashLocked,
    version,
    sales,
    ...amounts,
    ...figuresOf({ ...amounts, state, provisional, withheld }, period.paidOnShift),
    withheld,
    announced: before?.announced ?? (period.history || period.settledAt !== null),
    updatedAt: before?.updatedAt ?? now,
    tips: record.tips.map((tip) => ({ ...tip, at: new Date(tip.at).toISOString() })),
  };
  return state === 'voided' ? voided(shift) : shift;
}
