import * as v from 'valibot';

import { Email, Instant, Locale, requiredText } from '../fields.ts';
import { limits } from '../limits.ts';

/** A password being checked. */
export const Password = v.pipe(v.string(), v.nonEmpty(), v.maxLength(limits.maxPasswordLength));
/** A password being set. */
export const NewPassword = v.pipe(Password, v.minLength(limits.minPasswordLength));
export const EmailCode = v.pipe(v.string(), v.trim(), v.regex(/^\d{6}$/, 'Invalid code: expected six digits'));
export const DisplayName = requiredText(80);

export const RegisterRequest = v.object({ email: Email, displayName: DisplayName, locale: v.optional(Locale) });
/** For both `/auth/verify` and `/auth/reset/confirm`. */
export const CodeRequest = v.object({ email: Email, code: EmailCode, password: NewPassword });
export const LoginRequest = v.object({ email: Email, password: Password });
export const ResetRequest = v.object({ email: Email });
/** The token is absent with `?session=cookie`. */
export const RefreshRequest = v.nullish(
  v.object({
    refreshToken: v.optional(v.pipe(v.string(), v.maxLength(500))),
    /** Asks for Home in the same answer, so that a launch takes one round trip. */
    home: v.optional(v.object({ workplace: v.optional(v.string()) })),
  }),
  {},
);
/** For `/auth/confirm` and `/me/delete`. */
export const PasswordRequest = v.object({ password: Password });
export const ChangePasswordRequest = v.object({ password: Password, newPassword: NewPassword });
export const HelpRequest = v.object({ message: requiredText(limits.maxMessageLength) });

export const Tokens = v.object({ accessToken: v.string(), refreshToken: v.optional(v.string()) });
export type Tokens = v.InferOutput<typeof Tokens>;

/** A workplace as one of its employees sees it. */
export const Workplace = v.object({
  id: v.string(),
  name: v.string(),
  timezone: v.string(),
  dayStartsAt: v.string(),
  payPeriodType: v.picklist(['weekly', 'biweekly', 'semimonthly']),
  role: v.string(),
  active: v.boolean(),
});
export type Workplace = v.InferOutput<typeof Workplace>;

export const User = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  locale: Locale,
  biometricEnabled: v.boolean(),
  notificationsEnabled: v.boolean(),
  /** Whether to be reminded of the monthly tip report. */
  taxReminderEnabled: v.boolean(),
  /** The address printed on tax records. */
  address: v.nullable(v.string()),
  /** This sign-in's Expo push token. */
  pushToken: v.nullable(v.string()),
  /** Whether the server sends remote push, so that the app should register for it. */
  remotePush: v.boolean(),
  workplaceIds: v.array(v.string()),
  workplaces: v.array(Workplace),
});
export type User = v.InferOutput<typeof User>;

export const UserPatch = v.partial(
  v.object({
    displayName: DisplayName,
    locale: Locale,
    biometricEnabled: v.boolean(),
    notificationsEnabled: v.boolean(),
    taxReminderEnabled: v.boolean(),
    address: v.nullable(requiredText(limits.maxNameLength)),
    pushToken: v.nullable(requiredText(limits.maxIdLength)),
  }),
);
export type UserPatch = v.InferOutput<typeof UserPatch>;

export const notificationKinds = [
  'payoutProcessing',
  'payoutPaid',
  'payoutFailed',
  'payoutReversed',
  'teammateSent',
  'teammateReceived',
  'shiftChanged',
  'cashEditApplied',
  'cashEditRejected',
  'shiftFinalized',
  'tipsAvailable',
  'taxReportDue',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** `title` and `body` are in the user's language and hold no amount, since a lock screen may show them. */
export const Notification = v.object({
  id: v.string(),
  kind: v.picklist(notificationKinds),
  workplaceId: v.string(),
  payoutId: v.nullable(v.string()),
  shiftId: v.nullable(v.string()),
  periodId: v.nullable(v.string()),
  title: v.string(),
  body: v.string(),
  createdAt: Instant,
});
export type Notification = v.InferOutput<typeof Notification>;

export const ReadNotificationsRequest = v.object({
  ids: v.pipe(v.array(v.pipe(v.string(), v.uuid())), v.maxLength(200)),
});

export const topics = ['shifts', 'money', 'rules', 'notifications', 'profile'] as const;
export type Topic = (typeof topics)[number];

/** The data of an event on `GET /events`: what to refetch, and nothing else. */
export const LiveEvent = v.object({ topics: v.array(v.picklist(topics)) });
export type LiveEvent = v.InferOutput<typeof LiveEvent>;
