import { cents, formatMoney, type Insights, type PeriodComparison, type Rates } from '@tiptrack/core';

import { useFormat } from '../../platform/format';
import { BarChart } from '../../ui/BarChart';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { dayOnWeekday, wholeDollars } from './labels';
import { useInsightStrings } from './strings';

interface Measure {
  value: number;
  figure: string;
  exact?: string;
  shifts: number;
}

const hourlyOf = ({ hourly }: Rates): Measure | null =>
  hourly && {
    value: hourly.amount,
    figure: wholeDollars(hourly.amount),
    exact: formatMoney(hourly.amount),
    shifts: hourly.shifts,
  };

const percentOf = ({ ofSales }: Rates): Measure | null =>
  ofSales && { value: ofSales.percent, figure: `${ofSales.percent}%`, shifts: ofSales.shifts };

/** Each bar says below it how many shifts it rests on. */
function Measures({ named, narrow }: { named: [string, Measure | null][]; narrow?: boolean }) {
  const t = useInsightStrings();
  const bars = named.map(([name, measure]) => {
    const { value = 0, figure = '', exact = figure, shifts: count = 0 } = measure ?? {};
    return {
      key: name,
      value,
      figure: narrow ? figure : exact,
      label: `${name}\n${narrow ? `(${count})` : t('shifts', { count })}`,
      description: `${name}: ${measure ? `${exact}, ${t('shifts', { count })}` : t('none')}`,
    };
  });
  return <BarChart height={96} bars={bars} />;
}

export function RateCharts({ insights: { overall, weekdays, roles } }: { insights: Insights }) {
  const t = useInsightStrings();
  const format = useFormat();
  const byWeekday = (measureOf: typeof hourlyOf) => (
    <>
      <Measures narrow named={weekdays.map((rates, day) => [format.weekday(dayOnWeekday(day)), measureOf(rates)])} />
      <Text variant="small">{t('countsBelow')}</Text>
    </>
  );
  return (
    <>
      {overall.hourly && (
        <>
          <Section title={t('byWeekday')} gap="sm">
            {byWeekday(hourlyOf)}
          </Section>
          <Section title={t('byRole')} gap="sm">
            <Measures
              named={roles.filter(({ hourly }) => hourly).map((rates) => [rates.role || t('noRole'), hourlyOf(rates)])}
            />
          </Section>
        </>
      )}
      {overall.ofSales && (
        <Section title={t('ofSales')} gap="sm">
          <Text variant="figure">{percentOf(overall)?.figure}</Text>
          <Text variant="small">
            {t('salesBasis', {
              sales: formatMoney(overall.ofSales.sales),
              shifts: t('shifts', { count: overall.ofSales.shifts }),
            })}
          </Text>
          {byWeekday(percentOf)}
        </Section>
      )}
    </>
  );
}

export function Comparison({ comparison: { latest, previous, running } }: { comparison: PeriodComparison }) {
  const t = useInsightStrings();
  const format = useFormat();
  const change = latest.net - previous.net;
  return (
    <Section title={t('comparison')} gap="sm">
      <Text variant="figure">
        {t(change > 0 ? 'more' : change < 0 ? 'less' : 'same', { amount: formatMoney(cents(Math.abs(change))) })}
      </Text>
      <Measures
        named={[previous, latest].map(({ start, end, net, shifts }) => [
          start === end ? format.day(start) : format.range(start, end),
          { value: net, figure: formatMoney(net), shifts },
        ])}
      />
      <Text variant="small">{`${t(running ? 'running' : 'whole')} ${t('earnings')}`}</Text>
    </Section>
  );
}
