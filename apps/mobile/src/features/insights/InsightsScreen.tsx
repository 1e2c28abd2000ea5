import type { Insights } from '@tiptrack/core';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { EmptyState } from '../../ui/EmptyState';
import { ChartColumnIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Calendar } from './Calendar';
import { Comparison, RateCharts } from './Charts';
import { useInsights } from './queries';
import { useInsightStrings } from './strings';

export function InsightsScreen() {
  const t = useInsightStrings();
  const query = useInsights();
  return (
    <Screen back title={t('title')} query={query} band={query.data && <PerHour insights={query.data} />}>
      <QueryState query={query}>
        {(insights) => (
          <>
            {insights.shifts === 0 && <EmptyState icon={ChartColumnIcon} title={t('empty')} message={t('emptyHelp')} />}
            {insights.provisionalShifts > 0 && <Notice tone="warn" message={t('provisional')} />}
            {insights.comparison && <Comparison comparison={insights.comparison} />}
            <RateCharts insights={insights} />
            <Calendar today={insights.end} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PerHour({
  insights: {
    overall: { hourly },
    start,
    end,
  },
}: {
  insights: Insights;
}) {
  const t = useInsightStrings();
  const format = useFormat();
  if (!hourly) return null;
  return (
    <Stack accessible>
      <Text variant="label">{t('perHour')}</Text>
      <Amount variant="hero" cents={hourly.amount} />
      <Text color="inkSoft">
        {t('hourlyBasis', {
          shifts: t('shifts', { count: hourly.shifts }),
          hours: hourly.hours,
          dates: format.range(start, end),
        })}
      </Text>
    </Stack>
  );
}
