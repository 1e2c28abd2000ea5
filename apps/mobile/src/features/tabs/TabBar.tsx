import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { haptics } from '../../platform/haptics';
import { Icon } from '../../ui/Icon';
import { CalendarDaysIcon, HouseIcon, ScaleIcon, WalletIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { size, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTabStrings } from './strings';

export const tabs = [
  { name: 'index', href: '/', icon: HouseIcon },
  { name: 'shifts', href: '/shifts', icon: CalendarDaysIcon },
  { name: 'money', href: '/money', icon: WalletIcon },
  { name: 'rules', href: '/rules', icon: ScaleIcon },
] as const;

export function TabBar({ state, insets }: BottomTabBarProps) {
  const t = useTabStrings();
  const colors = useColors();

  return (
    <View
      style={{
        paddingBottom: insets.bottom,
        backgroundColor: colors.ground,
        borderTopWidth: 1,
        borderColor: colors.rule,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, href, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? 'accent' : 'inkSoft';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              style={styles.tab}
              onPress={() => {
                haptics.tap();
                router.navigate(href);
              }}
            >
              {selected && <View style={[styles.mark, { backgroundColor: colors.accent }]} />}
              <Icon glyph={icon} color={color} size={24} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.page, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.sm },
  mark: { position: 'absolute', top: -1, width: size.target, height: 3 },
});
