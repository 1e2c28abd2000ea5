import { balanceOf, Email, formatMoney, limits, requiredText } from '@tiptrack/core';
import * as v from 'valibot';

import { writeFinalStatement, writeOffShortfall } from '../../money/payroll/leavers.ts';
import { positionsAt } from '../../money/position.ts';
import { inTransaction } from '../../platform/context.ts';
import { invite } from '../../workplaces/invitations.ts';
import { relink } from '../../workplaces/linking.ts';
import { findStaffMember, setDeactivated, type StaffMember, staffOf } from '../../workplaces/staff.ts';
import { lockWorkplace, todayAt, workplaceById } from '../../workplaces/workplaces.ts';
import { type CommandContext, defineCommand, Flag } from '../command.ts';
import { table } from '../terminal.ts';
import { statementsTable } from './payroll.ts';

async function namedEmployee(context: CommandContext, input: { workplace?: string | undefined; employee: string }) {
  return findStaffMember(context, (await workplaceById(context, input.workplace)).id, input.employee);
}

function accountOf({ relinkNeeded, userId }: StaffMember) {
  if (relinkNeeded) return 'needs relink';
  return userId ? 'linked' : 'none';
}

const list = defineCommand({
  usage: 'employee list',
  summary: 'Staff with their accounts, balances and shortfalls',
  input: {},
  async run(context, input) {
    const workplace = await workplaceById(context, input.workplace);
    const staff = await staffOf(context, workplace.id).orderBy('displayName').execute();
    const positions = await positionsAt(context, workplace.id);
    const terms = { today: todayAt(context, workplace), limitPercent: workplace.settings.earlyAccessLimitPercent };
    const items = staff.flatMap((member) => {
      const { employeeRef, displayName, email, role, active, manager, payrollId } = member;
      const position = positions.get(member.id);
      if (!position) return [];
      const { available, shortfall } = balanceOf(position, terms);
      return [
        {
          employeeRef,
          displayName,
          email,
          role,
          active,
          manager,
          payrollId,
          account: accountOf(member),
          available,
          shortfall,
        },
      ];
    });
    return { items };
  },
  print: ({ items }) =>
    table(
      ['Ref', 'Name', 'E-mail', 'Role', 'Active', 'Account', 'Available', 'Shortfall'],
      items.map((each) => [
        each.employeeRef,
        each.displayName,
        each.email,
        each.role,
        each.active ? 'yes' : 'no',
        each.account,
        formatMoney(each.available),
        formatMoney(each.shortfall),
      ]),
    ),
});

const inviteCommand = defineCommand({
  usage: 'employee invite [employee]',
  summary: 'Invite one employee by e-mail, or everyone active who has no account',
  input: { employee: v.optional(v.string()) },
  async run(context, { workplace: id, employee }) {
    const workplace = await workplaceById(context, id);
    const staff = employee
      ? [await findStaffMember(context, workplace.id, employee)]
      : await staffOf(context, workplace.id).execute();
    return { invited: await invite(context, workplace, staff) };
  },
  print: ({ invited }) =>
    invited.length > 0
      ? `The server will mail ${invited.length} invitation(s): ${invited.join(', ')}`
      : 'Nobody to invite: only active staff with an e-mail of their own and no account get one.',
});

const relinkCommand = defineCommand({
  usage: 'employee relink <employee>',
  summary: "Confirm whose e-mail an employee's is, after it changed or was duplicated",
  options: { '--email <address>': "link this address in place of the tip system's" },
  input: { employee: v.string(), email: v.optional(Email) },
  run: (outer, input) =>
    inTransaction(outer, async (context) => {
      const member = await namedEmployee(context, input);
      await lockWorkplace(context, member.workplaceId);
      const email = input.email ?? member.email;
      return { employeeRef: member.employeeRef, email, ...(await relink(context, member, email)) };
    }),
  print: ({ employeeRef, email, linked, displaced }) =>
    [
      linked ? `${employeeRef} is linked to ${email}.` : `${employeeRef} will be linked when ${email} signs up.`,
      ...displaced.map((other) => `${other} had the same address, and is unlinked until it is relinked to another.`),
    ].join('\n'),
});

const deactivate = defineCommand({
  usage: 'employee deactivate <employee>',
  summary: "Stop a leaver's payouts, whatever the tip system says",
  options: { '--final': 'also write their last statement now' },
  input: { employee: v.string(), final: Flag },
  run: (outer, input) =>
    inTransaction(outer, async (context) => {
      const member = await namedEmployee(context, input);
      await setDeactivated(context, member, true);
      return {
        employeeRef: member.employeeRef,
        final: input.final ? await writeFinalStatement(context, member) : null,
      };
    }),
  print: ({ employeeRef, final }) =>
    `${employeeRef} is deactivated.${final ? ` Pay this now:\n${statementsTable(final)}` : ''}`,
});

const activate = defineCommand({
  usage: 'employee activate <employee>',
  summary: 'Undo `deactivate`',
  input: { employee: v.string() },
  async run(context, input) {
    const member = await namedEmployee(context, input);
    await setDeactivated(context, member, false);
    return { employeeRef: member.employeeRef, active: member.listedActive };
  },
  print: ({ employeeRef, active }) =>
    `${employeeRef} ${active ? 'is active.' : 'will be active once the tip system says so.'}`,
});

const writeOff = defineCommand({
  usage: 'employee write-off <employee>',
  summary: "Write off an employee's shortfall",
  options: { '--reason <text>': 'kept in the ledger' },
  input: {
    employee: v.string(),
    reason: v.optional(requiredText(limits.maxMessageLength), 'Written off by the operator'),
  },
  async run(context, input) {
    const member = await namedEmployee(context, input);
    return { employeeRef: member.employeeRef, amount: await writeOffShortfall(context, member, input.reason) };
  },
  print: ({ employeeRef, amount }) => `Wrote off ${formatMoney(amount)} for ${employeeRef}.`,
});

export const employeeCommands = [list, inviteCommand, relinkCommand, deactivate, activate, writeOff];
