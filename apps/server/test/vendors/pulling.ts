import { ShiftRecord } from '@tiptrack/core/feed';
import { WorkplaceSettings } from '@tiptrack/core/settings';
import * as v from 'valibot';

/** An instant in January 2027 on a clock in Chicago: `jan(5, '17:00')`. */
export const jan = (day, time) => new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-06:00`).toISOString();

export const harborGrill = {
  name: 'Harbor Grill',
  timezone: 'America/Chicago',
  payPeriodType: 'weekly',
  periodAnchorDate: '2027-01-04',
  startsOn: '2027-01-04',
  paidOnShift: 'cash',
  managerEmail: 'office@example.com',
};

/** Starts an adapter against its fake at noon on Wednesday the 6th, and keeps shifts and cursor as the server would. */
export async function connect({ fake, Config, create }, { config = {}, settings = {} } = {}) {
  let [now, cursor] = [new Date(jan(6, '12:00')), null];
  const vendor = await fake(() => now);
  const context = { settings: v.parse(WorkplaceSettings, { ...harborGrill, ...settings }), now: () => now };
  const system = (changes = {}) => create(v.parse(Config, { ...vendor.config, ...config, ...changes }), context);
  const shifts = {};

  return Object.assign(vendor, {
    system,
    goTo: (instant) => (now = new Date(instant)),
    declare: (shiftId, cashTips) => system().cashEdits.send({ shiftId, editId: 'edit', cashTips }),
    /** Every shift that is known after one more pull, by id. */
    async pull(changes) {
      for await (const { records, covers, cursor: next } of system(changes).shifts(cursor)) {
        for (const { shiftId, date } of Object.values(shifts)) {
          if (date >= covers.start && date <= covers.end) delete shifts[shiftId];
        }
        for (const record of v.parse(v.array(ShiftRecord), records)) shifts[record.shiftId] = record;
        cursor = next;
      }
      return { ...shifts };
    },
  });
}
