import { hash } from 'node:crypto';

import { addDays, Id, limits, type LocalDate } from '@tiptrack/core';
import { FeedEmployee, FeedRule, ShiftRecord } from '@tiptrack/core/feed';
import * as v from 'valibot';

import type { Context } from '../platform/context.ts';
import { anyOf, insertRows } from '../platform/database/sql.ts';
import { describeIssues } from '../platform/errors.ts';

export interface Problem {
  /** Such as `shift s_102`. */
  key: string;
  problem: string;
}

const maxKeptCharacters = 10_000;

/** Sorts what a tip system sent into the sound and the bad. `ids` are those of both. */
function sift<Schema extends v.GenericSchema>(
  items: readonly unknown[],
  schema: Schema,
  noun: string,
  idField: string,
) {
  const WithId = v.object({ [idField]: Id });
  const sound: v.InferOutput<Schema>[] = [];
  const bad: (Problem & { record: string })[] = [];
  const ids = new Set<string>();

  for (const item of items) {
    const named = v.safeParse(WithId, item);
    const id = named.success ? named.output[idField] : undefined;
    if (id !== undefined) ids.add(id);
    const result = v.safeParse(schema, item, { abortPipeEarly: true });
    if (result.success) {
      sound.push(result.output);
      continue;
    }
    const record = JSON.stringify(item).slice(0, maxKeptCharacters).toWellFormed();
    const key = `${noun} ${id ?? `without an id (${hash('sha256', record).slice(0, 8)})`}`;
    bad.push({ key, problem: describeIssues(result.issues).replaceAll('\0', '').toWellFormed(), record });
  }
  return { sound, bad, ids };
}

/** A date that far off is a slip, and would otherwise make pay periods without end. */
export function datedShiftRecord(today: LocalDate) {
  const latest = addDays(today, limits.maxDaysAhead);
  const isPlausible = ({ date }: ShiftRecord) => date >= '2000-01-01' && date <= latest;
  return v.pipe(
    ShiftRecord,
    v.check(isPlausible, `date: Before the year 2000, or more than ${limits.maxDaysAhead} days ahead`),
  );
}

export const siftShifts = (items: readonly unknown[], today: LocalDate) =>
  sift(items, datedShiftRecord(today), 'shift', 'shiftId');
export const siftEmployees = (items: readonly unknown[]) => sift(items, FeedEmployee, 'employee', 'employeeRef');
export const siftRules = (items: readonly unknown[]) => sift(items, FeedRule, 'rule', 'id');

type Entry = Problem & { record: string; awaitedEmployeeRef?: string };

/** Drops the entries that `clear` names, by key or by kind, and keeps the new ones. */
export async function setAside(
  { db, clock }: Context,
  workplaceId: string,
  entries: readonly Entry[],
  clear: { keys: readonly string[] } | { noun: string },
): Promise<void> {
  await db
    .deleteFrom('setAside')
    .where('workplaceId', '=', workplaceId)
    .where((eb) => ('keys' in clear ? eb('key', '=', anyOf(clear.keys)) : eb('key', 'like', `${clear.noun} %`)))
    .execute();
  const rows = new Map(
    entries.map((entry) => [entry.key, { awaitedEmployeeRef: null, ...entry, workplaceId, at: clock.now() }]),
  );
  await insertRows(db, 'setAside', [...rows.values()], { replaceOn: ['workplaceId', 'key'] });
}

export const waitingKeyOf = ({ shiftId }: ShiftRecord) => `waiting shift ${shiftId}`;

export const asWaiting = (record: ShiftRecord): Entry => ({
  key: waitingKeyOf(record),
  problem: `Employee ${record.employeeRef} is not known yet`,
  awaitedEmployeeRef: record.employeeRef,
  record: JSON.stringify(record),
});

/** Waiting records with these keys, or those whose employee is known by now. */
export async function waitingRecords(
  { db }: Context,
  workplaceId: string,
  which: { keys: readonly string[] } | { ready: number },
) {
  const waiting = db.selectFrom('setAside').select('record').where('workplaceId', '=', workplaceId);
  const known = db.selectFrom('employments').select('employeeRef').where('workplaceId', '=', workplaceId);
  const query =
    'keys' in which
      ? waiting.where('key', '=', anyOf(which.keys))
      : waiting.where('awaitedEmployeeRef', 'in', known).limit(which.ready);
  return (await query.execute()).map(({ record }) => JSON.parse(record) as ShiftRecord);
}

const maxProblemsListed = 100;

export async function problemsAt({ db }: Context, workplaceId: string): Promise<{ count: number; first: Problem[] }> {
  const rows = await db
    .selectFrom('setAside')
    .select((eb) => ['key', 'problem', eb.fn.countAll<number>().over().as('count')])
    .where('workplaceId', '=', workplaceId)
    .orderBy('key')
    .limit(maxProblemsListed)
    .execute();
  return { count: rows[0]?.count ?? 0, first: rows.map(({ key, problem }) => ({ key, problem })) };
}
