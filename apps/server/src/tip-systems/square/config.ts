import { Id } from '@tiptrack/core';
import * as v from 'valibot';

import { vendorSettings } from '../time-clock/vendor.ts';

export const SquareConfig = v.strictObject({
  kind: v.literal('square'),
  ...vendorSettings('https://connect.squareup.com'),
  locationId: Id,
  /** For refunds of a plain amount, of which Square does not say how much was tip. The default cannot overpay. */
  refundsComeFrom: v.optional(v.picklist(['tip', 'bill']), 'tip'),
});
export type SquareConfig = v.InferOutput<typeof SquareConfig>;
