import { cents, checkCalculation, formatMoney, type TipLine } from '@tiptrack/core';

import { Icon } from '../../../ui/Icon';
import { CheckIcon, TriangleAlertIcon } from '../../../ui/icons';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useShiftStrings } from '../strings';

/** Works the line's arithmetic out again, and says whether the workplace's figure agrees. */
export function SplitCheck({ line }: { line: TipLine }) {
  const t = useShiftStrings();
  if (!line.calculation) return null;

  const { addsUp, difference, expected } = checkCalculation(line.amount, line.calculation);
  const color = addsUp ? 'good' : difference < 0 ? 'bad' : 'warn';
  const values = { expected: formatMoney(expected), difference: formatMoney(cents(Math.abs(difference))) };
  return (
    <Inline gap="xs">
      <Icon glyph={addsUp ? CheckIcon : TriangleAlertIcon} color={color} size={16} />
      <Text variant="smallStrong" color={color} style={{ flex: 1 }}>
        {addsUp ? t('check.addsUp') : t(difference < 0 ? 'check.against' : 'check.inFavor', values)}
      </Text>
    </Inline>
  );
}
