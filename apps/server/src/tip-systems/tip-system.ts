import type { IncomingHttpHeaders } from 'node:http';

import type { Cents, DateRange, LocalDate, PaidOnShift } from '@tiptrack/core';
import type { WorkplaceSettings } from '@tiptrack/core/settings';

/**
 * An employer's tip system, in the open feed's terms. Adapters only translate: they keep no state but the cursor,
 * and what they return is checked by the caller, so that one bad record cannot stop the rest.
 */
export interface TipSystem {
  /** Whether figures arrive by themselves. If not, the app says how far they reach, and only the operator settles. */
  readonly live: boolean;
  /** Absent where the system takes no cash edits. */
  readonly cashEdits?: {
    /** Whether the system may refuse an edit on its merits, or simply stores what it is told. */
    readonly reviewed: boolean;
    /** Harmless to repeat. After `accepted`, the new figures come with a later pull. */
    send(edit: CashEditOrder): Promise<{ status: 'accepted' } | { status: 'rejected'; reason: string }>;
  };

  /** Checks, on connection, whatever a first pull would not reveal. */
  check?(): Promise<void>;
  /** The whole staff, as `FeedEmployee`s. Null where the system keeps no list. */
  employees(): Promise<unknown[] | null>;
  /** Every rule, as `FeedRule`s. */
  rules(): Promise<unknown[]>;
  /** What changed since the cursor, or everything without one. */
  shifts(cursor: string | null, stored: Stored): AsyncIterable<ShiftPage>;
  finalizedThrough(): Promise<LocalDate | null>;

  putPayout?(id: string, payout: object): Promise<void>;
  putStatement?(periodStart: LocalDate, payroll: object): Promise<void>;
  /** A genuine webhook is only ever a prompt to pull. */
  isGenuine(webhook: Webhook): boolean;
}

export interface ShiftPage {
  /** `ShiftRecord`s. */
  records: unknown[];
  /** Stored with the page's shifts, and given back at the next pull. */
  cursor: string | null;
  /** The page holds every shift of these dates, so a stored one that it lacks was deleted, and is voided. */
  covers?: DateRange;
  /** With `covers`: they replace those that earlier pages told of these dates. */
  problems?: DayProblem[];
}

/** Money that reaches no shift, or why a shift is held back, in words for the operator. */
export interface DayProblem {
  date: LocalDate;
  problem: string;
}

/** What earlier pulls left, for a tip system that does not tell what it deleted or moved. Voided shifts are omitted. */
export interface Stored {
  datesOf(shiftIds: string[]): Promise<LocalDate[]>;
  on(days: DateRange): Promise<StoredDays>;
}

export interface StoredDays {
  /** A confirmed shift keeps its figures until a record brings confirmed ones. */
  shifts: { shiftId: string; employeeRef: string; date: LocalDate; confirmed: boolean }[];
  /** Past periods keep the terms that they were worked under. */
  paidOnShift(date: LocalDate): PaidOnShift;
}

export interface CashEditOrder {
  shiftId: string;
  editId: string;
  cashTips: Cents;
}

export interface Webhook {
  /** The public address it was posted to. */
  url: string;
  headers: IncomingHttpHeaders;
  rawBody: string;
}

export interface TipSystemContext {
  /** `startsOn` is always set here. */
  settings: WorkplaceSettings & { startsOn: LocalDate };
  now(): Date;
  signal?: AbortSignal;
}

/** Its message names the cause for the operator, and holds no secret. */
export class TipSystemError extends Error {}

/** What a day's problems are set aside under. */
export const dayProblemKey = (date: LocalDate) => `tips of ${date}`;
