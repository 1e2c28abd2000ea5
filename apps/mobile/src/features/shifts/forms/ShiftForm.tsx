import type { UseMutationResult } from '@tanstack/react-query';
import type { ShiftDetail } from '@tiptrack/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useOnline } from '../../../platform/connection';
import { useFormat } from '../../../platform/format';
import { useProblemText } from '../../../platform/problems';
import { Button } from '../../../ui/Button';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { WifiOffIcon } from '../../../ui/icons';
import { Notice } from '../../../ui/Notice';
import { QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useShift } from '../queries';
import { useShiftStrings } from '../strings';

/** Shows a form once the route's shift has loaded. */
export function WithShift({ title, children }: { title: string; children: (shift: ShiftDetail) => ReactNode }) {
  const query = useShift(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return children(query.data);
  return (
    <Screen back title={title}>
      <QueryState query={query} />
    </Screen>
  );
}

interface ShiftFormProps {
  title: string;
  shift: ShiftDetail;
  mutation: Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;
  /** Something is typed that leaving would lose. */
  dirty: boolean;
  submit: { label: string; onPress: () => void; disabled?: boolean };
  children: ReactNode;
}

/** A form that sends something about a shift, and returns to the shift when it has been taken. */
export function ShiftForm({ title, shift, mutation, dirty, submit, children }: ShiftFormProps) {
  const t = useShiftStrings();
  const format = useFormat();
  const problemText = useProblemText();
  const online = useOnline();

  useEffect(() => {
    if (mutation.isSuccess) router.dismissTo(`/shift/${shift.id}`);
  }, [mutation.isSuccess, shift.id]);

  return (
    <Screen
      back
      title={title}
      band={<Text color="inkSoft">{[format.weekdayAndDay(shift.date), shift.role].filter(Boolean).join(' · ')}</Text>}
      footer={
        <>
          {!online && <Notice tone="warn" icon={WifiOffIcon} message={t('offline')} />}
          {online && mutation.error && <Notice tone="bad" message={problemText(mutation.error)} />}
          <Button {...submit} busy={mutation.isPending} disabled={!online || submit.disabled} />
        </>
      }
    >
      {children}
      <DiscardGuard when={dirty && !mutation.isSuccess} />
    </Screen>
  );
}
