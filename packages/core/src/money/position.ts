import type { LocalDate } from '../calendar/dates.ts';
import { type Cents, sumOf } from './cents.ts';

/** Everything about one employment's money that no statement has settled yet. */
export interface Position {
  /** The unsettled periods, oldest first. Finalized ones come before the rest. */
  periods: readonly { start: LocalDate; finalized: boolean }[];
  /** The closed shifts of those periods. */
  shifts: readonly PositionShift[];
  /** The payouts and receipts made while one of those periods was the oldest still open. */
  draws: readonly Draw[];
  /** The ledger's running total: those draws, and whatever earlier statements carried over. */
  drawn: Cents;
  /** Corrections to settled periods that are on no statement yet. */
  late: Cents;
}

export interface PositionShift {
  periodStart: LocalDate;
  date: LocalDate;
  net: Cents;
  serviceCharge: Cents;
  owed: Cents;
  advanceable: Cents;
}

/** Signed as the ledger is: a receipt is negative. */
export interface Draw {
  periodStart: LocalDate;
  kind: 'early' | 'sent' | 'received';
  amount: Cents;
}

export function totalsOfDraws(draws: readonly Draw[]) {
  return {
    paidEarly: sumOf(draws, (draw) => (draw.kind === 'early' ? draw.amount : 0)),
    teammateOut: sumOf(draws, (draw) => (draw.kind === 'sent' ? draw.amount : 0)),
    teammateIn: sumOf(draws, (draw) => (draw.kind === 'received' ? -draw.amount : 0)),
  };
}
