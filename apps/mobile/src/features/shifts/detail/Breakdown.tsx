import { formatMoney, type ShiftDetail, type TipLine } from '@tiptrack/core';
import { useState } from 'react';

import { Bill, BillLine } from '../../../ui/Bill';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { pendingEditOf } from '../history';
import { useShiftStrings } from '../strings';
import { useLineWords } from '../useLineWords';
import { LineSheet } from './LineSheet';
import { SplitCheck } from './SplitCheck';

export function Breakdown({ shift }: { shift: ShiftDetail }) {
  const t = useShiftStrings();
  const words = useLineWords();
  const [opened, setOpened] = useState<TipLine | null>(null);
  const [visible, setVisible] = useState(false);
  const pending = pendingEditOf(shift);

  function detailOf(line: TipLine) {
    if (line.kind === 'cash' && pending) return t('edit.pendingValue', { amount: formatMoney(pending.newCents) });
    return [line.ruleName, words.arithmetic(line, shift)].filter(Boolean).join(' · ');
  }

  return (
    <Section title={t('detail.breakdown')} action={<Text variant="small">{t('detail.tapALine')}</Text>}>
      <Bill total={{ label: t('detail.net'), cents: shift.net }}>
        {shift.lines.map((line, index) => (
          <BillLine
            key={index}
            label={t(`line.${line.kind}.name`)}
            detail={detailOf(line)}
            cents={line.amount}
            signed={line.kind !== 'card' && line.kind !== 'cash'}
            onPress={() => {
              setOpened(line);
              setVisible(true);
            }}
          >
            <SplitCheck line={line} />
          </BillLine>
        ))}
      </Bill>
      {opened && <LineSheet shift={shift} line={opened} visible={visible} onClose={() => setVisible(false)} />}
    </Section>
  );
}
