import { View } from 'react-native';

import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useWorkplace } from '../launch/queries';
import { DestinationList } from './DestinationRow';
import { useDestinations } from './queries';
import { useDestinationStrings } from './strings';

export function BankAccountsScreen() {
  const t = useDestinationStrings();
  const { name } = useWorkplace();
  const destinations = useDestinations();
  return (
    <Screen
      back
      title={t('title')}
      band={<Text color="inkSoft">{t('intro', { workplace: name })}</Text>}
      query={destinations}
    >
      <QueryState query={destinations}>
        {({ items }) => (
          <View>
            <DestinationList destinations={items.filter(({ type }) => type === 'bank')} />
          </View>
        )}
      </QueryState>
      <Text variant="small">{t('privacy')}</Text>
    </Screen>
  );
}
