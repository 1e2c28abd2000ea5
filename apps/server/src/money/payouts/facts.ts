import { earliestBusinessDay, type LocalDate, type PayoutRequest } from '@tiptrack/core';
import { type InferResult, sql } from 'kysely';

import type { Db } from '../../platform/database/engine.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { isUuid } from '../../platform/database/sql.ts';
import type { Row } from '../../platform/database/tables.ts';
import { type Asker, belongsTo, selectEmployments } from '../../workplaces/employments.ts';
import { paidOutSince } from '../balance.ts';
import { isLocked, lockAndNote, type WhenHeld } from '../locks.ts';
import { positionColumns } from '../position.ts';
import type { Services } from '../services.ts';

export interface Order {
  asker: Asker;
  sessionId: string;
  key: string;
  request: PayoutRequest;
  fundsShort: boolean;
}

export const maxOrdersAtOnce = 8;

interface Params {
  orders: string;
  since: LocalDate;
  processor: string | null;
}

// The limit tells the planner how few they are.
const ordersIn = ({ orders }: Params) =>
  sql<{ place: number }>`(
    select * from json_to_recordset(${orders})
      as orders (place integer, asker uuid, workplace text, session uuid, key text, target uuid)
    limit ${sql.lit(maxOrdersAtOnce)})`.as('orders');

const asker = { userId: sql<string>`orders.asker`, workplaceId: sql<string | null>`orders.workplace` };

const lockAskers = (whenHeld: WhenHeld) =>
  lockAndNote(whenHeld, (db, params: Params) =>
    db
      .selectFrom('employments')
      .where((eb) => belongsTo(eb, asker))
      .crossJoin(ordersIn(params)),
  );
const locks = { wait: lockAskers('wait'), skip: lockAskers('skip') };

type Destination = Pick<Row<'destinations'>, 'type' | 'label' | 'last4' | 'instant' | 'disabled'>;

const destination = ({ processor }: Params) => sql<(Destination & { heldUntil: string | null }) | null>`(
  select json_build_object(
    'type', type, 'label', label, 'last4', last4, 'instant', instant, 'disabled', disabled, 'heldUntil', held_until)
  from destinations where id = orders.target and employment_id = employments.id and processor = ${processor} and not removed)`;

type Recipient = Pick<Row<'employments'>, 'active' | 'manager' | 'role'> & { name: string; isSender: boolean };

const recipient = sql<Recipient | null>`(
  select json_build_object(
    'name', display_name, 'isSender', id = employments.id, 'active', active, 'manager', manager, 'role', role)
  from employments as teammate where id = orders.target and workplace_id = employments.workplace_id)`;

const isRepeat = sql<boolean>`exists (select from payouts where employment_id = employments.id and idempotency_key = orders.key)`;

/** Everything that decides a payout, in one statement. */
const selectFacts = (db: Db, params: Params) =>
  selectEmployments(db, asker)
    .crossJoin(ordersIn(params))
    .where(sql<boolean>`exists (select from sessions where id = orders.session)`)
    .select(positionColumns)
    .select([
      'place',
      isLocked.as('isLocked'),
      paidOutSince(params.since),
      isRepeat.as('isRepeat'),
      destination(params).as('destination'),
      recipient.as('recipient'),
    ]);

const readFacts = prepared(selectFacts);
export type Facts = InferResult<ReturnType<typeof selectFacts>>[number];

/** For each order its facts, if it comes from a live sign-in, means one employment, and has that one's lock. */
export async function lockAndReadFacts(
  { db, clock, processor }: Services,
  orders: readonly Order[],
  whenHeld: WhenHeld,
): Promise<(Facts | undefined)[]> {
  const rows = orders.map(({ asker: { userId, workplaceId }, sessionId, key, request }, place) => {
    const id = request.type === 'early' ? request.destinationId : request.recipientId;
    return { place, asker: userId, workplace: workplaceId, session: sessionId, key, target: isUuid(id) ? id : null };
  });
  const params = {
    orders: JSON.stringify(rows),
    since: earliestBusinessDay(clock.now()),
    processor: processor?.name ?? null,
  };
  await locks[whenHeld](db, params);
  const found = await readFacts(db, params);
  return orders.map((_, place) => {
    const [facts, another] = found.filter((row) => row.place === place);
    return facts?.isLocked && !another ? facts : undefined;
  });
}
