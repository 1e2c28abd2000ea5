import {
  eachDay,
  type EarningsCalendar,
  formatMoney,
  type LocalDate,
  monthAround,
  partsOf,
  weekdayOf,
} from '@tiptrack/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../platform/format';
import { QueryState } from '../../ui/QueryState';
import { Section } from '../../ui/Section';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { size, space, useColors, weekWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { dayOnWeekday, wholeDollars } from './labels';
import { useCalendar } from './queries';
import { useInsightStrings } from './strings';

export function Calendar({ today }: { today: LocalDate }) {
  const t = useInsightStrings();
  const format = useFormat();
  const [offset, setOffset] = useState(0);
  const { start } = monthAround(today, offset);
  const { year, month } = partsOf(start);
  const query = useCalendar(year, month);
  return (
    <Section title={t('calendar')} gap="sm">
      <Stepper
        title={`${format.month(start)} ${year}`}
        back={{ label: t('previous'), possible: (query.data?.firstShiftOn ?? start) < start }}
        forward={{ label: t('next'), possible: offset < 0 }}
        onStep={(by) => setOffset(offset + by)}
      />
      <QueryState query={query}>
        {(calendar) => (
          <>
            <Grid calendar={calendar} />
            <Text variant="strong">
              {t('monthTotal', { amount: formatMoney(calendar.net), shifts: t('shifts', { count: calendar.shifts }) })}
            </Text>
            <Text variant="small">{t('earnings')}</Text>
          </>
        )}
      </QueryState>
    </Section>
  );
}

/** The days that reach this share of the month's best are filled in. */
const goodDayShare = 0.75;

function Grid({ calendar: { start, end, days } }: { calendar: EarningsCalendar }) {
  const format = useFormat();
  const colors = useColors();
  const best = Math.max(1, ...days.map(({ net }) => net));
  const caption = (words: string | number, color: 'ink' | 'inkSoft' | 'onAccent') => (
    <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.15}>
      {words}
    </Text>
  );
  return (
    <View style={styles.grid}>
      {Array.from({ length: 7 }, (_, weekday) => (
        <View key={weekday} style={styles.column}>
          {caption(format.weekday(dayOnWeekday(weekday)), 'inkSoft')}
        </View>
      ))}
      {Array.from({ length: weekdayOf(start) }, (_, blank) => (
        <View key={blank} style={styles.column} />
      ))}
      {eachDay(start, end).map((date) => {
        const day = days.find((worked) => worked.date === date);
        const cell = [styles.column, styles.day, { borderColor: colors.ground }];
        if (!day)
          return (
            <View key={date} style={cell}>
              {caption(partsOf(date).day, 'inkSoft')}
            </View>
          );
        const good = day.net >= best * goodDayShare;
        return (
          <Touchable
            key={date}
            aria-label={`${format.weekdayAndDay(date)}: ${formatMoney(day.net)}`}
            onPress={() => router.push(`/day/${date}?period=${day.periodId}`)}
            style={[cell, { backgroundColor: good ? colors.accent : colors.rule }]}
          >
            {caption(partsOf(date).day, good ? 'onAccent' : 'inkSoft')}
            {caption(wholeDollars(day.net), good ? 'onAccent' : 'ink')}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...weekWide, flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  day: { minHeight: size.target + space.xs, paddingTop: space.xs, borderWidth: 1 },
});
