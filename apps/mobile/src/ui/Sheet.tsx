import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Concealed } from '../platform/concealed';
import { IconButton } from './Button';
import { XIcon } from './icons';
import { Inline } from './Stack';
import { useUiStrings } from './strings';
import { Text } from './Text';
import { OnField, size, space, useColors } from './theme';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the bottom of the screen, under the thumb. */
export function Sheet(props: SheetProps) {
  const still = useReducedMotion();
  if (use(Concealed)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      visible={props.visible}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={props.onClose}
    >
      <OnField value={false}>
        <Panel {...props} />
      </OnField>
    </Modal>
  );
}

function Panel({ title, onClose, children }: SheetProps) {
  const t = useUiStrings();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ flex: 1, minHeight: insets.top + size.target }} />
      <View style={[styles.panel, { backgroundColor: colors.ground, borderColor: colors.accent }]}>
        <Inline style={styles.heading}>
          <Text variant="title" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={XIcon} label={t('close')} onPress={onClose} />
        </Inline>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  panel: { flexShrink: 1, width: '100%', maxWidth: size.page, alignSelf: 'center', borderTopWidth: 4 },
  heading: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.md },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, gap: space.lg },
});
