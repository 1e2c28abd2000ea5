import type { ShiftDetail } from '@tiptrack/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useFormat } from '../../../platform/format';
import { Form } from '../../../ui/Form';
import { Loaded } from '../../../ui/Loaded';
import { useShift } from '../queries';

/** Shows a form once the route's shift has loaded. */
export function WithShift(props: { title: string; children: (shift: ShiftDetail) => ReactNode }) {
  return <Loaded {...props} query={useShift(useLocalSearchParams<{ id: string }>().id)} />;
}

export function ShiftForm({ shift, ...form }: ComponentProps<typeof Form> & { shift: ShiftDetail }) {
  const format = useFormat();
  return <Form {...form} subtitle={[format.weekdayAndDay(shift.date), shift.role].filter(Boolean).join(' · ')} />;
}
