import { addDays, businessDayOf, cents, earlierOf, formatMoney, startOfBusinessDay } from '@tiptrack/core';
import type { FeedEmployeeInput } from '@tiptrack/core/feed';

import { type DaySource, daysSpanned, pullDays } from '../time-clock/days.ts';
import { mainRole, matchesSecret, rejection, unknownLocation } from '../time-clock/vendor.ts';
import { type CashEditOrder, type TipSystem, type TipSystemContext } from '../tip-system.ts';
import { createSevenShiftsApi, type SevenShiftsApi } from './api.ts';
import type { SevenShiftsConfig } from './config.ts';
import { poolPeriodAround, rulesOf } from './pools.ts';
import { calendarDayOf } from './reading.ts';
import { readResults, readWages } from './report.ts';
import type { Punch } from './shapes.ts';
import { shiftsFrom } from './shifts.ts';
import { matchWages, registerCashOf } from './wages.ts';

export { SevenShiftsConfig } from './config.ts';

const daysCheckedOnConnection = 14;

/** The report's cash may be only an echo of the declared cash, and then sets no floor. */
async function leastCashOf(api: SevenShiftsApi, punch: Punch, { settings }: TipSystemContext): Promise<number> {
  const days = { start: businessDayOf(punch.clocked_in, settings), end: calendarDayOf(punch.clocked_in, settings) };
  const wages = matchWages(await readWages(api, days), [punch], settings).byPunch.get(punch.id);
  return wages && registerCashOf(wages) !== punch.tips ? registerCashOf(wages) : 0;
}

async function declareCash(api: SevenShiftsApi, { shiftId, cashTips }: CashEditOrder, context: TipSystemContext) {
  const punch = await api.punch(shiftId);
  if (!punch || punch.deleted) return rejection('The punch is no longer in 7shifts.');
  if (!punch.editable_punch) return rejection('This punch comes from the point of sale. Ask a manager to change it.');
  if (punch.tips === cashTips) return { status: 'accepted' as const };
  const least = await leastCashOf(api, punch, context);
  if (cashTips < least)
    return rejection(`The register recorded ${formatMoney(cents(least))} of cash tips. Ask a manager to change that.`);

  // 7shifts deletes every break that an update leaves out.
  const breaks = punch.breaks.map((each) => ({
    ...each,
    out: each.out ?? undefined,
    custom_break_id: each.custom_break_id || null,
  }));
  const reason = await api.updatePunch(punch.id, { tips: cashTips, breaks });
  return reason === null ? { status: 'accepted' as const } : rejection(reason);
}

async function listStaff(api: SevenShiftsApi, managerRoles: string[]): Promise<FeedEmployeeInput[]> {
  const rolesByUser = new Map<number, string[]>();
  for (const role of await api.roles()) {
    for (const { id } of await api.usersInRole(role.id))
      rolesByUser.set(id, [...(rolesByUser.get(id) ?? []), role.name]);
  }
  const users = [...(await api.users('active')), ...(await api.users('inactive'))];
  return [...new Map(users.map((user) => [user.id, user])).values()].map((user) => ({
    employeeRef: String(user.id),
    email: user.email,
    displayName: `${user.preferred_first_name || user.first_name} ${user.last_name}`,
    role: mainRole(rolesByUser.get(user.id) ?? [], managerRoles),
    active: user.active,
    manager: user.type !== 'employee',
    payrollId: user.employee_id || null,
  }));
}

function daySource(api: SevenShiftsApi, config: SevenShiftsConfig, context: TipSystemContext): DaySource {
  const { settings } = context;
  const firstDayAffectedBy: DaySource['firstDayAffectedBy'] = async (day) =>
    (await api.pools()).map((pool) => (pool.enabled ? poolPeriodAround(day, pool).start : day)).reduce(earlierOf, day);

  return {
    historyDays: config.historyDays,
    firstDayAffectedBy,
    async changesSince(modified_since) {
      const punches = [
        ...(await api.punches({ modified_since, deleted: false })),
        ...(await api.punches({ modified_since, deleted: true })),
      ];
      return {
        days: punches.map((punch) => businessDayOf(punch.clocked_in, settings)),
        shiftIds: punches.map(({ id }) => String(id)),
      };
    },
    async read({ start }, stored) {
      const now = context.now();
      const [first, end] = [addDays(await firstDayAffectedBy(start), -daysSpanned), calendarDayOf(now, settings)];
      // Punches first: one that is read as closed then has its final figures in the reports.
      const punches = await api.punches({ 'clocked_in[gte]': startOfBusinessDay(first, settings) });
      const results = await readResults(api, { start: addDays(start, -1), end });
      const wages = matchWages(await readWages(api, { start: first, end }), punches, settings);
      const [pools, roles] = [await api.pools(), await api.roles()];
      const { approvesPunches } = config;
      return shiftsFrom({ ...results, punches, wages, pools, roles, stored, settings, now, approvesPunches });
    },
  };
}

export function createSevenShifts(config: SevenShiftsConfig, context: TipSystemContext): TipSystem {
  const api = createSevenShiftsApi(config, context.signal);
  return {
    live: true,
    cashEdits: { reviewed: false, send: (edit) => declareCash(api, edit, context) },

    async check() {
      const locations = await api.locations();
      if (!locations.some(({ id }) => id === config.locationId)) throw unknownLocation('7shifts', locations);
      const today = businessDayOf(context.now(), context.settings);
      await readResults(api, { start: addDays(today, -daysCheckedOnConnection), end: addDays(today, -1) });
      await readWages(api, { start: today, end: today });
    },

    employees: () => listStaff(api, context.settings.managerRoles),

    async rules() {
      const names = { roles: await api.roles(), departments: await api.departments() };
      return (await api.pools()).flatMap((pool, place) => rulesOf(pool, place + 1, names));
    },

    shifts: (cursor, stored) => pullDays(daySource(api, config, context), context, cursor, stored),
    finalizedThrough: () => Promise.resolve(null),

    // How 7shifts signs is not published, so the secret travels in the address that it is given.
    isGenuine: ({ url }) =>
      config.webhookSecret !== undefined &&
      matchesSecret(URL.parse(url)?.searchParams.get('secret'), config.webhookSecret),
  };
}
