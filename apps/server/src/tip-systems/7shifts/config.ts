import * as v from 'valibot';

import { vendorSettings } from '../time-clock/vendor.ts';

const NumericId = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

export const SevenShiftsConfig = v.strictObject({
  kind: v.literal('7shifts'),
  ...vendorSettings('https://api.7shifts.com'),
  locationId: NumericId,
  /** Needed only where the token's owner belongs to several companies. */
  companyId: v.optional(NumericId),
  /** Whether managers approve punches. It has no default: one wrong guess pays too soon, and the other never. */
  approvesPunches: v.boolean(),
});
export type SevenShiftsConfig = v.InferOutput<typeof SevenShiftsConfig>;
