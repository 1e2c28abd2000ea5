import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as v from 'valibot';

import { announce } from '../../notifications/announce.ts';
import { messageOf, OperatorError } from '../../platform/errors.ts';
import { addWorkplace, parseWorkplaceFile, updateWorkplace } from '../../sync/connect.ts';
import { problemsAt } from '../../sync/set-aside.ts';
import { staffOf } from '../../workplaces/staff.ts';
import { allWorkplaces, type Workplace, workplaceById } from '../../workplaces/workplaces.ts';
import { type CommandContext, defineCommand } from '../command.ts';
import { describeSync, syncAndReport } from './sync.ts';

async function readWorkplaceFile({ cwd, file }: { cwd: string; file: string }) {
  const text = new TextDecoder().decode(await readFile(path.resolve(cwd, file)));
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    // The parser's message can quote the file, and with it a token.
    throw new OperatorError(`${file} is not valid JSON${/ at position .*/.exec(messageOf(error))?.[0] ?? ''}.`);
  }
  return parseWorkplaceFile(json, file);
}

const add = defineCommand({
  usage: 'workplace add <file>',
  summary: 'Connect a workplace from a JSON file and run its first sync',
  input: { file: v.string() },
  async run(context, input) {
    const file = await readWorkplaceFile(input);
    const id = await addWorkplace(context, file);
    const webhook = !('webhookSecret' in file.tipSystem)
      ? null
      : `${context.config.publicUrl ?? ''}/webhooks/${file.tipSystem.kind}/${id}`;
    return { ...(await syncAndReport(context, id, file.settings.name)), webhook };
  },
  print: (added) =>
    [
      `Connected as workplace ${added.id}.`,
      describeSync(added),
      ...(added.webhook ? [`Webhooks go to ${added.webhook}`] : []),
    ].join('\n'),
  hasFailed: ({ error }) => error !== null,
});

const update = defineCommand({
  usage: 'workplace update <file>',
  summary: "Replace a workplace's settings with a JSON file's",
  input: { file: v.string() },
  async run(context, input) {
    const [workplace, file] = [await workplaceById(context, input.workplace), await readWorkplaceFile(input)];
    await updateWorkplace(context, workplace, file);
    return syncAndReport(context, workplace.id, file.settings.name);
  },
  print: (updated) => `Updated.\n${describeSync(updated)}`,
  hasFailed: ({ error }) => error !== null,
});

async function statusOf(context: CommandContext, { id, settings, tipSystemKind, paused, tipsThrough }: Workplace) {
  const sync = await context.db.selectFrom('syncs').selectAll().where('workplaceId', '=', id).executeTakeFirstOrThrow();
  const unlinked = await staffOf(context, id)
    .where('active', '=', true)
    .where('userId', 'is', null)
    .orderBy('displayName')
    .execute();
  return {
    id,
    name: settings.name,
    tipSystem: tipSystemKind,
    paused,
    lastSync: sync.syncedAt?.toISOString() ?? null,
    lastError: sync.error,
    tipsThrough,
    setAside: await problemsAt(context, id),
    withoutAccount: unlinked.map(({ employeeRef, displayName, email }) => ({ employeeRef, displayName, email })),
  };
}

const namesShown = 10;

function describeStatus(status: Awaited<ReturnType<typeof statusOf>>): string {
  const { setAside, withoutAccount } = status;
  const names = withoutAccount.slice(0, namesShown).map((person) => person.displayName);
  return [
    `${status.name} (${status.id}), ${status.tipSystem}${status.paused ? ', payouts paused' : ''}`,
    `  Last sync: ${status.lastSync ?? 'never'}`,
    status.lastError && `  Last error: ${status.lastError}`,
    status.tipsThrough && `  Tips through: ${status.tipsThrough}`,
    `  Set aside: ${setAside.count}`,
    ...setAside.first.map(({ key, problem }) => `    ${key}: ${problem}`),
    `  No account yet: ${withoutAccount.length}${names.length > 0 ? ` (${names.join(', ')}${withoutAccount.length > namesShown ? ', …' : ''})` : ''}`,
  ]
    .filter(Boolean)
    .join('\n');
}

const list = defineCommand({
  usage: 'workplace list',
  summary: "Each workplace's last sync, records set aside, and staff with no account",
  input: {},
  async run(context, { workplace }) {
    const workplaces = workplace ? [await workplaceById(context, workplace)] : await allWorkplaces(context);
    const items = [];
    for (const each of workplaces) items.push(await statusOf(context, each));
    return { items };
  },
  print: ({ items }) => items.map(describeStatus).join('\n\n') || 'No workplace is connected yet.',
});

const setPaused = (usage: string, summary: string, paused: boolean) =>
  defineCommand({
    usage,
    summary,
    input: {},
    async run(context, input) {
      const { id, settings } = await workplaceById(context, input.workplace);
      await context.db.updateTable('workplaces').set({ paused }).where('id', '=', id).execute();
      await announce(context, { workplaceId: id }, ['money']);
      return { id, name: settings.name, paused };
    },
    print: ({ name }) =>
      paused ? `${name}: no new payout can start. Those in flight will finish.` : `${name}: payouts are on.`,
  });

export const workplaceCommands = [
  add,
  list,
  update,
  setPaused('workplace pause', 'Stop new payouts', true),
  setPaused('workplace resume', 'Allow payouts again', false),
];
