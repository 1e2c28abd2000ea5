import type { Balance } from '@tiptrack/core';
import { useState } from 'react';
import { View } from 'react-native';

import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { QueryState } from '../../../ui/QueryState';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { SkeletonRows } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { AddBankRow, DestinationRow } from '../../destinations/DestinationRow';
import { useDestinationName } from '../../destinations/names';
import { useDestinations } from '../../destinations/queries';
import { useBalance } from '../queries';
import { usePayoutStrings } from '../strings';
import { PayoutForm } from './PayoutForm';

export function EarlyAccessScreen() {
  const t = usePayoutStrings();
  return (
    <Loaded title={t('early.title')} query={useBalance()}>
      {(balance) => <EarlyAccessForm balance={balance} />}
    </Loaded>
  );
}

function EarlyAccessForm({ balance }: { balance: Balance }) {
  const t = usePayoutStrings();
  const nameOf = useDestinationName();
  const destinations = useDestinations();
  const [chosenId, setChosenId] = useState<string>();
  const usable = destinations.data?.items.filter((destination) => destination.verified) ?? [];
  const chosen = chosenId ? usable.find(({ id }) => id === chosenId) : usable[0];

  return (
    <PayoutForm
      title={t('early.title')}
      balance={balance}
      quickDollars={[20, 50, 100]}
      requestFor={(amount) => (chosen ? { type: 'early', amount, destinationId: chosen.id } : null)}
      summaryFor={(amount) => t('summary', { amount, name: chosen && nameOf(chosen) })}
    >
      <Section title={t('early.destination')}>
        <QueryState query={destinations} skeleton={<SkeletonRows count={2} />}>
          {({ items }) => (
            <View role="radiogroup" aria-label={t('early.destination')}>
              {items.map((destination) => (
                <DestinationRow
                  key={destination.id}
                  destination={destination}
                  selected={destination === chosen}
                  disabled={!destination.verified}
                  onPress={() => setChosenId(destination.id)}
                />
              ))}
            </View>
          )}
        </QueryState>
        <AddBankRow />
        <Row
          title={t('fee')}
          figure={
            <Text variant="strong" color="good">
              {t('free')}
            </Text>
          }
        />
      </Section>
      <Text variant="small">{t('early.explained')}</Text>
      {balance.test && <Notice tone="warn" message={t('test')} />}
    </PayoutForm>
  );
}
