import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { ChevronDownIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useUser, useWorkplace } from '../launch/queries';
import { useWorkplaceStrings } from './strings';

/** The workplace's name. For someone with several jobs it opens the switcher. */
export function WorkplaceTitle() {
  const t = useWorkplaceStrings();
  const { name } = useWorkplace();
  const count = useUser().workplaces.length;
  const heading = (
    <Text variant="title" role="heading" aria-level={1} numberOfLines={2} style={styles.name}>
      {name}
    </Text>
  );
  if (count === 1) return heading;

  return (
    <Touchable aria-label={t('switch', { name })} onPress={() => router.push('/workplaces')} style={styles.switch}>
      {heading}
      <Icon glyph={ChevronDownIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
