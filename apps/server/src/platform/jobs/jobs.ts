import type { LocalDate, Locale } from '@tiptrack/core';

import type { Context } from '../context.ts';
import type { Db } from '../database/engine.ts';

type Nothing = Record<string, never>;

/** Every job and its data. Jobs are also how a lower floor reaches a higher one. A handler may run twice. */
export interface JobData {
  'send-mail': { sealed: string };
  'mail-code': { purpose: 'register' | 'reset'; email: string; displayName?: string; locale?: Locale };
  'send-push': { notificationId: string };
  'check-push-receipt': { receiptId: string; sessionId: string };
  sync: { workplaceId: string };
  'pull-shifts': { workplaceId: string };
  'send-cash-edit': { editId: string };
  'submit-payout': { payoutId: string };
  'check-payout': { payoutId: string };
  'report-payout': { payoutId: string };
  'report-statements': { workplaceId: string; periodStart: LocalDate };
  'sync-all': Nothing;
  'check-overdue-payouts': Nothing;
  'announce-news': Nothing;
  'mail-managers': Nothing;
  'remind-of-tax-reports': Nothing;
  'forget-expired': Nothing;
  'maintain-database': Nothing;
}
export type JobName = keyof JobData;
export type JobHandlers = { [Name in JobName]: (data: JobData[Name]) => Promise<unknown> };

export interface Queue {
  /** How many run at once in one worker. */
  concurrency?: number;
  /** Someone is waiting for it, so workers are woken instead of left to their poll. */
  urgent?: boolean;
  /** A job equal to one that is still waiting adds nothing, and is dropped. */
  collapses?: boolean;
  /** Tries after the first, from 5 seconds apart up to an hour. */
  retries?: number;
  cron?: string;
}

const forThreeDays = 80;

export const queues: Record<JobName, Queue> = {
  'send-mail': { concurrency: 8, urgent: true, retries: forThreeDays },
  'mail-code': { concurrency: 8, urgent: true, retries: 4 },
  'check-push-receipt': { concurrency: 8, retries: 4 },
  'send-push': { concurrency: 8, urgent: true, retries: 6 },
  sync: { concurrency: 32, urgent: true, collapses: true, retries: 4 },
  'pull-shifts': { concurrency: 64, urgent: true, collapses: true, retries: 4 },
  'send-cash-edit': { concurrency: 32, urgent: true, retries: forThreeDays },
  'submit-payout': { concurrency: 16, retries: 4 },
  'check-payout': { concurrency: 16, retries: 4 },
  'report-payout': { concurrency: 32, retries: forThreeDays },
  'report-statements': { concurrency: 8, urgent: true, retries: forThreeDays },
  'sync-all': { cron: '*/5 * * * *' },
  'check-overdue-payouts': { cron: '* * * * *' },
  'announce-news': { cron: '*/5 * * * *' },
  'mail-managers': { cron: '*/15 * * * *' },
  'remind-of-tax-reports': { cron: '7 * * * *' },
  'forget-expired': { cron: '17 * * * *' },
  'maintain-database': { cron: '*/10 * * * *' },
};

export const jobNames = Object.keys(queues) as JobName[];

export interface Jobs {
  add(db: Db, name: JobName, jobs: readonly object[], delayMs: number): Promise<void>;
  work(handlers: JobHandlers): Promise<void>;
  /** For every queue. */
  count(): Promise<{ name: string; waiting: number; failed: number }[]>;
  /** Lets running jobs finish. */
  stop(): Promise<void>;
}

/** Commits or rolls back with the context's transaction. */
export async function enqueue<Name extends JobName>(
  { jobs, db }: Pick<Context, 'jobs' | 'db'>,
  name: Name,
  data: readonly JobData[Name][],
  { delayMs = 0 } = {},
): Promise<void> {
  if (data.length > 0) await jobs.add(db, name, data, delayMs);
}
