import type { FeedRule, ShiftRecordInput } from '@tiptrack/core/feed';

export interface Worker {
  role: string;
  hours: number;
  sales: number;
  /** Card and cash together. */
  tips: number;
}

export type RecordLine = NonNullable<ShiftRecordInput['lines']>[number];

const sum = (numbers: readonly number[]) => numbers.reduce((total, each) => total + each, 0);

/** Whole cents in proportion to the weights. Leftover pennies go to the largest remainders, and on a tie to the first. */
export function divide(total: number, weights: readonly number[]): number[] {
  const exact = weights.map((weight) => (total * weight) / sum(weights));
  const shares = exact.map(Math.floor);
  const byRemainder = exact
    .map((amount, index) => ({ index, remainder: amount % 1 }))
    .toSorted((a, b) => b.remainder - a.remainder);
  const lucky = new Set(byRemainder.slice(0, total - sum(shares)).map(({ index }) => index));
  return shares.map((share, index) => share + (lucky.has(index) ? 1 : 0));
}

export const percentOf = (base: number, percent: number) => Math.round((base * percent) / 100);

/** By points, or by hours; where roles have percentages, first among the roles. Each share comes with its rate. */
export function distribute(pot: number, rule: Pick<FeedRule, 'basis' | 'targetShares'>, receivers: readonly Worker[]) {
  const shareOf = (role: string) => rule.targetShares?.[role] ?? 1;
  const byPoints = rule.basis === 'points';
  const groups =
    rule.targetShares && !byPoints ? [...Map.groupBy(receivers, ({ role }) => role).values()] : [receivers];
  const pots = divide(
    pot,
    groups.map(([first]) => shareOf(first?.role ?? '')),
  );

  return groups.flatMap((group, groupIndex) => {
    const groupPot = pots[groupIndex] ?? 0;
    const units = group.map((worker) => (byPoints ? shareOf(worker.role) : worker.hours));
    const amounts = divide(groupPot, units);
    const rate = Math.round((groupPot / sum(units)) * 100) / 100;
    const unit = byPoints ? ('points' as const) : ('hours' as const);
    return group.map((worker, index) => ({
      worker,
      amount: amounts[index] ?? 0,
      calculation: { units: units[index] ?? 0, unit, rate },
    }));
  });
}

/** One day's pool and tip-out lines. A rule with nobody to receive takes nothing. */
export function poolLines(workers: readonly Worker[], rules: readonly FeedRule[]): Map<Worker, RecordLine[]> {
  const lines = new Map(workers.map((worker) => [worker, [] as RecordLine[]]));
  for (const rule of rules.filter(({ active }) => active)) {
    const receivers = workers.filter(({ role }) => rule.targetRoles.includes(role));
    if (receivers.length === 0) continue;

    let pot = 0;
    for (const giver of workers.filter(({ role }) => rule.sourceRoles.includes(role))) {
      const calculation = {
        base: rule.basis === 'percentOfSales' ? giver.sales : giver.tips,
        percent: rule.percent ?? 0,
      };
      const amount = percentOf(calculation.base, calculation.percent);
      pot += amount;
      lines.get(giver)?.push({ kind: `${rule.type}Out`, amount: -amount, ruleId: rule.id, calculation });
    }
    for (const { worker, ...share } of distribute(pot, rule, receivers)) {
      lines.get(worker)?.push({ kind: `${rule.type}In`, ruleId: rule.id, ...share });
    }
  }
  return lines;
}
