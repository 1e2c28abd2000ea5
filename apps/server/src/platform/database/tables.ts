import type {
  CashEdit,
  Cents,
  FailureReason,
  Line,
  LineChange,
  LineKind,
  LocalDate,
  Locale,
  NotificationKind,
  PaidOnShift,
  PayoutStatus,
  ProvisionalReason,
  ShiftChange,
  SingleTip,
  StatementFigures,
} from '@tiptrack/core';
import type { FeedRule } from '@tiptrack/core/feed';
import type { WorkplaceSettings } from '@tiptrack/core/settings';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

/** Read as a value, written as JSON text. */
type Json<Value> = ColumnType<Value, string, string>;

/** Temporary, during an import. */
interface StagedShifts {
  line: number;
  shiftId: string;
  givenId: string;
  employeeRef: string;
  date: LocalDate;
  provisional: boolean;
  record: string;
}

/** The schema as the code sees it. Columns are snake_case in SQL. */
export interface Tables {
  stagedShifts: StagedShifts;
  installation: { secretFingerprint: string; processor: string | null };
  users: Users;
  sessions: Sessions;
  emailCodes: EmailCodes;
  throttles: { key: string; count: number; resetsAt: Date };
  workplaces: Workplaces;
  syncs: Syncs;
  periods: Periods;
  rules: { workplaceId: string; id: string; rule: Json<FeedRule> };
  employments: Employments;
  shifts: Shifts;
  shiftChanges: ShiftChanges;
  cashEdits: CashEdits;
  questions: Questions;
  setAside: SetAside;
  importedFiles: { workplaceId: string; name: string; digest: string; at: Date };
  destinations: Destinations;
  payouts: Payouts;
  statements: Statements;
  corrections: Corrections;
  entries: Entries;
  localTransfers: { key: string; token: string; amount: Cents; at: Date };
  notifications: Notifications;
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** A user exists only once the e-mail address is verified. */
interface Users {
  id: Generated<string>;
  email: string;
  displayName: string;
  passwordHash: string;
  passwordResetAt: Date | null;
  locale: Generated<Locale>;
  address: string | null;
  biometricEnabled: Generated<boolean>;
  notificationsEnabled: Generated<boolean>;
  taxReminderEnabled: Generated<boolean>;
  taxRemindedMonth: LocalDate | null;
  widgetOrder: ColumnType<string[], string | undefined, string>;
  createdAt: Date;
}

/** One sign-in. Ending it deletes the row. */
interface Sessions {
  id: Generated<string>;
  userId: string;
  /** Of the newest refresh token that has been used. */
  generation: Generated<number>;
  pushToken: string | null;
  createdAt: Date;
  expiresAt: Date;
}

interface EmailCodes {
  email: string;
  purpose: 'register' | 'reset';
  codeHash: string;
  displayName: string | null;
  locale: Locale | null;
  expiresAt: Date;
}

interface Workplaces {
  id: Generated<string>;
  settings: Json<WorkplaceSettings & { startsOn: LocalDate }>;
  tipSystemKind: string;
  tipSystemSealed: string;
  /** Of where its shifts come from, so that no two workplaces pay the same ones. */
  sourceDigest: string;
  live: boolean;
  cashEditsGoTo: CashEdit['sentTo'];
  paused: Generated<boolean>;
  /** The stored periods cover these days without a gap. */
  periodsFrom: LocalDate;
  periodsThrough: LocalDate;
  /** The last day that an import has covered. */
  tipsThrough: LocalDate | null;
  managerMailedOn: LocalDate;
  createdAt: Date;
}

interface Syncs {
  workplaceId: string;
  cursor: string | null;
  leaseId: string | null;
  leasedUntil: Date | null;
  /** A webhook came while the lease was held. */
  pullWanted: Generated<boolean>;
  /** When the last complete sync began. */
  syncedAt: Date | null;
  error: string | null;
}

interface Periods {
  workplaceId: string;
  start: LocalDate;
  end: LocalDate;
  payday: LocalDate;
  cutoffAt: Date;
  history: boolean;
  /** The workplace's setting for this period, so that a later change rewrites no earlier payday. */
  paidOnShift: PaidOnShift;
  settledAt: Date | null;
  announced: Generated<boolean>;
  managerWarned: Generated<boolean>;
}

interface Employments {
  id: Generated<string>;
  workplaceId: string;
  employeeRef: string;
  /** As the tip system has it now. Empty if it has none. */
  email: string;
  displayName: string;
  role: string;
  listedActive: boolean;
  /** By the operator, whatever the tip system says. */
  deactivated: Generated<boolean>;
  active: GeneratedAlways<boolean>;
  manager: boolean;
  payrollId: string | null;
  userId: string | null;
  /** The only address that this employment will link to from now on. */
  linkedEmail: string | null;
  relinkNeeded: Generated<boolean>;
  relinkedAt: Date | null;
  /** A leaver's final statement has covered the periods that start on or before this day. */
  settledThrough: LocalDate | null;
  /** The sum of this employment's entries, kept by a trigger. */
  drawn: GeneratedAlways<Cents>;
}

interface Shifts {
  id: string;
  workplaceId: string;
  employmentId: string;
  externalId: string;
  periodStart: LocalDate;
  date: LocalDate;
  role: string;
  hours: number;
  state: 'open' | 'closed' | 'voided';
  reopened: boolean;
  provisional: ProvisionalReason | null;
  cashLocked: boolean;
  version: number | null;
  cardTips: Cents;
  cashTips: Cents;
  paidFromDrawer: Cents | null;
  sales: Cents | null;
  net: Cents;
  serviceCharge: Cents;
  /** These two are zero unless the shift is closed and its figures are final. */
  owed: Cents;
  advanceable: Cents;
  /** Receipts already taken out of `advanceable`, because they rose after someone typed cash. */
  withheld: Cents;
  /** "Tips available" has been sent, or never will be. */
  announced: boolean;
  updatedAt: Date;
  /** Without card and cash. */
  lines: Json<Line[]>;
  tips: Json<SingleTip[]>;
}

interface ShiftChanges extends Omit<ShiftChange, 'id' | 'at' | 'lines'> {
  id: GeneratedAlways<number>;
  shiftId: string;
  at: Date;
  lines: Json<LineChange[]>;
}

interface CashEdits extends Omit<CashEdit, 'id' | 'createdAt' | 'resolvedAt'> {
  id: Generated<string>;
  serial: GeneratedAlways<number>;
  workplaceId: string;
  createdAt: Date;
  resolvedAt: Date | null;
}

interface Questions {
  id: Generated<string>;
  serial: GeneratedAlways<number>;
  shiftId: string;
  kind: LineKind;
  ruleId: string | null;
  amount: Cents;
  message: string;
  createdAt: Date;
}

interface SetAside {
  workplaceId: string;
  /** `shift s_1`, `employee e_1` or `rule r_1`. */
  key: string;
  problem: string;
  /** A sound record that waits for its employee. */
  awaitedEmployeeRef: string | null;
  record: string;
  at: Date;
}

interface Destinations {
  id: Generated<string>;
  serial: GeneratedAlways<number>;
  employmentId: string;
  type: 'card' | 'bank';
  processor: string;
  token: string;
  label: string;
  last4: string;
  instant: boolean;
  heldUntil: Date | null;
  disabled: Generated<boolean>;
  removed: Generated<boolean>;
  createdAt: Date;
}

interface Payouts {
  id: string;
  serial: GeneratedAlways<number>;
  employmentId: string;
  idempotencyKey: string;
  type: 'early' | 'peer';
  amount: Cents;
  destinationId: string | null;
  recipientId: string | null;
  note: string | null;
  status: PayoutStatus;
  failureReason: FailureReason | null;
  test: boolean;
  businessDate: LocalDate;
  /** The oldest period that was still open when it was made, which puts it on one side of every cut-off. */
  periodStart: LocalDate;
  arrivesOn: LocalDate | null;
  /** When to ask the processor again. Null once there is nothing more to learn. */
  checkAt: Date | null;
  createdAt: Date;
  processingAt: Date | null;
  paidAt: Date | null;
  failedAt: Date | null;
  reversedAt: Date | null;
}

interface Statements extends StatementFigures {
  id: string;
  workplaceId: string;
  employmentId: string;
  periodStart: LocalDate;
  final: boolean;
  test: boolean;
  createdAt: Date;
}

/** A change in what a settled shift owes. It is late until a statement takes it in. */
interface Corrections {
  id: GeneratedAlways<number>;
  employmentId: string;
  shiftId: string;
  amount: Cents;
  statementId: string | null;
  at: Date;
}

/** The ledger: each row is a change in `drawn`. */
interface Entries {
  id: GeneratedAlways<number>;
  employmentId: string;
  cause: 'early' | 'sent' | 'earlyUndone' | 'sentUndone' | 'received' | 'recovered' | 'writtenOff';
  amount: Cents;
  /** That of its payout or statement. */
  periodStart: LocalDate;
  payoutId: string | null;
  statementId: string | null;
  note: string | null;
  at: Date;
}

interface Notifications {
  id: Generated<string>;
  serial: GeneratedAlways<number>;
  userId: string;
  workplaceId: string;
  kind: NotificationKind;
  payoutId: string | null;
  shiftId: string | null;
  periodStart: LocalDate | null;
  /** The day its text speaks of: a shift's date, a payday or a due date. */
  date: LocalDate | null;
  teammateName: string | null;
  createdAt: Date;
}
