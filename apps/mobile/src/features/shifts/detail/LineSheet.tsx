import type { ShiftDetail, TipLine } from '@tiptrack/core';
import { router } from 'expo-router';

import { Amount } from '../../../ui/Amount';
import { Button } from '../../../ui/Button';
import { MessageCircleQuestionMarkIcon } from '../../../ui/icons';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useShiftStrings } from '../strings';
import { useLineWords } from '../useLineWords';
import { SplitCheck } from './SplitCheck';

interface LineSheetProps {
  shift: ShiftDetail;
  line: TipLine;
  visible: boolean;
  onClose: () => void;
}

export function LineSheet({ shift, line, visible, onClose }: LineSheetProps) {
  const t = useShiftStrings();
  const arithmetic = useLineWords().arithmetic(line, shift);
  const { kind, ruleId, ruleName, calculation } = line;
  const isRateRounded = calculation && 'rate' in calculation && !Number.isInteger(calculation.rate);

  function ask() {
    onClose();
    router.push({ pathname: '/shift/[id]/question', params: { id: shift.id, kind, ...(ruleId && { ruleId }) } });
  }

  return (
    <Sheet visible={visible} title={t(`line.${kind}.name`)} onClose={onClose}>
      <Stack gap="xs">
        <Amount variant="figure" cents={line.amount} />
        <Text color="inkSoft">{t(`line.${kind}.meaning`)}</Text>
      </Stack>
      {ruleName && (
        <Section title={t('check.rule')}>
          <Text variant="strong">{ruleName}</Text>
        </Section>
      )}
      {(arithmetic || ruleId) && (
        <Section title={t('check.title')}>
          <Stack gap="xs">
            {arithmetic ? (
              <Text variant="strong">{arithmetic}</Text>
            ) : (
              <Text variant="small">{t('check.unknown')}</Text>
            )}
            <SplitCheck line={line} />
            {isRateRounded && <Text variant="small">{t('check.rounded')}</Text>}
          </Stack>
        </Section>
      )}
      <Button variant="secondary" icon={MessageCircleQuestionMarkIcon} label={t('question.title')} onPress={ask} />
    </Sheet>
  );
}
