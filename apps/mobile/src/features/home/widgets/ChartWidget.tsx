import { formatMoney, type Overview, partsOf } from '@tiptrack/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useFormat } from '../../../platform/format';
import { haptics } from '../../../platform/haptics';
import { Amount } from '../../../ui/Amount';
import { BarChart } from '../../../ui/BarChart';
import { Segments } from '../../../ui/Segments';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { size } from '../../../ui/theme';
import { EmptyPeriod } from '../../periods/PeriodNotes';
import { useHomeStrings } from '../strings';
import { WidgetFrame, WidgetLink, type WidgetProps } from './WidgetFrame';

type Day = Overview['days'][number];

const lastWorked = (days: Day[]) => days.filter((day) => day.shiftCount > 0).at(-1);

export function ChartWidget({ overview, handle }: WidgetProps) {
  const t = useHomeStrings();
  const latest = lastWorked(overview.days);
  return (
    <WidgetFrame title={t('widget.chart')} handle={handle}>
      {latest ? <WeekChart overview={overview} latest={latest} /> : <EmptyPeriod />}
    </WidgetFrame>
  );
}

/** One week at a time, so that each day is wide enough for a thumb. */
function WeekChart({ overview: { days, weeks, period }, latest }: { overview: Overview; latest: Day }) {
  const t = useHomeStrings();
  const format = useFormat();
  const [chosenDate, setChosenDate] = useState<string>();
  const chosen = days.find((day) => day.date === chosenDate) ?? latest;
  const daysOfWeek = (week: number) => days.slice(week * 7, week * 7 + 7);
  const week = Math.floor(days.indexOf(chosen) / 7);

  function choose(date: string | undefined) {
    haptics.tap();
    setChosenDate(date);
  }

  return (
    <Stack gap="lg">
      <Segments
        label={t('chart.weeks')}
        options={weeks.map(({ start, end, net }, value) => ({
          value,
          label: format.range(start, end),
          detail: formatMoney(net),
        }))}
        value={week}
        onChange={(other) => choose((lastWorked(daysOfWeek(other)) ?? daysOfWeek(other)[0])?.date)}
      />
      <BarChart
        height={104}
        selectedKey={chosen.date}
        onSelect={choose}
        bars={daysOfWeek(week).map((day) => ({
          key: day.date,
          value: day.net,
          live: day.inProgress,
          label: `${format.weekday(day.date)}\n${partsOf(day.date).day}`,
          description: `${format.weekdayAndDay(day.date)}: ${day.shiftCount ? formatMoney(day.net) : t('chart.noShift')}`,
        }))}
      />
      <ChosenDay day={chosen} periodId={period.id} />
    </Stack>
  );
}

function ChosenDay({ day, periodId }: { day: Day; periodId: string }) {
  const t = useHomeStrings();
  const format = useFormat();
  const line = (
    <Inline spread wrap aria-live="polite" style={{ minHeight: size.target }}>
      <Stack>
        <Text variant="strong">{format.weekdayAndDay(day.date)}</Text>
        <Text variant="small">
          {day.shiftCount ? t('chart.seeShifts', { count: day.shiftCount }) : t('chart.noShift')}
        </Text>
      </Stack>
      {day.shiftCount > 0 && <Amount variant="title" cents={day.net} />}
    </Inline>
  );
  if (day.shiftCount === 0) return line;
  return <WidgetLink onPress={() => router.push(`/day/${day.date}?period=${periodId}`)}>{line}</WidgetLink>;
}
