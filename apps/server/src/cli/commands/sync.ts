import pMap from 'p-map';

import { messageOf } from '../../platform/errors.ts';
import { queues } from '../../platform/jobs/jobs.ts';
import { problemsAt } from '../../sync/set-aside.ts';
import { syncNow } from '../../sync/sync.ts';
import { allWorkplaces, workplaceById } from '../../workplaces/workplaces.ts';
import { type CommandContext, defineCommand } from '../command.ts';

/** Syncs one workplace. What was set aside, or why it failed, goes to standard error. */
export async function syncAndReport(context: CommandContext, id: string, name: string) {
  try {
    const { added, changed, settled } = await syncNow(context, id, (tally) =>
      context.progress(`${name}: ${tally.added + tally.changed} shifts`),
    );
    const { count, first } = await problemsAt(context, id);
    for (const { key, problem } of first) context.warn(`${name}: set aside ${key}: ${problem}`);
    if (count > first.length) context.warn(`${name}: ${count - first.length} more records are set aside.`);
    return { id, name, added, changed, settled, setAside: count, error: null };
  } catch (error) {
    context.warn(`${name}: ${messageOf(error)}`);
    return { id, name, error: messageOf(error) };
  }
}

export function describeSync(sync: Awaited<ReturnType<typeof syncAndReport>>): string {
  if (sync.error !== null) return `${sync.name}: the sync did not finish. The server will try again.`;
  const settled = sync.settled.length > 0 ? ` Settled the period(s) from ${sync.settled.join(', ')}.` : '';
  return `${sync.name}: ${sync.added} new shift(s), ${sync.changed} changed, ${sync.setAside} set aside.${settled}`;
}

export const syncCommand = defineCommand({
  usage: 'sync',
  summary: 'Pull from the tip systems now',
  input: {},
  async run(context, { workplace }) {
    const workplaces = workplace ? [await workplaceById(context, workplace)] : await allWorkplaces(context);
    const { concurrency } = queues.sync;
    return {
      items: await pMap(workplaces, ({ id, settings }) => syncAndReport(context, id, settings.name), { concurrency }),
    };
  },
  print: ({ items }) => items.map(describeSync).join('\n') || 'No workplace is connected yet.',
  hasFailed: ({ items }) => items.some(({ error }) => error !== null),
});
