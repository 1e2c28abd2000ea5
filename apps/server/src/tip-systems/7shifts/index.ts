import { addDays, businessDayOf, earlierOf, startOfBusinessDay } from '@tiptrack/core';
import type { FeedEmployeeInput } from '@tiptrack/core/feed';

import { type DaySource, pullDays } from '../time-clock/days.ts';
import { mainRole, matchesSecret, rejection, unknownLocation } from '../time-clock/vendor.ts';
import { type CashEditOrder, type TipSystem, type TipSystemContext, TipSystemError } from '../tip-system.ts';
import { createSevenShiftsApi, type SevenShiftsApi } from './api.ts';
import type { SevenShiftsConfig } from './config.ts';
import { poolPeriodAround, rulesOf } from './pools.ts';
import { readResults } from './report.ts';
import { calendarDayOf, recordsFrom } from './shifts.ts';

export { SevenShiftsConfig } from './config.ts';

const daysCheckedOnConnection = 14;

async function declareCash(api: SevenShiftsApi, { shiftId, cashTips }: CashEditOrder) {
  const punch = await api.punch(shiftId);
  if (!punch || punch.deleted) return rejection('The punch is no longer in 7shifts.');
  if (!punch.editable_punch) return rejection('This punch comes from the point of sale. Ask a manager to change it.');
  if (punch.tips === cashTips) return { status: 'accepted' as const };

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
    async daysChangedSince(modified_since) {
      const edited = await api.punches({ modified_since, deleted: false });
      const deleted = await api.punches({ modified_since, deleted: true });
      return [...edited, ...deleted].map((punch) => businessDayOf(punch.clocked_in, settings));
    },
    async recordsOf({ start }) {
      const now = context.now();
      // Punches first: one that is read as closed then has its final figures in the report.
      const punches = await api.punches({
        'clocked_in[gte]': startOfBusinessDay(await firstDayAffectedBy(start), settings),
      });
      const results = await readResults(api, { start: addDays(start, -1), end: calendarDayOf(now, settings) });
      const [pools, roles] = [await api.pools(), await api.roles()];
      return recordsFrom({ ...results, punches, pools, roles, settings, now, approvesPunches: config.approvesPunches });
    },
  };
}

export function createSevenShifts(config: SevenShiftsConfig, context: TipSystemContext): TipSystem {
  const api = createSevenShiftsApi(config, context.signal);
  return {
    live: true,
    cashEdits: { reviewed: false, send: (edit) => declareCash(api, edit) },

    async check() {
      const locations = await api.locations();
      if (!locations.some(({ id }) => id === config.locationId)) throw unknownLocation('7shifts', locations);
      if (!(await api.pools()).some((pool) => pool.enabled)) {
        throw new TipSystemError('This 7shifts location has no tip pool turned on, and card tips are read from pools');
      }
      const today = businessDayOf(context.now(), context.settings);
      await readResults(api, { start: addDays(today, -daysCheckedOnConnection), end: addDays(today, -1) });
    },

    employees: () => listStaff(api, context.settings.managerRoles),

    async rules() {
      const names = { roles: await api.roles(), departments: await api.departments() };
      return (await api.pools()).flatMap((pool, place) => rulesOf(pool, place + 1, names));
    },

    shifts: (cursor) => pullDays(daySource(api, config, context), context, cursor),
    finalizedThrough: () => Promise.resolve(null),

    // How 7shifts signs is not published, so the secret travels in the address that it is given.
    isGenuine: ({ url }) =>
      config.webhookSecret !== undefined &&
      matchesSecret(URL.parse(url)?.searchParams.get('secret'), config.webhookSecret),
  };
}
