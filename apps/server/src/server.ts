import { setMaxListeners } from 'node:events';
import { mkdirSync } from 'node:fs';

import { requireSignIn } from './accounts/authentication.ts';
import { mailCode } from './accounts/codes.ts';
import { addAccountRoutes } from './accounts/routes.ts';
import { forgetExpired } from './accounts/upkeep.ts';
import { announceNews } from './money/news.ts';
import { checkOverduePayouts, checkPayout, onTransferNews, submitPayout } from './money/payouts/processing.ts';
import { addPayoutRoutes } from './money/payouts/routes.ts';
import { mailManagers } from './money/payroll/manager-reminders.ts';
import { addBalanceRoutes, addDestinationRoutes } from './money/routes.ts';
import { checkProcessor, type Services } from './money/services.ts';
import { forgetOldNews } from './notifications/notify.ts';
import { checkPushReceipt, sendPush } from './notifications/push.ts';
import { addNotificationRoutes } from './notifications/routes.ts';
import { type Clock, systemClock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import type { Context } from './platform/context.ts';
import { openEmbedded } from './platform/database/embedded.ts';
import type { Engine } from './platform/database/engine.ts';
import { checkSecret, migrate } from './platform/database/migrate.ts';
import { openPostgres } from './platform/database/postgres.ts';
import type { Api } from './platform/http/api.ts';
import { createApi } from './platform/http/create-api.ts';
import { startJobs } from './platform/jobs/boss.ts';
import type { JobHandlers, Jobs } from './platform/jobs/jobs.ts';
import { loadKeys } from './platform/keys.ts';
import { createLog, type Log } from './platform/log.ts';
import { deliverMail } from './platform/mail.ts';
import { chooseProcessor } from './processors/index.ts';
import { createLocalProcessor } from './processors/local.ts';
import type { PayoutProcessor } from './processors/processor.ts';
import { homeOf } from './profile/overview.ts';
import { addProfileRoutes } from './profile/routes.ts';
import { addMetricsRoute } from './reports/metrics.ts';
import { addInsightRoutes, addTaxRoutes } from './reports/routes.ts';
import { remindOfTaxReports } from './reports/tax/reminder.ts';
import { addShiftRoutes } from './shifts/routes.ts';
import { addWebhookRoutes } from './sync/routes.ts';
import { pullShiftsJob, syncAll, syncJob } from './sync/sync.ts';
import { reportPayout, reportStatements, sendCashEdit } from './sync/write-backs.ts';
import { linkAccounts } from './workplaces/linking.ts';
import { addWorkplaceRoutes } from './workplaces/routes.ts';
import { forEachWorkplace } from './workplaces/workplaces.ts';

export interface ServerOptions {
  /** Answer HTTP. */
  api: boolean;
  /** Run jobs. */
  worker: boolean;
  /** Parts that a test may replace. */
  clock?: Clock;
  log?: Log;
  startJobs?: typeof startJobs;
  processor?: PayoutProcessor;
}

export interface Server {
  services: Services;
  api: Api | undefined;
  /** Finishes the requests and jobs in hand. */
  close: () => Promise<void>;
}

async function buildApi(services: Services): Promise<Api> {
  const api = await createApi(services);
  requireSignIn(api, services);
  addAccountRoutes(api, services, {
    onVerified: (context, { email }) => linkAccounts(context, { email }),
    homeOf: (bearer, which) => homeOf(services, bearer, which),
  });
  await addNotificationRoutes(api, services);
  addProfileRoutes(api, services);
  addWorkplaceRoutes(api, services);
  addShiftRoutes(api, services);
  addBalanceRoutes(api, services);
  addDestinationRoutes(api, services);
  addPayoutRoutes(api, services);
  addInsightRoutes(api, services);
  addTaxRoutes(api, services);
  addWebhookRoutes(api, services);
  addMetricsRoute(api, services);
  return api;
}

function jobHandlers(services: Services, engine: Engine): JobHandlers {
  return {
    'send-mail': (job) => deliverMail(services, job),
    'mail-code': (job) => mailCode(services, job),
    'check-push-receipt': (job) => checkPushReceipt(services, job),
    'send-push': (job) => sendPush(services, job),
    sync: (job) => syncJob(services, job),
    'pull-shifts': (job) => pullShiftsJob(services, job),
    'send-cash-edit': (job) => sendCashEdit(services, job),
    'submit-payout': (job) => submitPayout(services, job),
    'check-payout': (job) => checkPayout(services, job),
    'report-payout': (job) => reportPayout(services, job),
    'report-statements': (job) => reportStatements(services, job),
    'sync-all': () => syncAll(services),
    'check-overdue-payouts': () => checkOverduePayouts(services),
    'announce-news': () => forEachWorkplace(services, ({ id }) => announceNews(services, id)),
    'mail-managers': () => mailManagers(services),
    'remind-of-tax-reports': () => remindOfTaxReports(services),
    'forget-expired': () => Promise.all([forgetExpired(services), forgetOldNews(services)]),
    'maintain-database': () => engine.maintain(),
  };
}

function withProcessors(context: Context, replacement: PayoutProcessor | undefined): Services {
  const ledger = createLocalProcessor(context, {
    declinesEverything: context.config.processor === 'local' && context.config.localProcessorDeclines,
    callBack: (key, delayMs) => onTransferNews(context, key, delayMs),
  });
  return { ...context, ledger, processor: replacement ?? chooseProcessor(context.config, ledger) };
}

/** Wires everything together, for the commands and the tests alike. */
export async function startServer(config: Config, options: ServerOptions): Promise<Server> {
  const { clock = systemClock, log = createLog(config) } = options;
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const keys = loadKeys(config);
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const engine = config.databaseUrl
    ? openPostgres(config.databaseUrl, config.databaseConnections, log)
    : await openEmbedded(config.dataDir);
  let jobs: Jobs | undefined;
  let api: Api | undefined;
  async function close(): Promise<void> {
    stopping.abort();
    await api?.close();
    await jobs?.stop();
    await engine.close();
  }

  try {
    const { db, listen } = engine;
    await migrate(db);
    await checkSecret(db, keys);
    jobs = await (options.startJobs ?? startJobs)(engine, log, options);
    const services = withProcessors(
      { config, clock, log, keys, db, jobs, listen, stopping: stopping.signal },
      options.processor,
    );
    await checkProcessor(services);

    if (options.api) {
      api = await buildApi(services);
      await api.listen({ port: config.port, host: config.host });
    }
    if (options.worker) await jobs.work(jobHandlers(services, engine));
    return { services, api, close };
  } catch (error) {
    await close();
    throw error;
  }
}
