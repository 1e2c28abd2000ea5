import { router } from 'expo-router';
import type { ScrollViewInstance } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { IconButton } from '../../ui/Button';
import { SettingsIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useWorkplace } from '../launch/queries';
import { TipsThrough } from '../periods/PeriodNotes';
import { PeriodPicker } from '../periods/PeriodPicker';
import { useSelectedPeriod } from '../periods/selection';
import { WorkplaceTitle } from '../workplaces/WorkplaceTitle';
import { useHomeStrings } from './strings';
import { WidgetList } from './WidgetList';

export function HomeScreen() {
  const t = useHomeStrings();
  const workplace = useWorkplace();
  const { home } = useSelectedPeriod();
  const scrollRef = useAnimatedRef<ScrollViewInstance>();

  return (
    <Screen
      title={<WorkplaceTitle />}
      action={<IconButton icon={SettingsIcon} label={t('settings')} onPress={() => router.push('/settings')} />}
      band={<PeriodPicker />}
      query={home}
      scrollRef={scrollRef}
    >
      {!workplace.active && (
        <Notice title={t('left.title', { workplace: workplace.name })} message={t('left.message')} />
      )}
      <QueryState query={home}>
        {({ overview }) =>
          overview && (
            <>
              {overview.tipsThrough && <TipsThrough day={overview.tipsThrough} />}
              <WidgetList overview={overview} scrollRef={scrollRef} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
