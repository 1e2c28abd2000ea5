import type { Widget } from '@tiptrack/core';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../../ui/Icon';
import { GripHorizontalIcon } from '../../ui/icons';
import { size, space } from '../../ui/theme';
import { useHomeStrings } from './strings';

interface WidgetHandleProps {
  widget: Widget;
  order: readonly Widget[];
  onMove: (place: number) => void;
}

/** Dragged by a finger, and stepped by a screen reader's actions or by the arrow keys. */
export function WidgetHandle({ widget, order, onMove }: WidgetHandleProps) {
  const t = useHomeStrings();
  const place = order.indexOf(widget);
  const last = order.length - 1;
  const steps = [
    { name: 'moveUp', key: 'ArrowUp', to: place - 1 },
    { name: 'moveDown', key: 'ArrowDown', to: place + 1 },
    { name: 'moveToTop', key: 'Home', to: 0 },
  ] as const;
  const possible = steps.filter(({ to }) => to >= 0 && to <= last && to !== place);

  return (
    <Sortable.Handle style={styles.corner}>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={t('handle.label', { widget: t(`widget.${widget}`), place: place + 1, total: order.length })}
        aria-keyshortcuts={possible.map(({ key }) => key).join(' ')}
        accessibilityActions={possible.map(({ name }) => ({ name, label: t(`handle.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = possible.find(({ name }) => name === nativeEvent.actionName);
          if (step) onMove(step.to);
        }}
        onKeyDown={(event) => {
          const step = possible.find(({ key }) => key === event.nativeEvent.key);
          if (!step) return;
          event.preventDefault();
          onMove(step.to);
        }}
        style={styles.handle}
      >
        <Icon glyph={GripHorizontalIcon} color="outline" size={20} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  corner: { marginRight: -space.md },
  handle: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
