import { earliestBusinessDay, type LocalDate, type PayoutRequest } from '@tiptrack/core';
import { type InferResult, sql } from 'kysely';

import { checkSignIn } from '../../accounts/authentication.ts';
import type { Db } from '../../platform/database/engine.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { isUuid } from '../../platform/database/sql.ts';
import type { Row } from '../../platform/database/tables.ts';
import { type Asker, ofOneWorkplace, selectEmployments } from '../../workplaces/employments.ts';
import { paidOutSince } from '../balance.ts';
import { isLocked, lockOwnBalance, type SignedInAsker } from '../locks.ts';
import { positionColumns } from '../position.ts';
import type { Services } from '../services.ts';

export interface Order {
  asker: SignedInAsker;
  key: string;
  request: PayoutRequest;
}

interface FactParams extends Asker {
  since: LocalDate;
  key: string;
  processor: string | null;
  targetId: string | null;
}

type Destination = Pick<Row<'destinations'>, 'type' | 'label' | 'last4' | 'instant' | 'disabled'>;

const destination = ({ targetId, processor }: FactParams) => sql<(Destination & { heldUntil: string | null }) | null>`(
  select json_build_object(
    'type', type, 'label', label, 'last4', last4, 'instant', instant, 'disabled', disabled, 'heldUntil', held_until)
  from destinations where id = ${targetId} and employment_id = employments.id and processor = ${processor} and not removed)`;

type Recipient = Pick<Row<'employments'>, 'active' | 'manager' | 'role'> & { name: string; isSender: boolean };

const recipient = ({ targetId }: FactParams) => sql<Recipient | null>`(
  select json_build_object(
    'name', display_name, 'isSender', id = employments.id, 'active', active, 'manager', manager, 'role', role)
  from employments as teammate where id = ${targetId} and workplace_id = employments.workplace_id)`;

const isRepeat = ({ key }: FactParams) =>
  sql<boolean>`exists (select from payouts where employment_id = employments.id and idempotency_key = ${key})`;

/** Everything that decides a payout, in one statement. */
const selectFacts = (db: Db, params: FactParams) =>
  selectEmployments(db, params)
    .where(isLocked)
    .select(positionColumns)
    .select([
      paidOutSince(params.since),
      isRepeat(params).as('isRepeat'),
      destination(params).as('destination'),
      recipient(params).as('recipient'),
    ]);

const readFacts = prepared(selectFacts);
export type Facts = InferResult<ReturnType<typeof selectFacts>>[number];

export async function lockAndReadFacts(services: Services, { asker, key, request }: Order): Promise<Facts> {
  const target = request.type === 'early' ? request.destinationId : request.recipientId;
  await lockOwnBalance(services, asker);
  const found = await readFacts(services.db, {
    ...asker,
    key,
    since: earliestBusinessDay(services.clock.now()),
    processor: services.processor?.name ?? null,
    targetId: isUuid(target) ? target : null,
  });
  if (found.length === 0) await checkSignIn(services, asker.sessionId);
  return ofOneWorkplace(found, asker);
}
