import { isDeepStrictEqual } from 'node:util';

import { addDays, businessDayOf, earlierOf, laterOf, type LocalDate, periodAround } from '@tiptrack/core';
import { WorkplaceSettings } from '@tiptrack/core/settings';
import * as v from 'valibot';

import { digestOf } from '../accounts/tokens.ts';
import type { Services } from '../money/services.ts';
import { announce } from '../notifications/announce.ts';
import { inTransaction } from '../platform/context.ts';
import { OperatorError, parseForOperator } from '../platform/errors.ts';
import { sourceOf, TipSystemConfig } from '../tip-systems/index.ts';
import { ensurePeriods, ensurePeriodsThrough } from '../workplaces/periods.ts';
import { lockWorkplace, type Settings, todayAt, type Workplace } from '../workplaces/workplaces.ts';
import { applyNewSettings } from './new-settings.ts';
import { openTipSystem, tipSystemConfigOf } from './tip-system-of.ts';

export interface WorkplaceFile {
  settings: WorkplaceSettings;
  tipSystem: TipSystemConfig;
}

export function parseWorkplaceFile(json: unknown, source: string): WorkplaceFile {
  const { tipSystem, ...settings } = parseForOperator(v.looseObject({ tipSystem: TipSystemConfig }), json, source);
  return { settings: parseForOperator(WorkplaceSettings, settings, source), tipSystem };
}

/** Tries the tip system before anything is stored, and gives the columns that describe it. */
async function testConnection(services: Services, settings: Settings, config: TipSystemConfig, ownId?: string) {
  const sourceDigest = digestOf(services.keys, 'source', `${config.kind} ${sourceOf(config, settings)}`);
  const twin = await services.db
    .selectFrom('workplaces')
    .select('id')
    .where('sourceDigest', '=', sourceDigest)
    .executeTakeFirst();
  if (twin && twin.id !== ownId)
    throw new OperatorError(
      `This is already connected, as workplace ${twin.id}. Change it with \`tiptrack workplace update\`.`,
    );

  if (services.processor?.fundingBalance) {
    if (!settings.fundingAccountId)
      throw new OperatorError('fundingAccountId: Missing. It names the account that payouts are drawn from.');
    await services.processor.fundingBalance(settings.fundingAccountId);
  }
  const tipSystem = openTipSystem(services, config, settings);
  await tipSystem.employees();
  await tipSystem.check?.();

  // Where the employer holds the cash, a typed figure becomes wages, so someone must look at it first.
  const { cashEdits, live } = tipSystem;
  const takesEdits = cashEdits && (cashEdits.reviewed || settings.paidOnShift !== 'nothing');
  return {
    settings: JSON.stringify(settings),
    tipSystemKind: config.kind,
    tipSystemSealed: services.keys.seal(config),
    sourceDigest,
    live,
    cashEditsGoTo: takesEdits ? ('tipSystem' as const) : ('manager' as const),
  };
}

/** Stores the workplace and returns its id. Its first sync is the caller's to run. */
export async function addWorkplace(outer: Services, file: WorkplaceFile): Promise<string> {
  const createdAt = outer.clock.now();
  const today = businessDayOf(createdAt, file.settings);
  const currentStart = periodAround(today, file.settings).start;
  const { startsOn = currentStart } = file.settings;
  checkStartsOn(startsOn, today);
  const columns = await testConnection(outer, { ...file.settings, startsOn }, file.tipSystem);

  return inTransaction(outer, async (services) => {
    const noPeriodsYet = { periodsFrom: currentStart, periodsThrough: addDays(currentStart, -1) };
    const { id } = await services.db
      .insertInto('workplaces')
      .values({ ...columns, ...noPeriodsYet, managerMailedOn: today, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await services.db.insertInto('syncs').values({ workplaceId: id }).execute();
    await ensurePeriods(services, id, { start: earlierOf(startsOn, today), end: laterOf(startsOn, today) });
    return id;
  });
}

function checkStartsOn(startsOn: LocalDate, today: LocalDate): void {
  if (startsOn < addDays(today, -2 * 366) || startsOn > addDays(today, 366)) {
    throw new OperatorError(
      'startsOn: More than two years back or one year ahead. Earlier shifts show as history without it.',
    );
  }
}

export async function updateWorkplace(outer: Services, before: Workplace, file: WorkplaceFile): Promise<void> {
  const { id, settings: old } = before;
  if ((file.settings.startsOn ?? old.startsOn) !== old.startsOn) {
    throw new OperatorError(
      `startsOn: It is ${old.startsOn} and cannot change, since it decides which tips were already paid.`,
    );
  }
  if (file.tipSystem.kind !== before.tipSystemKind) {
    throw new OperatorError(
      'tipSystem.kind: It cannot change, since the same shifts would come again under new ids. Add a new workplace with a later startsOn.',
    );
  }
  const settings = { ...file.settings, startsOn: old.startsOn };
  const columns = await testConnection(outer, settings, file.tipSystem, id);
  const readsDifferently =
    settings.noPools !== old.noPools || !isDeepStrictEqual(file.tipSystem, tipSystemConfigOf(outer, before));

  await inTransaction(outer, async (services) => {
    const today = todayAt(services, before);
    await ensurePeriodsThrough(services, await lockWorkplace(services, id), today);
    await services.db.updateTable('workplaces').set(columns).where('id', '=', id).execute();
    await applyNewSettings(services, await lockWorkplace(services, id), today);
    if (readsDifferently)
      await services.db
        .updateTable('syncs')
        .set({ cursor: null, leaseId: null, leasedUntil: null })
        .where('workplaceId', '=', id)
        .execute();
    await announce(services, { workplaceId: id }, ['profile', 'shifts', 'money']);
  });
}
