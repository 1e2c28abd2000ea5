import * as v from 'valibot';

import { LocalDate } from '../calendar/dates.ts';
import { Instant } from '../fields.ts';
import { Cents } from '../money/cents.ts';
import { User, Workplace } from './accounts.ts';
import { Balance, Payday } from './money.ts';
import { PayPeriod, Shift, SingleTip } from './shifts.ts';

export const widgets = ['today', 'takeHome', 'chart', 'payday', 'available'] as const;
export type Widget = (typeof widgets)[number];

export const Layout = v.object({ order: v.pipe(v.array(v.string()), v.maxLength(50)) });
export type Layout = v.InferOutput<typeof Layout>;

/** Every widget exactly once: a saved order may come from an older or a newer app. */
export function completeOrder(order: readonly string[]): Widget[] {
  const known = order.flatMap((name) => widgets.filter((widget) => widget === name));
  return [...new Set([...known, ...widgets])];
}

/** One workplace's figures for one pay period. */
export const Overview = v.object({
  workplace: Workplace,
  today: v.object({
    date: LocalDate,
    net: Cents,
    shifts: v.array(Shift),
    tipCount: v.number(),
    /** The last few single tips, newest first. */
    latestTips: v.array(SingleTip),
  }),
  period: PayPeriod,
  /** The neighbours of `period`, for stepping through. */
  previousPeriodId: v.nullable(v.string()),
  nextPeriodId: v.nullable(v.string()),
  /** Every day of the period, open shifts included. */
  days: v.array(v.object({ date: LocalDate, net: Cents, inProgress: Cents, shiftCount: v.number() })),
  /** The same in runs of seven days from the period's start. */
  weeks: v.array(v.object({ start: LocalDate, end: LocalDate, net: Cents })),
  /** The first payday from today on, whichever period is shown. */
  nextPayday: Payday,
  balance: Balance,
  /** The last day with figures, where they come from files and are not live. */
  tipsThrough: v.nullable(LocalDate),
  syncedAt: v.nullable(Instant),
});
export type Overview = v.InferOutput<typeof Overview>;

/** `overview` is null until a workplace is linked. Without `?workplace=` it is of the user's first. */
export const Home = v.object({ user: User, layout: Layout, overview: v.nullable(Overview) });
export type Home = v.InferOutput<typeof Home>;
