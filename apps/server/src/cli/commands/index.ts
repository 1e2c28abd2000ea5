import type { Command } from '../command.ts';
import { auditCommand } from './audit.ts';
import { employeeCommands } from './employee.ts';
import { importCommand } from './import.ts';
import { payoutsCommand } from './payouts.ts';
import { payrollCommand } from './payroll.ts';
import { syncCommand } from './sync.ts';
import { workplaceCommands } from './workplace.ts';

export const commands: Command[] = [
  ...workplaceCommands,
  ...employeeCommands,
  syncCommand,
  importCommand,
  payoutsCommand,
  payrollCommand,
  auditCommand,
];
