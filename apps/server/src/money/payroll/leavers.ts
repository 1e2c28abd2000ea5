import { balanceOf, cents, finalStatement } from '@tiptrack/core';

import { announce } from '../../notifications/announce.ts';
import { inTransaction } from '../../platform/context.ts';
import { OperatorError } from '../../platform/errors.ts';
import { sendMail } from '../../platform/mail.ts';
import { ensurePeriodsThrough } from '../../workplaces/periods.ts';
import type { StaffMember } from '../../workplaces/staff.ts';
import { lockWorkplace, todayAt } from '../../workplaces/workplaces.ts';
import { lockBalances } from '../locks.ts';
import { openPeriodOf, positionOf } from '../position.ts';
import { isTestMoney, type Services } from '../services.ts';
import { finalStatementMail } from './manager-mail.ts';
import { payrollItem } from './payroll.ts';
import { writeStatements } from './statements.ts';

async function lockPosition(services: Services, member: StaffMember) {
  const workplace = await lockWorkplace(services, member.workplaceId);
  const today = todayAt(services, workplace);
  await ensurePeriodsThrough(services, workplace, today);
  await lockBalances(services, { ids: [member.id] });
  await announce(services, { employmentIds: [member.id] }, ['money']);
  return { workplace, today, position: await positionOf(services, member.id) };
}

/** Settles one person now. Whatever changes afterwards is a late correction on the next statement. */
export function writeFinalStatement(outer: Services, member: StaffMember) {
  return inTransaction(outer, async (services) => {
    const { workplace, today, position } = await lockPosition(services, member);
    const current = position.periods.findLast((period) => period.start <= today);
    if (!current) throw new OperatorError('This workplace has not started yet, so there is nothing to settle.');

    const figures = finalStatement(position, current.start);
    const heading = { workplaceId: workplace.id, periodStart: current.start, final: true };
    await writeStatements(services, heading, [{ ...figures, employmentId: member.id }]);
    await services.db
      .updateTable('employments')
      .set({ settledThrough: current.start })
      .where('id', '=', member.id)
      .execute();

    const [item, test] = [payrollItem(member, figures), await isTestMoney(services)];
    await sendMail(services, finalStatementMail(workplace, item, test));
    return { test, items: [item] };
  });
}

/** The employer bears the shortfall, and later tips no longer make it up. */
export function writeOffShortfall(outer: Services, member: StaffMember, note: string) {
  return inTransaction(outer, async (services) => {
    const { workplace, today, position } = await lockPosition(services, member);
    const { shortfall } = balanceOf(position, { today, limitPercent: workplace.settings.earlyAccessLimitPercent });
    if (shortfall === 0) throw new OperatorError(`${member.displayName} has no shortfall.`);

    await services.db
      .insertInto('entries')
      .values({
        employmentId: member.id,
        cause: 'writtenOff',
        amount: cents(-shortfall),
        periodStart: openPeriodOf(position).start,
        note,
        at: services.clock.now(),
      })
      .execute();
    return shortfall;
  });
}
