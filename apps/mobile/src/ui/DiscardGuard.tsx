import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useUiStrings } from './strings';

/** Asks before the screen is left while `when` holds. After a save, leave from an effect, once `when` is false. */
export function DiscardGuard({ when }: { when: boolean }) {
  const t = useUiStrings();
  const [blocked, setBlocked] = useState<{ repeat: () => void } | null>(null);
  const [discarded, setDiscarded] = useState(false);
  usePreventRemove(when && !discarded, setBlocked);

  return (
    <ConfirmDialog
      destructive
      visible={blocked !== null && !discarded}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onCancel={() => setBlocked(null)}
      onConfirm={() => {
        setDiscarded(true);
        blocked?.repeat();
      }}
    />
  );
}
