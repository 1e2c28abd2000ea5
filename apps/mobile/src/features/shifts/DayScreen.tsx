import { sumOf } from '@tiptrack/core';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarDaysIcon } from '../../ui/icons';
import { QueryState } from '../../ui/QueryState';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useHome } from '../launch/queries';
import { useShifts } from './queries';
import { ShiftRow } from './ShiftRow';
import { useShiftStrings } from './strings';

/** The shifts of one day. A day with a single shift is that shift. */
export function DayScreen() {
  const t = useShiftStrings();
  const format = useFormat();
  const currentId = useHome().data?.overview?.period.id;
  const { date, period = currentId } = useLocalSearchParams<{ date: string; period?: string }>();
  const query = useShifts(period);
  const shifts = query.data?.items.filter((shift) => shift.date === date) ?? [];
  const [first, second] = shifts;
  if (first && !second && !query.isFetching) return <Redirect href={`/shift/${first.id}`} />;

  return (
    <ListScreen
      back
      title={first ? format.weekdayAndDay(first.date) : t('list.title')}
      query={query}
      band={
        first && (
          <>
            <Text variant="label">{t('detail.net')}</Text>
            <Amount variant="hero" cents={sumOf(shifts, (shift) => shift.net)} />
          </>
        )
      }
      items={shifts}
      keyOf={(shift) => shift.id}
      renderItem={(shift) => <ShiftRow shift={shift} />}
      after={
        <QueryState query={query}>
          {() => !first && <EmptyState icon={CalendarDaysIcon} title={t('list.noneThatDay')} />}
        </QueryState>
      }
    />
  );
}
