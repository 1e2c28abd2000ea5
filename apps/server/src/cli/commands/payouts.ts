import { formatMoney } from '@tiptrack/core';

import { payoutsForManagers } from '../../money/payouts/payouts.ts';
import { payeeOf, payoutsCsv } from '../../money/payroll/manager-mail.ts';
import { testWarning } from '../../money/payroll/payroll.ts';
import { workplaceById } from '../../workplaces/workplaces.ts';
import { defineCommand, Flag, OptionalDate } from '../command.ts';
import { table } from '../terminal.ts';

export const payoutsCommand = defineCommand({
  usage: 'payouts',
  summary: 'List payouts for managers',
  options: { '--from <date>': 'the first business day', '--to <date>': 'the last business day', '--csv': 'print CSV' },
  input: { from: OptionalDate, to: OptionalDate, csv: Flag },
  run: async (context, input) => ({
    items: await payoutsForManagers(context, (await workplaceById(context, input.workplace)).id, input),
  }),
  print({ items }, { csv }) {
    if (csv) return payoutsCsv(items);
    const rows = items.map((each) => [
      each.date,
      each.reference,
      each.displayName,
      formatMoney(each.amount),
      payeeOf(each),
      each.status,
      each.note ?? '',
    ]);
    return (
      table(['Date', 'Reference', 'Name', 'Amount', 'To', 'Status', 'Note'], rows) +
      (items.some(({ test }) => test) ? `\n${testWarning}` : '')
    );
  },
});
