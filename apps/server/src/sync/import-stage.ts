// A file's shifts wait in a temporary table, so that its size costs no memory. All this runs in the import's transaction.
import type { ShiftRecord } from '@tiptrack/core/feed';
import { sql } from 'kysely';

import type { Context } from '../platform/context.ts';
import { OperatorError } from '../platform/errors.ts';
import { recordsPerBatch, voidableShifts, voidShifts } from './apply-records.ts';

export async function openStage({ db }: Context): Promise<void> {
  await sql`create temporary table staged_shifts (
    line integer primary key, shift_id text, given_id text, employee_ref text, date date, provisional boolean, record text
  ) on commit drop`.execute(db);
}

/** Rows without an id of their own that are otherwise alike are told apart by their order. */
export async function numberRepeats({ db }: Context): Promise<void> {
  await sql`analyze staged_shifts`.execute(db);
  const { rows } = await sql<{ line: number; givenId: string }>`
    with renamed as (
      update staged_shifts set shift_id = left(shift_id, -1) || place
      from (select line, row_number() over (partition by shift_id order by line) as place from staged_shifts) as places
      where places.line = staged_shifts.line and place > 1
      returning places.line, given_id)
    select * from renamed where given_id <> '' order by line limit 1`.execute(db);
  if (rows[0])
    throw new OperatorError(`Row ${rows[0].line}: the shift id ${rows[0].givenId} is on an earlier row too.`);
}

/** Figures from before pooling never take the place of final ones. Returns how many rows that leaves out. */
export async function dropWhereFinal(context: Context, workplaceId: string): Promise<number> {
  const finalDays = voidableShifts(context, workplaceId)
    .clearSelect()
    .select(['employeeRef', 'date'])
    .where('state', '=', 'closed')
    .where('provisional', 'is', null);
  const { numAffectedRows } =
    await sql`delete from staged_shifts where provisional and (employee_ref, date) in ${finalDays}`.execute(context.db);
  return Number(numAffectedRows);
}

export async function* stagedBatches({ db }: Context): AsyncGenerator<ShiftRecord[]> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { line: number; shiftId: string; record: string }[] = await db
      .selectFrom('stagedShifts')
      .select(['line', 'shiftId', 'record'])
      .where('line', '>', after)
      .orderBy('line')
      .limit(recordsPerBatch)
      .execute();
    if (rows.length > 0)
      yield rows.map(({ shiftId, record }) => Object.assign(JSON.parse(record) as ShiftRecord, { shiftId }));
    after = rows.at(-1)?.line;
  }
}

/** Autovacuum cannot see an open transaction's rows, and without counts of them each batch would scan all before it. */
export async function recountAtDoublings({ db }: Context, done: number): Promise<void> {
  const doublings = Math.log2(done / recordsPerBatch);
  if (doublings > 0 && Number.isInteger(doublings))
    await sql`analyze (skip_locked) shifts (workplace_id, external_id, date)`.execute(db);
}

/**
 * A file speaks for the whole of each person's day that it mentions, so nothing doubles when a role is corrected or
 * the day comes again in another layout. Only shifts with ids from the same layout stand side by side.
 * With `everyone`, the other shifts of the file's dates go too.
 */
export async function voidReplaced(
  context: Context,
  workplaceId: string,
  { idPrefix, everyone }: { idPrefix: string; everyone: boolean },
) {
  const { db } = context;
  const tally = { voided: 0, leftAlone: 0 };
  await sql`create index on staged_shifts (date)`.execute(db);
  for (const { date } of await db.selectFrom('stagedShifts').select('date').distinct().execute()) {
    const staged = await db
      .selectFrom('stagedShifts')
      .select(['shiftId', 'employeeRef', 'givenId'])
      .where('date', '=', date)
      .execute();
    const stored = await voidableShifts(context, workplaceId).where('date', '=', date).execute();

    const ids = new Set(staged.map(({ shiftId }) => shiftId));
    const byPerson = Map.groupBy(staged, ({ employeeRef }) => employeeRef);
    const others = stored.filter(({ shiftId }) => !ids.has(shiftId));
    const replaced = others.filter(
      ({ shiftId, employeeRef }) =>
        everyone || byPerson.get(employeeRef)?.some(({ givenId }) => !givenId || !shiftId.startsWith(idPrefix)),
    );
    await voidShifts(context, workplaceId, replaced);
    tally.voided += replaced.length;
    tally.leftAlone += others.length - replaced.length;
  }
  return tally;
}
