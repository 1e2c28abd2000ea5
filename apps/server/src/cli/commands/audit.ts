import { audit } from '../../money/audit.ts';
import { workplaceById } from '../../workplaces/workplaces.ts';
import { defineCommand } from '../command.ts';

export const auditCommand = defineCommand({
  usage: 'audit',
  summary: 'Check every balance against its records; exits 1 on a difference',
  input: {},
  run: async (context, { workplace }) => audit(context, workplace && (await workplaceById(context, workplace)).id),
  print: ({ checked, differences }) =>
    [
      ...differences.map(
        ({ workplaceId, employeeRef, problem }) => `Workplace ${workplaceId}, employee ${employeeRef}: ${problem}.`,
      ),
      `${checked} balance(s) checked, ${differences.length} difference(s).`,
    ].join('\n'),
  hasFailed: ({ differences }) => differences.length > 0,
});
