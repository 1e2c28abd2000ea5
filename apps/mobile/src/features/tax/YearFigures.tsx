import { deductibleTips, figuresApart, formatMoney, taxYears, tipParts, type TipReport, ZERO } from '@tiptrack/core';

import { Bill, BillLine, BillTerm } from '../../ui/Bill';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTaxStrings } from './strings';

export function YearFigures({ report }: { report: TipReport }) {
  const t = useTaxStrings();
  const rules = taxYears[report.year];
  const total = { label: t('figure.tips'), cents: report.tips };
  return (
    <>
      <Section title={t('sum')}>
        <Bill total={{ ...total, detail: t(rules?.codeTP ? 'codeTP' : 'w2') }}>
          {tipParts.map((part) => (
            <BillTerm key={part} always={part === 'cash'} label={t(`figure.${part}`)} cents={report[part]} />
          ))}
        </Bill>
      </Section>
      {report.workplaces.length > 1 && (
        <Section title={t('byJob')}>
          <Bill total={total}>
            {report.workplaces.map((job) => (
              <BillLine key={job.id} label={job.name} detail={job.active ? null : t('left')} cents={job.tips} />
            ))}
          </Bill>
        </Section>
      )}
      <Section title={t('apart')}>
        {figuresApart.map((name) => (
          <BillTerm key={name} always={name === 'serviceCharges'} label={t(`figure.${name}`)} cents={report[name]} />
        ))}
        <Text variant="small">{t('whyApart')}</Text>
      </Section>
      {rules && (
        <Section title={t('deduction.title')} gap="xs">
          <Text variant="strong">
            {t('deduction.share', {
              amount: formatMoney(deductibleTips(rules, { tips: report.tips, income: ZERO, filing: 'single' })),
              cap: formatMoney(rules.cap),
            })}
          </Text>
          <Text variant="small">
            {t('deduction.detail', {
              single: formatMoney(rules.phaseOutFrom.single),
              joint: formatMoney(rules.phaseOutFrom.joint),
            })}
          </Text>
        </Section>
      )}
    </>
  );
}
