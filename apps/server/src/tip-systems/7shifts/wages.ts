import { businessDayOf, instantOf, type LocalDate } from '@tiptrack/core';

import { hourMs } from '../../platform/clock.ts';
import type { TipSystemContext } from '../tip-system.ts';
import type { Punch, WageRow, Wages } from './shapes.ts';

export interface MatchedWages {
  byPunch: Map<number, Wages>;
  /** Tips that fit no punch, or one that has others already. */
  strays: { userId: number; date: LocalDate; amount: number }[];
}

/** For rounded punches, and the hour that comes twice when the clocks go back. */
const toleranceMs = hourMs;

export const nonCashOf = (wages: Wages) => wages.credit_card_tips + wages.auto_gratuity;
/** The two may be the same money. */
export const registerCashOf = (wages: Wages) => Math.max(wages.cash_tips, wages.pos_declared_tips);

/** The wage report names no punch, so a row goes to its person's punch that began nearest to it. */
export function matchWages(rows: WageRow[], punches: Punch[], settings: TipSystemContext['settings']): MatchedWages {
  const matched: MatchedWages = { byPunch: new Map(), strays: [] };
  const byUser = Map.groupBy(punches, (punch) => punch.user_id);

  const nearest = rows.map(({ user_id: userId, date, total: wages }) => {
    const start = instantOf(date.day, date.time, settings.timezone);
    const msFrom = (punch: Punch) => Math.abs(punch.clocked_in.getTime() - start.getTime());
    const [punch] = (byUser.get(userId) ?? []).toSorted((a, b) => msFrom(a) - msFrom(b));
    return { userId, start, wages, punch, offMs: punch ? msFrom(punch) : Number.MAX_SAFE_INTEGER };
  });
  for (const { userId, start, wages, punch, offMs } of nearest.toSorted((a, b) => a.offMs - b.offMs)) {
    const amount = Math.max(nonCashOf(wages) + registerCashOf(wages), wages.total_payment_tips);
    if (punch && offMs <= toleranceMs && !matched.byPunch.has(punch.id)) matched.byPunch.set(punch.id, wages);
    else if (amount !== 0) matched.strays.push({ userId, date: businessDayOf(start, settings), amount });
  }
  return matched;
}
