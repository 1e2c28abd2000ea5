import * as v from 'valibot';

/** Every refusal the API can give, with its HTTP status. The app has words for each. */
export const problemStatuses = {
  invalid_request: 400,
  workplace_required: 400,
  invalid_code: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  invalid_signature: 401,
  wrong_password: 403,
  not_found: 404,
  not_linked: 404,
  key_reused: 409,
  edit_pending: 409,
  too_large: 413,
  period_finalized: 422,
  shift_voided: 422,
  cash_out_of_range: 422,
  below_minimum: 422,
  exceeds_available: 422,
  exceeds_daily_limit: 422,
  payouts_off: 422,
  payouts_paused: 422,
  employment_inactive: 422,
  relink_needed: 422,
  destination_on_hold: 422,
  destination_disabled: 422,
  sends_on_hold: 422,
  recipient_not_allowed: 422,
  employer_funds_short: 422,
  bank_account_refused: 422,
  too_many_accounts: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof problemStatuses;

/** An RFC 9457 problem document. `code` is open, so that an older app can read a newer server's. */
export const Problem = v.object({
  type: v.string(),
  title: v.string(),
  status: v.number(),
  code: v.string(),
  detail: v.string(),
});
export type Problem = v.InferOutput<typeof Problem>;
