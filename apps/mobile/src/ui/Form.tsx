import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useOnline } from '../platform/connection';
import { haptics } from '../platform/haptics';
import { useProblemText } from '../platform/problems';
import { useWorkplaceId } from '../platform/workplace';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { WifiOffIcon } from './icons';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { goBack } from './ScreenFrame';
import { useUiStrings } from './strings';
import { Text } from './Text';

/** A change that succeeds once the workplace has been read again, so that the screen behind already shows it. */
export function useChange<Input = void>(send: (input: Input) => Promise<unknown>) {
  const client = useQueryClient();
  const queryKey = [useWorkplaceId()];
  return useMutation({
    mutationFn: send,
    // What was typed may hold a password or an account number.
    gcTime: 0,
    async onSuccess() {
      haptics.success();
      await client.invalidateQueries({ queryKey });
    },
    onError() {
      haptics.error();
      // The answer may be all that was lost.
      void client.invalidateQueries({ queryKey });
    },
  });
}

interface FormProps {
  title: string;
  subtitle?: string;
  change: Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;
  /** Something is typed that leaving would lose. */
  dirty: boolean;
  /** Said beside the button, for a form whose fields may have scrolled away. */
  problem?: string | null;
  submit: { label: string; onPress: () => void; disabled?: boolean };
  children: ReactNode;
}

/** A screen that sends one change and then goes back. Offline it is blocked, and says why. */
export function Form({ title, subtitle, change, dirty, problem, submit, children }: FormProps) {
  const t = useUiStrings();
  const problemText = useProblemText();
  const online = useOnline();
  const failure = problem ?? (change.error && problemText(change.error));

  useEffect(() => {
    if (change.isSuccess) goBack();
  }, [change.isSuccess]);

  return (
    <Screen
      back
      title={title}
      band={subtitle ? <Text color="inkSoft">{subtitle}</Text> : null}
      footer={
        <>
          {!online && <Notice tone="warn" icon={WifiOffIcon} message={t('offlineForm')} />}
          {online && failure ? <Notice tone="bad" message={failure} /> : null}
          <Button {...submit} busy={change.isPending} disabled={!online || submit.disabled} />
        </>
      }
    >
      {children}
      <DiscardGuard when={dirty && !change.isSuccess} />
    </Screen>
  );
}
