import type { LocalDate } from '@tiptrack/core';

import { useFormat } from '../../platform/format';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarDaysIcon, ClockIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { usePeriodStrings } from './strings';

export function EmptyPeriod() {
  const t = usePeriodStrings();
  return <EmptyState icon={CalendarDaysIcon} title={t('empty')} message={t('emptyHelp')} />;
}

/** For a workplace whose figures come from files and are not live. */
export function TipsThrough({ day }: { day: LocalDate }) {
  const t = usePeriodStrings();
  const format = useFormat();
  return <Notice icon={ClockIcon} title={t('tipsThrough', { day: format.day(day) })} message={t('tipsThroughHelp')} />;
}
