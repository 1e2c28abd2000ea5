import { ShiftRecord } from '@tiptrack/core/feed';
import { WorkplaceSettings } from '@tiptrack/core/settings';
import * as v from 'valibot';

/** An instant in January 2027 on a clock in Chicago: `jan(5, '17:00')`. */
export const jan = (day, time) => new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-06:00`).toISOString();

const harborGrill = {
  name: 'Harbor Grill',
  timezone: 'America/Chicago',
  payPeriodType: 'weekly',
  periodAnchorDate: '2027-01-04',
  startsOn: '2027-01-04',
  paidOnShift: 'cash',
  managerEmail: 'office@example.com',
};

const isConfirmed = (shift) => shift?.status === 'closed' && shift.provisional === null;
const isIn = ({ start, end }, date) => start <= date && date <= end;

/** Keeps shifts, problems and the cursor as the server would. */
function createStore(paidOnShift) {
  const store = { cursor: null, shifts: {}, problems: [] };
  const all = () => Object.values(store.shifts).map((shift) => ({ ...shift, confirmed: isConfirmed(shift) }));
  const stored = {
    datesOf: async (ids) => ids.flatMap((id) => store.shifts[id]?.date ?? []),
    on: async (days) => ({ shifts: all().filter(({ date }) => isIn(days, date)), paidOnShift: () => paidOnShift }),
  };

  async function pull(system) {
    for await (const { records, covers, cursor, problems = [] } of system.shifts(store.cursor, stored)) {
      const shifts = Object.fromEntries(Object.entries(store.shifts).filter(([, { date }]) => !isIn(covers, date)));
      for (const record of v.parse(v.array(ShiftRecord), records)) {
        const before = store.shifts[record.shiftId];
        shifts[record.shiftId] = isConfirmed(before) && !isConfirmed(record) ? { ...before, reopened: true } : record;
      }
      const kept = store.problems.filter(({ date }) => !isIn(covers, date));
      Object.assign(store, { cursor, shifts, problems: [...kept, ...problems] });
    }
    return store.shifts;
  }
  return Object.assign(store, { pull });
}

/** Starts an adapter against its fake at noon on Wednesday the 6th. */
export async function connect({ fake, Config, create }, { config = {}, settings = {} } = {}) {
  let now = new Date(jan(6, '12:00'));
  const vendor = await fake(() => now);
  const context = { settings: v.parse(WorkplaceSettings, { ...harborGrill, ...settings }), now: () => now };
  const system = (changes = {}) => create(v.parse(Config, { ...vendor.config, ...config, ...changes }), context);
  const store = createStore(context.settings.paidOnShift);

  return Object.assign(vendor, {
    system,
    goTo: (instant) => (now = new Date(instant)),
    declare: (shiftId, cashTips) => system().cashEdits.send({ shiftId, editId: 'edit', cashTips }),
    /** Every shift that is known after one more pull, by id. */
    pull: (changes?) => store.pull(system(changes)),
    /** What a first pull would give now. */
    pullAfresh: (changes?) => createStore(context.settings.paidOnShift).pull(system(changes)),
    problems: () => store.problems.map(({ date, problem }) => [date, problem].join(': ')),
  });
}
