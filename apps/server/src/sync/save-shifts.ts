import { isDeepStrictEqual } from 'node:util';

import { allLines, cents, changedLines, type ShiftChange } from '@tiptrack/core';

import { lockBalances } from '../money/locks.ts';
import { announce } from '../notifications/announce.ts';
import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';
import type { StoredShift } from '../shifts/figures.ts';
import type { Books } from './books.ts';

export interface Update {
  before: StoredShift | undefined;
  after: StoredShift;
  cause: ShiftChange['cause'];
  reason: string | null;
}

/** What the worker would see differ, for a shift that had closed. */
function changeOf({ before, after, cause, reason }: Update, at: Date) {
  if (!before || before.state === 'open') return [];
  const lines = changedLines(allLines(before), allLines(after));
  const isSame = (['date', 'hours', 'state', 'paidFromDrawer'] as const).every(
    (field) => before[field] === after[field],
  );
  if (lines.length === 0 && isSame) return [];

  const [oldNet, oldHours, oldDate] = [before.net, before.hours, before.date];
  const row = {
    shiftId: after.id,
    at,
    cause,
    reason,
    lines,
    oldNet,
    oldHours,
    oldDate,
    newNet: after.net,
    newHours: after.hours,
    newDate: after.date,
  };
  // A cash edit has its own notification, and a running pool is expected to move.
  return [{ row, shift: after, isNews: cause !== 'cashEdit' && before.provisional !== 'poolRunning' }];
}

function correctionOf({ before, after }: Update, books: Books, at: Date) {
  if (!books.isSettled(after)) return [];
  const amount = cents(after.owed - (before && books.isSettled(before) ? before.owed : 0));
  return amount === 0 ? [] : [{ employmentId: after.employmentId, shiftId: after.id, amount, at }];
}

/** Writes the shifts that really differ, with their history and late corrections. Returns those. */
export async function saveShifts(context: Context, books: Books, all: readonly Update[]): Promise<Update[]> {
  const { db, clock } = context;
  const at = clock.now();
  const updates = all.filter(({ before, after }) => !isDeepStrictEqual(before && { ...before }, after));
  if (updates.length === 0) return [];

  // A payout may go ahead beside a rise, which it merely misses. It must wait for a fall.
  const falling = updates.filter(({ before, after }) => after.advanceable < (before?.advanceable ?? 0));
  await lockBalances(context, { ids: falling.map(({ after }) => after.employmentId) });

  const shifts = updates.map(({ after }) => ({ ...after, updatedAt: at }));
  await insertRows(db, 'shifts', shifts, updates.some(({ before }) => before) ? { replaceOn: ['id'] } : {});
  await insertRows(
    db,
    'corrections',
    updates.flatMap((update) => correctionOf(update, books, at)),
  );

  const changes = updates.flatMap((update) => changeOf(update, at));
  await insertRows(
    db,
    'shiftChanges',
    changes.map(({ row }) => row),
  );
  await notify(
    context,
    changes
      .filter(({ isNews }) => isNews)
      .map(({ shift }) => ({
        employmentId: shift.employmentId,
        kind: 'shiftChanged',
        shiftId: shift.id,
        date: shift.date,
      })),
  );
  await announce(context, { employmentIds: [...new Set(shifts.map((shift) => shift.employmentId))] }, [
    'shifts',
    'money',
  ]);
  return updates;
}
