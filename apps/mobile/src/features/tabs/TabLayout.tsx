import { Tabs } from 'expo-router/js-tabs';

import { PeriodChoiceProvider } from '../periods/selection';
import { TabBar, tabs } from './TabBar';

export function TabLayout() {
  return (
    <PeriodChoiceProvider>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </PeriodChoiceProvider>
  );
}
