import * as v from 'valibot';

import { createSevenShifts, SevenShiftsConfig } from './7shifts/index.ts';
import { createCsv, CsvConfig } from './csv/index.ts';
import { createFeed, FeedConfig } from './feed.ts';
import { createSquare, SquareConfig } from './square/index.ts';
import type { TipSystem, TipSystemContext } from './tip-system.ts';

/** The `tipSystem` of a workplace file. */
export const TipSystemConfig = v.variant('kind', [FeedConfig, SevenShiftsConfig, SquareConfig, CsvConfig]);
export type TipSystemConfig = v.InferOutput<typeof TipSystemConfig>;

export function createTipSystem(config: TipSystemConfig, context: TipSystemContext): TipSystem {
  switch (config.kind) {
    case 'feed':
      return createFeed(config, context);
    case '7shifts':
      return createSevenShifts(config, context);
    case 'csv':
      return createCsv(config);
    case 'square':
      return createSquare(config, context);
  }
}

/** Equal for two workplaces that would read the same shifts, and so pay them twice. */
export function sourceOf(config: TipSystemConfig, settings: TipSystemContext['settings']): string {
  if (config.kind === 'csv') return config.folder ?? settings.name;
  return config.kind === 'feed' ? `${config.url} ${config.token}` : `${config.url} ${config.locationId}`;
}
