import { createHash, timingSafeEqual } from 'node:crypto';

import { limits } from '@tiptrack/core';
import * as v from 'valibot';

import { BaseUrl, Secret } from '../http.ts';
import { TipSystemError } from '../tip-system.ts';

const wholeNumber = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** The settings that every vendor's `tipSystem` has. */
export const vendorSettings = (defaultUrl: string) => ({
  token: Secret,
  /** Without one, webhooks are refused and figures arrive by polling alone. */
  webhookSecret: v.optional(v.pipe(Secret, v.minLength(16))),
  /** How many days before `startsOn` to show as history. */
  historyDays: v.optional(wholeNumber(0, 366), 30),
  url: v.optional(BaseUrl, defaultUrl),
  timeoutMs: v.optional(wholeNumber(100, 300_000)),
});

export const Timestamp = v.pipe(v.string(), v.toDate());

const maxPages = 5000;

/** Follows a vendor's cursor. An item that moves between pages while they are read is returned once. */
export async function allPages<Item extends { id: string | number }>(
  name: string,
  pageAt: (cursor: string | undefined) => Promise<{ items: Item[]; next: string | null | undefined }>,
): Promise<Item[]> {
  const found = new Map<Item['id'], Item>();
  const cursors = new Set<string>();
  let cursor: string | undefined;
  while (cursors.size < maxPages) {
    const { items, next } = await pageAt(cursor);
    for (const item of items) found.set(item.id, item);
    if (!next) return [...found.values()];
    if (cursors.has(next)) break;
    cursors.add(next);
    cursor = next;
  }
  throw new TipSystemError(`${name} sent pages without end`);
}

export function unknownLocation(name: string, locations: { id: string | number; name: string }[]): TipSystemError {
  const choices = locations.map((location) => `${location.id} (${location.name})`).join(', ') || 'none';
  return new TipSystemError(`${name} has no location with this locationId. The token reaches: ${choices}`);
}

/** One role must stand for all that a person holds. A manager's comes first, since it bars them from others' tips. */
export function mainRole(roles: string[], managerRoles: string[]): string {
  const isManagers = (role: string) => managerRoles.some((each) => each.toLowerCase() === role.trim().toLowerCase());
  return roles.find(isManagers) ?? roles[0] ?? '';
}

export const rejection = (reason: string) => ({
  status: 'rejected' as const,
  reason: reason.slice(0, limits.maxNameLength).toWellFormed(),
});

const digest = (text: string) => createHash('sha256').update(text).digest();

export const matchesSecret = (given: unknown, expected: string) =>
  typeof given === 'string' && timingSafeEqual(digest(given), digest(expected));
