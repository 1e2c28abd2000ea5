import { router } from 'expo-router';

import { EmptyState } from '../../ui/EmptyState';
import { CircleAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { useLaunchStrings } from './strings';

export function NotFoundScreen() {
  const t = useLaunchStrings();
  return (
    <Screen title={t('missing.title')}>
      <EmptyState
        icon={CircleAlertIcon}
        title={t('missing.heading')}
        message={t('missing.message')}
        action={{ label: t('missing.home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
