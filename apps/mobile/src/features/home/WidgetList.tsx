import type { Overview, Widget } from '@tiptrack/core';
import type { ComponentType } from 'react';
import type { ScrollViewInstance } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { haptics } from '../../platform/haptics';
import { space } from '../../ui/theme';
import { useWidgetOrder } from './order';
import { WidgetHandle } from './WidgetHandle';
import { AvailableWidget } from './widgets/AvailableWidget';
import { ChartWidget } from './widgets/ChartWidget';
import { PaydayWidget } from './widgets/PaydayWidget';
import { TakeHomeWidget } from './widgets/TakeHomeWidget';
import { TodayWidget } from './widgets/TodayWidget';
import type { WidgetProps } from './widgets/WidgetFrame';

const components: Record<Widget, ComponentType<WidgetProps>> = {
  today: TodayWidget,
  takeHome: TakeHomeWidget,
  chart: ChartWidget,
  payday: PaydayWidget,
  available: AvailableWidget,
};

export function WidgetList({
  overview,
  scrollRef,
}: {
  overview: Overview;
  scrollRef: AnimatedRef<ScrollViewInstance>;
}) {
  const [order, setOrder] = useWidgetOrder();

  function move(widget: Widget, place: number) {
    const others = order.filter((other) => other !== widget);
    haptics.tap();
    setOrder([...others.slice(0, place), widget, ...others.slice(place)]);
  }

  return (
    <Sortable.Grid
      customHandle
      data={order}
      rowGap={space.sm}
      scrollableRef={scrollRef}
      overDrag="vertical"
      reorderTriggerOrigin="touch"
      dragActivationDelay={0}
      dragActivationFailOffset={1000}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      autoScrollMaxOverscroll={0}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={() => haptics.tap()}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && setOrder(data)}
      renderItem={({ item: widget }) => {
        const Component = components[widget];
        const handle = <WidgetHandle widget={widget} order={order} onMove={(place) => move(widget, place)} />;
        return <Component overview={overview} handle={handle} />;
      }}
    />
  );
}
