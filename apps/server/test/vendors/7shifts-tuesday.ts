import { createSevenShifts, SevenShiftsConfig } from '../../src/tip-systems/7shifts/index.ts';
import { ana, ben } from './fakes/7shifts-objects.ts';
import { fakeSevenShifts } from './fakes/7shifts.ts';
import { connect, jan } from './pulling.ts';

export const open = (options?) =>
  connect({ fake: fakeSevenShifts, Config: SevenShiftsConfig, create: createSevenShifts }, options);
export const linesOf = (shift) => shift.lines.map(({ kind, amount, ruleId }) => [kind, amount, ruleId]);
export const tuesday = '2027-01-05';
export const meal = { id: 1, user_id: ana, custom_break_id: 5, paid: false, in: jan(5, '20:00'), out: jan(5, '20:30') };

/** Ana serves on Tuesday night and gives 10% to Ben. */
export async function withTuesday(options?) {
  const vendor = await open(options);
  vendor.goTo(jan(5, '23:30'));
  vendor.addPunch(101, ana, jan(5, '16:00'), jan(5, '23:00'), { tips: 4000, breaks: [meal] });
  vendor.addPunch(102, ben, jan(5, '17:00'), jan(5, '23:00'));
  vendor.goTo(jan(6, '12:00'));
  const own = { cc_tips: 18_450, declared_tips: 4000, cash_tips: 3900, net_sales: 92_000, filtered_tips: 18_450 };
  return Object.assign(vendor, {
    anas: vendor.addResult(tuesday, ana, 101, { ...own, tips_contribution_percent: [10], tip_in: 1845 }),
    bens: vendor.addResult(tuesday, ben, 102, { tip_out: 1845 }),
  });
}
