import { type CashEdit, formatMoney, type ShiftChange, type ShiftDetail } from '@tiptrack/core';

import { useFormat } from '../../../platform/format';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { historyOf } from '../history';
import { useShiftStrings } from '../strings';
import { useLineWords } from '../useLineWords';
import { Entry, OldAndNew } from './Entry';

export function History({ shift }: { shift: ShiftDetail }) {
  const t = useShiftStrings();
  const entries = historyOf(shift);
  if (entries.length === 0 && shift.inProgress) return null;

  return (
    <Section title={t('history.title')} gap="sm">
      {entries.length === 0 && <Text variant="small">{t('history.none')}</Text>}
      {entries.map((entry) =>
        'change' in entry ? (
          <Change key={entry.change.id} change={entry.change} />
        ) : (
          <Edit key={entry.edit.id} {...entry} />
        ),
      )}
    </Section>
  );
}

function Change({ change }: { change: ShiftChange }) {
  const t = useShiftStrings();
  const format = useFormat();
  const words = useLineWords();
  const { cause, reason, oldHours, newHours, oldDate, newDate } = change;

  return (
    <Entry title={t(`history.cause.${cause}`)} at={change.at} words={reason}>
      {oldDate !== newDate && (
        <OldAndNew label={t('history.date')} from={format.day(oldDate)} to={format.day(newDate)} />
      )}
      {oldHours !== newHours && (
        <OldAndNew
          label={t('history.hours')}
          from={t('hours', { hours: oldHours })}
          to={t('hours', { hours: newHours })}
        />
      )}
      {change.lines.map((line) => (
        <OldAndNew
          key={`${line.kind} ${line.ruleId}`}
          label={words.name(line)}
          from={formatMoney(line.oldAmount)}
          to={formatMoney(line.newAmount)}
        />
      ))}
      {change.oldNet !== change.newNet && (
        <OldAndNew label={t('detail.net')} from={formatMoney(change.oldNet)} to={formatMoney(change.newNet)} />
      )}
      {!reason && cause !== 'cashEdit' && <Text variant="small">{t('noReason')}</Text>}
    </Entry>
  );
}

function Edit({ edit, at }: { edit: CashEdit; at: string }) {
  const t = useShiftStrings();
  // Without a reason it may only have been replaced by a later edit.
  const outcome = edit.status === 'rejected' && !edit.rejectReason ? 'dropped' : edit.status;
  return (
    <Entry title={t(`history.edit.${outcome}`)} at={at} words={edit.rejectReason}>
      <OldAndNew
        label={t(edit.status === 'applied' ? 'line.cash.name' : 'history.asked')}
        from={formatMoney(edit.oldCents)}
        to={formatMoney(edit.newCents)}
      />
    </Entry>
  );
}
