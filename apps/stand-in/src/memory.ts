import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { ShiftRecordInput } from '@tiptrack/core/feed';

export interface Check {
  at: string;
  sales: number;
  tip: number;
}

/** All that does not follow from the date, so that the restaurant is the same after a restart. */
export interface Memory {
  /** When each day that the restaurant has run through was first seen, and the checks closed live since. */
  liveDays: Record<string, { openedAt: string; checks: Check[] }>;
  /** By shift id. */
  cashTips: Record<string, number>;
  cashEdits: Record<string, NonNullable<ShiftRecordInput['cashEdit']>>;
  /** The shift whose tip was keyed in late, and the one with a tip-out that does not add up. */
  slips?: { lateTip: string; wrongTipOut: string };
}

export function openMemory(file: string | undefined): { memory: Memory; save: () => void } {
  const memory =
    file && existsSync(file)
      ? (JSON.parse(readFileSync(file, 'utf8')) as Memory)
      : { liveDays: {}, cashTips: {}, cashEdits: {} };
  return {
    memory,
    save() {
      if (!file) return;
      writeFileSync(`${file}.draft`, JSON.stringify(memory));
      renameSync(`${file}.draft`, file);
    },
  };
}
