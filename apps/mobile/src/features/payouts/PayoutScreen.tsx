import { formatMoney, type Payout } from '@tiptrack/core';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Amount } from '../../ui/Amount';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useArrival } from '../destinations/names';
import { cameToNothing, StatusTag, usePayoutTitle } from './PayoutRow';
import { usePayout } from './queries';
import { usePayoutStrings } from './strings';
import { Timeline } from './Timeline';

export function PayoutScreen() {
  const t = usePayoutStrings();
  const titleOf = usePayoutTitle();
  const { id, earlier } = useLocalSearchParams<{ id: string; earlier?: string }>();
  const query = usePayout(id);
  const payout = query.data;

  return (
    <Screen
      back
      title={t(payout ? `detail.${payout.type}` : 'detail.title')}
      query={query}
      band={
        payout && (
          <>
            <Amount variant="hero" cents={payout.amount} signed={payout.direction === 'in'} />
            <Inline wrap style={styles.summary}>
              <StatusTag payout={payout} />
              <Text color="inkSoft">{titleOf(payout)}</Text>
            </Inline>
          </>
        )
      }
    >
      {earlier && <Notice tone="good" title={t('unanswered.foundTitle')} message={t('unanswered.nothingNew')} />}
      <QueryState query={query}>{(loaded) => <Facts payout={loaded} />}</QueryState>
    </Screen>
  );
}

function Facts({ payout }: { payout: Payout }) {
  const t = usePayoutStrings();
  const arrivalOf = useArrival();
  const isOnItsWay = payout.status === 'requested' || payout.status === 'processing';

  return (
    <>
      {cameToNothing(payout) && (
        <Notice
          tone="bad"
          title={t(`failure.${payout.failureReason ?? 'declined'}`)}
          message={t(payout.direction === 'in' ? 'detail.notReceived' : 'detail.restored', {
            amount: formatMoney(payout.amount),
          })}
        />
      )}
      {payout.note ? (
        <Section title={t('detail.note')}>
          <Text>“{payout.note}”</Text>
        </Section>
      ) : null}
      <Section title={t('detail.progress')} gap="xs">
        <Timeline payout={payout} upcoming={isOnItsWay ? arrivalOf(payout.arrivesOn) : null} />
      </Section>
      <Section title={t('detail.details')}>
        <Row title={t('fee')} figure={<Text>{payout.feeCents ? formatMoney(payout.feeCents) : t('free')}</Text>} />
        <Row title={t('detail.reference')} figure={<Text selectable>{payout.reference}</Text>} />
      </Section>
      {payout.direction === 'out' && <Text variant="small">{t('detail.managers')}</Text>}
      {payout.test && <Notice tone="warn" message={t('test')} />}
    </>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: space.xs } });
