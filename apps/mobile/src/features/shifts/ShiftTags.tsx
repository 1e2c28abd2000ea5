import type { Shift } from '@tiptrack/core';

import { Inline } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { useShiftStrings } from './strings';

/** What is unusual about a shift. One that is simply closed or finalized has no tag. */
export function ShiftTags({ shift }: { shift: Shift }) {
  const t = useShiftStrings();
  const tags = [
    shift.inProgress && <Tag key="open" tone="live" label={t('status.open')} />,
    shift.status === 'pendingRecalc' && <Tag key="pending" tone="warn" label={t('status.pendingRecalc')} />,
    shift.status === 'voided' && <Tag key="voided" tone="bad" label={t('status.voided')} />,
    shift.provisional && <Tag key="provisional" tone="warn" label={t(`provisional.${shift.provisional}.title`)} />,
  ].filter(Boolean);
  if (tags.length === 0) return null;
  return (
    <Inline wrap gap="xs" style={{ maxWidth: '100%' }}>
      {tags}
    </Inline>
  );
}
