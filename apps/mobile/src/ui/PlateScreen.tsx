import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pageColumn } from './ScreenFrame';
import { SignPlate } from './SignPlate';
import { Stack } from './Stack';
import { OnField, space, useColors } from './theme';

interface PlateScreenProps {
  title: string;
  message?: string;
  keyline?: boolean;
  /** At the bottom, under the thumb. */
  children?: ReactNode;
}

/** A screen that is cobalt all over and shows no figure: what stands between a launch and Home. */
export function PlateScreen({ children, keyline = false, ...words }: PlateScreenProps) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom + space.gutter };
  return (
    <ScrollView style={{ backgroundColor: colors.field }} contentContainerStyle={[pageColumn, styles.page, insets]}>
      <OnField>
        <SignPlate fill keyline={keyline} {...words} />
        <Stack gap="sm">{children}</Stack>
      </OnField>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: space.gutter } });
