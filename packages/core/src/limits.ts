/** Every stated limit on what a person or a tip system may send. */
export const limits = {
  minPayoutCents: 100,
  maxCashTipsCents: 1_000_000,
  maxAmountCents: 100_000_000,
  maxShiftHours: 48,
  maxLinesPerShift: 200,
  maxTipsPerShift: 2000,
  maxDaysAhead: 31,
  maxIdLength: 200,
  maxNameLength: 200,
  maxLabelLength: 40,
  maxNoteLength: 140,
  maxMessageLength: 2000,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  maxBankAccounts: 5,
} as const;
