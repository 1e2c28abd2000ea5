import type { Context } from '../platform/context.ts';
import { createTipSystem, type TipSystemConfig } from '../tip-systems/index.ts';
import type { TipSystem } from '../tip-systems/tip-system.ts';
import type { Settings, Workplace } from '../workplaces/workplaces.ts';

export const tipSystemConfigOf = ({ keys }: Context, workplace: Workplace) =>
  keys.unseal(workplace.tipSystemSealed) as TipSystemConfig;

export function openTipSystem({ clock, stopping }: Context, config: TipSystemConfig, settings: Settings): TipSystem {
  return createTipSystem(config, { settings, now: () => clock.now(), signal: stopping });
}

export function tipSystemOf(context: Context, workplace: Workplace): TipSystem {
  return openTipSystem(context, tipSystemConfigOf(context, workplace), workplace.settings);
}
