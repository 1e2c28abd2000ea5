import { createHmac } from 'node:crypto';

import { addDays, businessDayOf, startOfBusinessDay } from '@tiptrack/core';
import type { FeedEmployeeInput } from '@tiptrack/core/feed';

import { type DaySource, daysSpanned, pullDays } from '../time-clock/days.ts';
import { mainRole, matchesSecret, rejection, unknownLocation } from '../time-clock/vendor.ts';
import { type CashEditOrder, type TipSystem, type TipSystemContext, TipSystemError } from '../tip-system.ts';
import { createSquareApi, type SquareApi } from './api.ts';
import type { SquareConfig } from './config.ts';
import { shiftsFrom } from './shifts.ts';
import { readTakings, takenAt } from './takings.ts';

export { SquareConfig } from './config.ts';

const maxWriteAttempts = 3;

/** The status of a stale version is not documented, so a refusal counts only if the version has stayed the same. */
async function declareCash(api: SquareApi, { shiftId, cashTips }: CashEditOrder) {
  let refused: { version: number; reason: string } | undefined;
  for (let attempt = 0; attempt < maxWriteAttempts; attempt++) {
    const timecard = await api.timecard(shiftId);
    if (!timecard) return rejection('The timecard is no longer in Square.');
    if (timecard.declared_cash_tip_money === cashTips) return { status: 'accepted' as const };
    if (timecard.version === refused?.version) return rejection(refused.reason);

    const declared_cash_tip_money = { amount: cashTips, currency: 'USD' };
    const reason = await api.replaceTimecard(shiftId, { ...timecard, declared_cash_tip_money });
    if (reason === null) return { status: 'accepted' as const };
    refused = { version: timecard.version, reason };
  }
  throw new TipSystemError('A timecard in Square kept changing while its cash tips were being written');
}

function daySource(api: SquareApi, config: SquareConfig, context: TipSystemContext): DaySource {
  const { settings } = context;
  return {
    historyDays: config.historyDays,
    async changesSince(since) {
      const timecards = await api.timecardsUpdatedSince(since);
      const payments = await api.payments({ updated_at_begin_time: since });
      const instants = [...timecards.map((timecard) => timecard.start_at), ...payments.map(takenAt)];
      return {
        days: instants.map((instant) => businessDayOf(instant, settings)),
        shiftIds: timecards.map(({ id }) => id),
      };
    },
    firstDayAffectedBy: (day) => Promise.resolve(day),
    async read({ start }, stored) {
      const takings = await readTakings(api, startOfBusinessDay(start, settings), config);
      // Earlier timecards that ran into these days keep their tips. Read last, so that no tip lacks its timecard.
      const timecards = await api.timecardsStartedSince(startOfBusinessDay(addDays(start, -daysSpanned), settings));
      return shiftsFrom({ timecards, takings, stored }, context);
    },
  };
}

export function createSquare(config: SquareConfig, context: TipSystemContext): TipSystem {
  const api = createSquareApi(config, context.signal);
  return {
    live: true,
    cashEdits: { reviewed: false, send: (edit) => declareCash(api, edit) },

    async check() {
      const locations = await api.locations();
      const location = locations.find(({ id }) => id === config.locationId);
      if (!location) throw unknownLocation('Square', locations);
      if (location.currency !== 'USD') {
        throw new TipSystemError(`This Square location takes ${location.currency}, and Tiptrack counts US dollars`);
      }
      // Shows a missing permission now, and not at the first sale.
      await api.orders(['none']);
    },

    async employees(): Promise<FeedEmployeeInput[]> {
      return (await api.team()).map((member) => ({
        employeeRef: member.id,
        email: member.email_address,
        displayName: `${member.given_name} ${member.family_name}`,
        role: mainRole(
          member.wage_setting.job_assignments.map((job) => job.job_title),
          context.settings.managerRoles,
        ),
        active: member.status === 'ACTIVE',
        manager: member.is_owner,
        payrollId: member.reference_id || null,
      }));
    },

    rules: () => Promise.resolve([]),
    shifts: (cursor, stored) => pullDays(daySource(api, config, context), context, cursor, stored),
    finalizedThrough: () => Promise.resolve(null),

    // No time is signed, so a webhook can be replayed. That only prompts another pull.
    isGenuine({ url, headers, rawBody }) {
      if (!config.webhookSecret) return false;
      const signature = createHmac('sha256', config.webhookSecret).update(`${url}${rawBody}`).digest('base64');
      return matchesSecret(headers['x-square-hmacsha256-signature'], signature);
    },
  };
}
