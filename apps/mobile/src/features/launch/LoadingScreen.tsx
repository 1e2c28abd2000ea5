import { ActivityIndicator } from 'react-native';

import { useProblemText } from '../../platform/problems';
import { signOut } from '../../platform/session/session';
import { Button } from '../../ui/Button';
import { PlateScreen } from '../../ui/PlateScreen';
import { size, useColors } from '../../ui/theme';
import { useHome } from './queries';
import { useLaunchStrings } from './strings';

/** Seen only when nothing is saved on the phone. The request's time-out ends the wait. */
export function LoadingScreen() {
  const t = useLaunchStrings();
  const colors = useColors();
  const problemText = useProblemText();
  const home = useHome();

  if (!home.error) {
    return (
      <PlateScreen title={t('loading')}>
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.onField}
          style={{ height: size.button * 2 }}
        />
      </PlateScreen>
    );
  }
  return (
    <PlateScreen title={t('notLoaded')} message={problemText(home.error)}>
      <Button label={t('retry')} onPress={() => void home.refetch()} />
      <Button label={t('signOut')} variant="quiet" onPress={signOut} />
    </PlateScreen>
  );
}
