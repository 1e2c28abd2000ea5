import { Command as Program } from 'commander';

import { readConfig } from '../platform/config.ts';
import { messageOf } from '../platform/errors.ts';
import type { Command } from './command.ts';
import { commands } from './commands/index.ts';
import { runCommand } from './run.ts';
import { serve } from './serve.ts';
import { createReporter, plain } from './terminal.ts';

const config = () => readConfig(process.env);
const reporter = createReporter();
const program = new Program('tiptrack').description('Tip tracking and free early payouts for hospitality staff');

program
  .command('demo')
  .description('Run the server with a stand-in restaurant whose tips arrive live')
  .option('--phone', 'also listen on the local network, and print a QR code')
  .action(async (options: { phone?: boolean }) => (await import('./demo.ts')).demo(process.env, options));

program
  .command('serve')
  .description('Run the API, the job worker and the web app')
  .option('--no-worker', 'leave the jobs to `tiptrack worker`')
  .action(({ worker }: { worker: boolean }) => serve(config(), { api: true, worker }));

program
  .command('worker')
  .description('Run the job worker alone')
  .action(() => serve(config(), { api: false, worker: true }));

const groups = new Map([
  ['workplace', program.command('workplace').description('Connect and manage workplaces')],
  ['employee', program.command('employee').description('Manage staff')],
]);

function addCommand({ usage, summary, options }: Command): void {
  const [first = '', ...rest] = usage.split(' ');
  const entry = (groups.get(first)?.command(rest.join(' ')) ?? program.command(usage)).description(summary);
  for (const [flags, description] of Object.entries(options)) entry.option(flags, description);
  entry.option('--workplace <id>', 'needed when there are several').option('--json', 'print JSON');

  entry.action(async () => {
    const named = entry.registeredArguments.map((argument, index) => [argument.name(), entry.args[index]] as const);
    const input = { ...entry.opts(), ...Object.fromEntries(named), cwd: process.cwd() };
    const { text, failed } = await runCommand(config(), { usage, input }, reporter);
    reporter.clear();
    process.stdout.write(plain(text.endsWith('\n') ? text : `${text}\n`));
    process.exitCode = failed ? 1 : 0;
  });
}

for (const command of commands) addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  reporter.warn(`tiptrack: ${messageOf(error)}`);
  if (process.env.LOG_LEVEL === 'debug') console.error(error);
  process.exitCode = 1;
}
