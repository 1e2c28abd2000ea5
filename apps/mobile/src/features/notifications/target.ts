import { Notification } from '@tiptrack/core';
import * as v from 'valibot';

/** What a notification in the tray carries. */
export const Target = v.pick(Notification, ['id', 'kind', 'workplaceId', 'payoutId', 'shiftId']);
export type Target = v.InferOutput<typeof Target>;

/** The screen that a notification is about. */
export function pathOf({ kind, payoutId, shiftId }: Target) {
  if (payoutId) return `/payout/${encodeURIComponent(payoutId)}`;
  if (shiftId) return `/shift/${encodeURIComponent(shiftId)}`;
  if (kind === 'taxReportDue') return '/tax';
  return kind === 'tipsAvailable' ? '/money' : '/shifts';
}
