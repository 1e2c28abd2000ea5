import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pageColumn } from './ScreenFrame';
import { SignPlate } from './SignPlate';
import { Stack } from './Stack';
import { OnField, space, useColors } from './theme';

interface PlateScreenProps {
  title: string;
  message?: string;
  keyline?: boolean;
  /** At the bottom, under the thumb, however large the text. */
  children?: ReactNode;
}

/** A screen that is cobalt all over and shows no figure: what stands between a launch and Home. */
export function PlateScreen({ children, keyline = false, ...words }: PlateScreenProps) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom + space.gutter };
  return (
    <View style={[styles.screen, insets, { backgroundColor: colors.field }]}>
      <OnField>
        <ScrollView tabIndex={0} contentContainerStyle={[pageColumn, styles.words]}>
          <SignPlate fill keyline={keyline} {...words} />
        </ScrollView>
        <Stack gap="sm" style={pageColumn}>
          {children}
        </Stack>
      </OnField>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, gap: space.gutter }, words: { flexGrow: 1 } });
