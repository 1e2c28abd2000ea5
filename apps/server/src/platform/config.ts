import { existsSync } from 'node:fs';
import path from 'node:path';

import { Email } from '@tiptrack/core';
import * as v from 'valibot';

import { parseForOperator } from './errors.ts';

const wholeNumber = (min: number, max: number) =>
  v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(min), v.maxValue(max));
const urlOf = (...schemes: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (url) => schemes.some((scheme) => url.startsWith(`${scheme}://`)),
      `Expected an address that starts with ${schemes[0]}://`,
    ),
  );
const Switch = v.optional(v.pipe(v.string(), v.parseBoolean()), 'false');

const Variables = v.object({
  PORT: v.optional(wholeNumber(0, 65_535), '4400'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATABASE_URL: v.optional(urlOf('postgresql', 'postgres')),
  DATABASE_CONNECTIONS: v.optional(wholeNumber(2, 500), '16'),
  TIPTRACK_DATA: v.optional(v.string(), '.tiptrack'),
  TIPTRACK_SECRET: v.optional(v.pipe(v.string(), v.minLength(32))),
  TIPTRACK_WEB_DIR: v.optional(v.string()),
  SMTP_URL: v.optional(urlOf('smtp', 'smtps')),
  MAIL_FROM: v.optional(v.string()),
  SUPPORT_EMAIL: v.optional(Email),
  PAYOUT_PROCESSOR: v.optional(v.picklist(['local', 'increase'])),
  LOCAL_PROCESSOR_DECLINES: Switch,
  PUBLIC_URL: v.optional(
    v.pipe(
      urlOf('https', 'http'),
      v.url(),
      v.transform((url) => url.replace(/\/+$/, '')),
    ),
  ),
  TRUST_PROXY: v.optional(v.string()),
  EXPO_PUSH: Switch,
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  METRICS_TOKEN: v.optional(v.pipe(v.string(), v.minLength(16))),
  LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
});

export type Environment = Record<string, string | undefined>;
export type Config = ReturnType<typeof readConfig>;

/** Beside the bundle when installed, and in `dist` in a checkout. */
function builtWebDir(): string {
  const installed = path.join(import.meta.dirname, 'web');
  return existsSync(installed) ? installed : path.join(import.meta.dirname, '../../../../dist/web');
}

export function readConfig(environment: Environment) {
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const set = parseForOperator(Variables, env, 'Environment');
  return {
    port: set.PORT,
    host: set.HOST,
    databaseUrl: set.DATABASE_URL,
    databaseConnections: set.DATABASE_CONNECTIONS,
    dataDir: path.resolve(set.TIPTRACK_DATA),
    secret: set.TIPTRACK_SECRET,
    webDir: path.resolve(set.TIPTRACK_WEB_DIR ?? builtWebDir()),
    smtpUrl: set.SMTP_URL,
    mailFrom: set.MAIL_FROM ?? `Tiptrack <tiptrack@${set.PUBLIC_URL ? new URL(set.PUBLIC_URL).hostname : 'localhost'}>`,
    supportEmail: set.SUPPORT_EMAIL,
    processor: set.PAYOUT_PROCESSOR,
    localProcessorDeclines: set.LOCAL_PROCESSOR_DECLINES,
    publicUrl: set.PUBLIC_URL,
    trustProxy: set.TRUST_PROXY,
    expoPush: set.EXPO_PUSH,
    expoAccessToken: set.EXPO_ACCESS_TOKEN,
    metricsToken: set.METRICS_TOKEN,
    logLevel: set.LOG_LEVEL,
    /** For the variables that belong to one processor. */
    env,
  };
}
