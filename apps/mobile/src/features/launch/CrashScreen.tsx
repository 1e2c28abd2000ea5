import type { ErrorBoundaryProps } from 'expo-router';

import { queryClient } from '../../platform/query-client';
import { Button } from '../../ui/Button';
import { PlateScreen } from '../../ui/PlateScreen';
import { useLaunchStrings } from './strings';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useLaunchStrings();

  // If saved figures are the cause, showing them again would only crash again.
  function startOver() {
    queryClient.removeQueries();
    void retry();
  }

  return (
    <PlateScreen title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('retry')} onPress={startOver} />
    </PlateScreen>
  );
}
