import { Id } from '@tiptrack/core';
import * as v from 'valibot';

import { vendorSettings } from '../time-clock/vendor.ts';

export const SquareConfig = v.strictObject({
  kind: v.literal('square'),
  ...vendorSettings('https://connect.squareup.com'),
  locationId: Id,
  /** Square does not say how much of a refund was tip. Taking it from the tip first cannot overpay. */
  refundsComeFrom: v.optional(v.picklist(['tip', 'bill']), 'tip'),
});
export type SquareConfig = v.InferOutput<typeof SquareConfig>;
