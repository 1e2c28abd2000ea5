import { View } from 'react-native';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { Button } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { usePeriods } from './queries';
import { usePeriodStrings } from './strings';

export function PeriodList({ selectedId, onChoose }: { selectedId?: string; onChoose: (id?: string) => void }) {
  const t = usePeriodStrings();
  const format = useFormat();
  const periods = usePeriods();

  return (
    <>
      <QueryState query={periods}>
        {({ pages }) => (
          <View role="radiogroup" aria-label={t('choose')}>
            {pages
              .flatMap((page) => page.items)
              .map((period) => (
                <Row
                  key={period.id}
                  title={format.range(period.start, period.end)}
                  subtitle={period.isCurrent ? t('current') : t('payday', { day: format.day(period.payday) })}
                  figure={<Amount cents={period.takeHome} variant="body" />}
                  selected={period.id === selectedId}
                  onPress={() => onChoose(period.id)}
                />
              ))}
          </View>
        )}
      </QueryState>
      {periods.hasNextPage && (
        <Button
          variant="secondary"
          label={t('earlier')}
          busy={periods.isFetchingNextPage}
          onPress={() => void periods.fetchNextPage()}
        />
      )}
      {/* The way back must not depend on a list that cannot load. */}
      {!periods.data && !periods.isFetching && <Button label={t('backToCurrent')} onPress={() => onChoose()} />}
    </>
  );
}
