import type { IncomingHttpHeaders } from 'node:http';

import type { BankAccountRequest, Cents, FailureReason, LocalDate, TransferState } from '@tiptrack/core';

/** Moves money. A method that throws has an unknown outcome; a refusal is a returned value. */
export interface PayoutProcessor {
  readonly name: 'local' | 'increase';
  /** Whether its money is pretend. */
  readonly test: boolean;

  /** Absent where the processor issues no company cards. */
  issueCard?(employmentId: string): Promise<{ token: string; last4: string }>;
  /** Trades an account's numbers for a token. Null when the bank is unknown or takes no transfers. */
  addBankAccount(account: BankAccount): Promise<{ token: string; instant: boolean } | null>;

  /** Makes at most one transfer per key, however often it is called. */
  createPayout(key: string, destination: PayoutDestination, amount: Cents): Promise<Transfer>;
  /** Null when no transfer with that key was ever made. */
  getStatus(key: string): Promise<Transfer | null>;
  /** The key of the transfer that a status callback is about: null for other news, `forged` for a bad signature. */
  readCallback?(callback: {
    headers: IncomingHttpHeaders;
    rawBody: string;
  }): Promise<{ key: string } | null | 'forged'>;

  /** Absent where payouts need no funding account. */
  fundingBalance?(fundingAccountId: string): Promise<Cents>;
}

export interface BankAccount extends Pick<BankAccountRequest, 'routingNumber' | 'accountNumber' | 'accountType'> {
  holderName: string;
}

export interface PayoutDestination {
  token: string;
  /** The bank takes real-time transfers. */
  instant: boolean;
  holderName: string;
  employerName: string;
  fundingAccountId: string | null;
}

export interface Transfer {
  state: TransferState;
  /** With `failed` and `returned`. */
  reason?: FailureReason;
  /** The processor's own estimate, where it has one. */
  arrivesOn?: LocalDate;
}
