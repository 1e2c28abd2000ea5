import type { Payday, StatementFigures } from '@tiptrack/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { Bill, BillTerm } from '../../ui/Bill';
import { Button } from '../../ui/Button';
import { CalendarDaysIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PeriodList } from '../periods/PeriodList';
import { DrawLines } from './DrawLines';
import { usePayday } from './queries';
import { usePaydayStrings } from './strings';

export function PaydayScreen() {
  const t = usePaydayStrings();
  const query = usePayday(useLocalSearchParams<{ period?: string }>().period);
  const [choosing, setChoosing] = useState(false);

  function choose(period?: string) {
    setChoosing(false);
    router.setParams({ period });
  }

  return (
    <Screen back title={t('title')} query={query} band={query.data && <Summary payday={query.data} />}>
      <QueryState query={query}>{(payday) => <Explanation payday={payday} />}</QueryState>
      <Button variant="tinted" icon={CalendarDaysIcon} label={t('others')} onPress={() => setChoosing(true)} />
      <Sheet visible={choosing} title={t('others')} onClose={() => setChoosing(false)}>
        <PeriodList selectedId={query.data?.periodId} onChoose={choose} />
      </Sheet>
    </Screen>
  );
}

function Summary({ payday: { payday, statement, status } }: { payday: Payday }) {
  const t = usePaydayStrings();
  const day = useFormat().weekdayAndDay(payday);
  if (!statement) return <Text variant="figure">{day}</Text>;
  return (
    <Stack accessible>
      <Text variant="label">{day}</Text>
      <Amount variant="hero" cents={statement.paycheck} />
      <Text color="inkSoft">{t(status === 'settled' ? 'onPaycheck' : 'onPaycheckSoFar')}</Text>
    </Stack>
  );
}

function Explanation({ payday }: { payday: Payday }) {
  const t = usePaydayStrings();
  const format = useFormat();
  const { statement, provisionalShifts: count } = payday;
  return (
    <>
      {statement && (
        <Section title={t('period', { dates: format.range(payday.start, payday.end) })}>
          <Statement statement={statement} />
        </Section>
      )}
      <Notice
        message={payday.final ? t('final') : t(`status.${payday.status}`, { time: format.dayAndTime(payday.cutoffAt) })}
      />
      {count > 0 && <Notice tone="warn" message={t('provisional', { count })} />}
      {payday.test && statement && <Notice tone="warn" message={t('test')} />}
    </>
  );
}

function Statement({ statement }: { statement: StatementFigures }) {
  const t = usePaydayStrings();
  return (
    <Bill total={{ label: t('line.paycheck'), cents: statement.paycheck, detail: t('beforeTax') }}>
      <BillTerm always label={t('line.tips')} detail={t('line.tipsDetail')} cents={statement.tips} />
      <BillTerm label={t('line.serviceCharges')} cents={statement.serviceCharges} />
      <BillTerm label={t('line.corrections')} cents={statement.corrections} />
      <BillTerm
        minus
        label={t('line.paidOnShift')}
        detail={t('line.paidOnShiftDetail')}
        cents={statement.paidOnShift}
      />
      <DrawLines draws={statement} />
      <BillTerm
        label={t('line.carriedForward')}
        detail={t('line.carriedForwardDetail')}
        cents={statement.carriedForward}
      />
    </Bill>
  );
}
