import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PeriodChoiceProvider } from '../periods/selection';
import { TabBar, tabs } from './TabBar';

/** On the web the other tabs lie under the open one, where a keyboard and a screen reader would still reach them. */
function Scene({ children }: { children: ReactNode }) {
  const isBehind = !useIsFocused();
  const outOfReach = { 'aria-hidden': isBehind, inert: isBehind };
  return (
    <View {...outOfReach} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export function TabLayout() {
  return (
    <PeriodChoiceProvider>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </PeriodChoiceProvider>
  );
}
