import {
  cents,
  formatDecimal,
  formatMoney,
  isCashTipsInRange,
  limits,
  parseAmount,
  type ShiftDetail,
} from '@tiptrack/core';
import { useState } from 'react';

import { useOnline } from '../../../platform/connection';
import { AmountField } from '../../../ui/AmountField';
import { Notice } from '../../../ui/Notice';
import { useUiStrings } from '../../../ui/strings';
import { CashEditNotice } from '../detail/ShiftNotices';
import { pendingEditOf } from '../history';
import { useEditCash } from '../queries';
import { useShiftStrings } from '../strings';
import { ShiftForm, WithShift } from './ShiftForm';

export function EditCashScreen() {
  const t = useShiftStrings();
  return <WithShift title={t('cash.title')}>{(shift) => <CashForm shift={shift} />}</WithShift>;
}

function CashForm({ shift }: { shift: ShiftDetail }) {
  const t = useShiftStrings();
  const ui = useUiStrings();
  const online = useOnline();
  const edit = useEditCash(shift.id);
  const pending = pendingEditOf(shift);
  const [initial] = useState(formatDecimal(pending?.newCents ?? shift.cashTips));
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const goesTo = shift.cashEditsGoTo;
  // A manager may never answer, so an edit that waits for one can be replaced.
  const blocked = !goesTo || pending?.sentTo === 'tipSystem';

  function submit() {
    if (blocked || !online || edit.isPending) return;
    const amount = parseAmount(typed);
    if (!amount.ok) setError(ui(`amount.${amount.problem}`));
    else if (!isCashTipsInRange(amount.cents))
      setError(t('cash.tooMuch', { most: formatMoney(cents(limits.maxCashTipsCents)) }));
    else if (amount.cents === shift.cashTips && !pending) setError(t('cash.same'));
    else edit.mutate(amount.cents);
  }

  return (
    <ShiftForm
      title={t('cash.title')}
      shift={shift}
      change={edit}
      dirty={typed !== initial}
      submit={{ label: t(`cash.submit.${goesTo ?? 'tipSystem'}`), onPress: submit, disabled: blocked }}
    >
      {!goesTo && <Notice tone="warn" message={t(shift.status === 'voided' ? 'voided.message' : 'finalized')} />}
      {pending && !edit.isPending && <CashEditNotice edit={pending} />}
      <AmountField
        label={t('line.cash.name')}
        hint={t('cash.recorded', { amount: formatMoney(shift.cashTips) })}
        error={error}
        value={typed}
        autoFocus={!blocked}
        readOnly={blocked}
        onSubmitEditing={submit}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
      />
      {!blocked && <Notice message={t(`cash.goesTo.${goesTo}`)} />}
    </ShiftForm>
  );
}
