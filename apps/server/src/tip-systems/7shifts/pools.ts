import { dateOf, type DateRange, type LocalDate, partsOf, periodAround } from '@tiptrack/core';
import type { FeedRuleInput } from '@tiptrack/core/feed';

import type { Named, Pool, Punch, Stakeholder } from './shapes.ts';

/** The days that a pool adds up before it is shared out. */
export function poolPeriodAround(date: LocalDate, pool: Pool | undefined): DateRange {
  const cadence = pool?.tip_pool_cadence_settings;
  if (cadence?.cadence_type === 'WEEKLY' || cadence?.cadence_type === 'BIWEEKLY') {
    const payPeriodType = cadence.cadence_type === 'WEEKLY' ? 'weekly' : 'biweekly';
    return periodAround(date, { payPeriodType, periodAnchorDate: cadence.period_start_date });
  }
  if (cadence?.cadence_type === 'SEMI_MONTHLY') return periodAround(date, { payPeriodType: 'semimonthly' });
  if (cadence?.cadence_type !== 'MONTHLY') return { start: date, end: date };

  const { year, month } = partsOf(date);
  return { start: dateOf(year, month, 1), end: dateOf(year, month + 1, 0) };
}

/** A pot that a manager types in, where other pools are fed by the register. */
export const isTypedIn = (pool: Pool | undefined) => pool?.contribution_type === 'MANUAL_ENTRY';

export const takesPartIn = (pool: Pool, punch: Punch) =>
  pool.enabled &&
  pool.tip_pool_stakeholders.some(({ role_id, department_id }) =>
    role_id ? role_id === punch.role_id : department_id === punch.department_id,
  );

const basisOf = (giver: Stakeholder) =>
  giver.contribution_method.includes('SALES') ? 'percentOfSales' : 'percentOfTips';

/**
 * A rule has one percentage. Where roles give different shares, or a share of sales, each such contribution
 * is a rule of its own beside the pool's.
 */
export function rulesOf(pool: Pool, priority: number, names: { roles: Named[]; departments: Named[] }) {
  const nameOf = ({ role_id, department_id }: Stakeholder) =>
    (role_id ? names.roles : names.departments).find(({ id }) => id === (role_id || department_id))?.name;
  const stakeholders = (type: string) =>
    pool.tip_pool_stakeholders.flatMap((each) => {
      const name = nameOf(each);
      return each.stakeholder_type === type && name ? [{ ...each, name }] : [];
    });
  const namesOf = (some: { name: string }[]) => [...new Set(some.map(({ name }) => name))];

  const [givers, receivers] = [stakeholders('CONTRIBUTION'), stakeholders('DISTRIBUTION')];
  const shares = receivers.flatMap(({ name, stake_amount }) =>
    stake_amount === null ? [] : [[name, stake_amount] as const],
  );
  const rule: FeedRuleInput = {
    id: pool.uuid,
    type: 'pool',
    name: pool.name,
    basis: pool.distribution_type === 'POINTS' ? 'points' : 'hours',
    sourceRoles: namesOf(givers),
    targetRoles: namesOf(receivers),
    targetShares: pool.distribution_type === 'HOURS_WORKED' ? null : Object.fromEntries(shares),
    priority,
    active: pool.enabled,
  };

  const alike = Map.groupBy(givers, (giver) => `${basisOf(giver)}:${giver.stake_amount}`);
  const contributions = [...alike].map(([key, group]): FeedRuleInput => ({
    ...rule,
    id: `${pool.uuid}:${key}`,
    name: `${pool.name}: ${namesOf(group).join(', ')}`,
    basis: basisOf(group[0]!),
    percent: group[0]!.stake_amount,
    sourceRoles: namesOf(group),
    targetShares: null,
  }));
  const [only] = contributions;
  if (contributions.length === 1 && only?.basis === 'percentOfTips') return [{ ...rule, percent: only.percent }];
  return [rule, ...contributions];
}
