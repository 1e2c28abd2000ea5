import { type CashEdit, formatMoney, type ShiftDetail } from '@tiptrack/core';

import { ClockIcon } from '../../../ui/icons';
import { Notice } from '../../../ui/Notice';
import { useShiftStrings } from '../strings';

/** Explains each state that makes a shift's figures other than plain. */
export function ShiftNotices({ shift }: { shift: ShiftDetail }) {
  const t = useShiftStrings();
  const { provisional, cashEdit, status } = shift;
  if (status === 'voided') return <Notice tone="warn" title={t('voided.title')} message={t('voided.message')} />;

  return (
    <>
      {cashEdit && <CashEditNotice edit={cashEdit} />}
      {shift.reopened && <Notice tone="warn" title={t('reopened.title')} message={t('reopened.message')} />}
      {provisional && <Notice icon={ClockIcon} message={t(`provisional.${provisional}.message`)} />}
      {status === 'finalized' && <Notice title={t('status.finalized')} message={t('finalized')} />}
    </>
  );
}

export function CashEditNotice({ edit }: { edit: CashEdit }) {
  const t = useShiftStrings();
  const amounts = { from: formatMoney(edit.oldCents), to: formatMoney(edit.newCents) };

  if (edit.status === 'applied') return null;
  if (edit.status === 'sent') {
    return (
      <Notice
        tone="warn"
        icon={ClockIcon}
        title={t('edit.pending', amounts)}
        message={t(`edit.waitingFor.${edit.sentTo}`)}
      />
    );
  }
  return <Notice tone="bad" title={t('edit.rejected', amounts)} message={edit.rejectReason ?? t('noReason')} />;
}
