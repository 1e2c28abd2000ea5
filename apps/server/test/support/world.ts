import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addDays, businessDayOf } from '@tiptrack/core';

import { commands } from '../../src/cli/commands/index.ts';
import { readConfig } from '../../src/platform/config.ts';
import { startServer } from '../../src/server.ts';
import { createClient } from './client.ts';
import { createDatabase } from './database.ts';
import { startFeed } from './feed.ts';
import { manualJobs } from './manual-jobs.ts';
import { readOutbox } from './outbox.ts';
import { signUp } from './people.ts';

export const [second, minute, hour, day] = [1000, 60_000, 3_600_000, 86_400_000];

/** Thursday, 2027-01-07, noon in Chicago. Its week runs from the 4th to the 10th, is cut off on the 13th and paid on the 15th. */
const thursdayNoon = '2027-01-07T18:00:00Z';

function createClock(start: string, ticks: boolean) {
  let offsetMs = ticks ? 0 : Date.parse(start);
  const elapsed = () => (ticks ? Date.now() : 0);
  return {
    now: () => new Date(offsetMs + elapsed()),
    set: (to) => void (offsetMs = new Date(to).getTime() - elapsed()),
  };
}

/** Today is the fourth day of a weekly period, and does not end during a test. */
function settingsAround(now: Date) {
  const timezone = 'America/Chicago';
  const dayAt = (dayStartsAt) => businessDayOf(now, { timezone, dayStartsAt });
  const dayStartsAt = dayAt('03:00') === dayAt('04:00') ? '04:00' : '02:00';
  const periodAnchorDate = addDays(dayAt(dayStartsAt), -3);
  const rest = {
    name: 'Harbor Grill',
    payPeriodType: 'weekly',
    paidOnShift: 'cash',
    managerEmail: 'office@example.com',
  };
  return { ...rest, timezone, dayStartsAt, periodAnchorDate };
}

/**
 * The real server on PostgreSQL, with one workplace on a scripted feed.
 *
 * By default time stands still at `now`, and jobs run only in `settle`, `advance` and `tick`.
 * With `live`, the clock is the real one and pg-boss runs the jobs. `settings: null` connects no workplace.
 * `before` may fill the database before the server opens it.
 */
export async function startWorld({
  now = thursdayNoon,
  live = false,
  embedded = false,
  settings = {},
  env = {},
  server: parts = {},
  before = (_environment) => Promise.resolve(),
} = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'tiptrack-'));
  const database = embedded ? undefined : await createDatabase();
  const clock = createClock(now, live);
  const jobs = manualJobs(clock);
  const environment = {
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    PAYOUT_PROCESSOR: 'local',
    DATABASE_URL: database?.url,
    DATABASE_CONNECTIONS: '6',
    TIPTRACK_DATA: dataDir,
    TIPTRACK_WEB_DIR: process.env.TIPTRACK_WEB_DIR,
    ...env,
  };
  const opened = [];
  await before(environment);

  /** Another process's worth of server on the same database. */
  async function startAnother({ worker = false, env: more = {} } = {}) {
    const options = { api: true, worker, clock, ...(!live && { startJobs: jobs.startJobs }), ...parts };
    const started = await startServer(readConfig({ ...environment, ...more }), options);
    opened.push(started);
    return { ...started, url: started.api.listeningOrigin };
  }

  const server = await startAnother({ worker: true });
  const settle = () => (live ? Promise.resolve() : jobs.runUntil(clock.now()));

  /** Runs a command in this process and gives its JSON, or with `json: false` its text. Standard error goes to `warnings`. */
  async function run(name, input = {}) {
    const command = commands.find(({ usage }) => `${usage} `.startsWith(`${name} `));
    const context = {
      ...server.services,
      warn: (line) => world.warnings.push(line),
      progress: (line) => world.progress.push(line),
    };
    const { text } = await command.execute(context, { json: true, cwd: dataDir, ...input });
    await settle();
    return input.json === false ? text : JSON.parse(text);
  }

  async function writeJson(content) {
    const file = path.join(dataDir, 'workplace.json');
    await writeFile(file, JSON.stringify(content));
    return file;
  }

  /** Connects a workplace, on a feed of its own unless `tipSystem` is given. */
  async function addWorkplace(overrides = {}) {
    const feed = await startFeed();
    opened.push(feed);
    const tipSystem = { kind: 'feed', url: feed.url, token: feed.token, webhookSecret: feed.webhookSecret };
    const file = { ...settingsAround(clock.now()), tipSystem, ...overrides };
    const { id } = await run('workplace add', { file: await writeJson(file) });
    let shiftCount = 0;

    /** The business day this many days from today. */
    const date = (days = 0) => addDays(businessDayOf(clock.now(), file), days);
    const sync = async () => (await run('sync', { workplace: id })).items[0];

    /** Ana's closed shift of yesterday with nothing in it, or the last record with this `shiftId`, with these changes. */
    function record(fields = {}) {
      const blank = {
        employeeRef: 'ana',
        date: date(-1),
        role: 'Server',
        hours: 6.5,
        cardTips: 0,
        cashTips: 0,
        lines: [],
      };
      const shiftId = fields.shiftId ?? `s${++shiftCount}`;
      return { shiftId, ...(feed.latest(shiftId) ?? blank), ...fields };
    }

    return {
      workplaceId: id,
      file,
      feed,
      date,
      record,
      sync,
      /** Puts these records in the feed and syncs. */
      shifts(...changes) {
        for (const fields of changes) feed.put(record(fields));
        return sync();
      },
      async webhook() {
        const { status } = await fetch(`${server.url}/webhooks/feed/${id}`, feed.signedWebhook());
        await settle();
        return status;
      },
      update: async (changes) =>
        run('workplace update', { workplace: id, file: await writeJson(Object.assign(file, changes)) }),
    };
  }

  const world = {
    url: server.url,
    services: server.services,
    db: server.services.db,
    environment,
    dataDir,
    clock,
    jobs,
    warnings: [],
    progress: [],
    nobody: createClient(() => server.url),
    run,
    settle,
    addWorkplace,
    startAnother,
    /** `signUp('ana')` makes ana@example.com's account, and gives a client that stays signed in as time passes. */
    signUp: (name, options?) => signUp(world, name, options),
    mails: async (to?) => (await readOutbox(dataDir)).filter((mail) => to === undefined || mail.to === to),

    /** Moves the clock by milliseconds or to an instant, running the jobs that fall due on the way. Scheduled jobs do not run. */
    async advance(by) {
      const until = new Date(typeof by === 'number' ? clock.now().getTime() + by : by);
      if (!live) await jobs.runUntil(until);
      clock.set(until);
    },
    /** Runs every scheduled job once: the sync, the poll, the news and the manager's mail. */
    async tick() {
      await jobs.runScheduled();
      await settle();
    },
    /** Stops the servers and feeds, and keeps the data. */
    async stop() {
      for (const part of opened.splice(0).toReversed()) await part.close();
    },
    async close() {
      await world.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  return Object.assign(world, settings && (await addWorkplace(settings)));
}
