import {
  formatMoney,
  type JobReport,
  type LocalDate,
  monthAround,
  monthRange,
  mustReport,
  partsOf,
  reportDueOn,
  reportThreshold,
} from '@tiptrack/core';
import { useState } from 'react';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Exports } from './Exports';
import { useTipReport } from './queries';
import { useTaxStrings } from './strings';

function MonthSheet({ job, start, onClose }: { job: JobReport; start: LocalDate; onClose: () => void }) {
  const t = useTaxStrings();
  const format = useFormat();
  const { year, month } = partsOf(start);
  return (
    <Sheet visible title={`${job.name}, ${format.month(start)} ${year}`} onClose={onClose}>
      <Exports records={['monthly', 'daily']} workplace={job.id} year={year} month={month} />
      <Text variant="small">{t('blanks')}</Text>
    </Sheet>
  );
}

/** One employer's months with tips, newest first. */
export function Months({ job, year, today }: { job: JobReport; year: number; today: LocalDate }) {
  const t = useTaxStrings();
  const format = useFormat();
  const [chosen, setChosen] = useState<LocalDate>();
  const months = job.months.filter(({ shifts }) => shifts > 0).reverse();
  if (months.length === 0) return null;
  return (
    <Section title={t('monthly', { name: job.name })}>
      {months.map(({ month, tips }) => {
        const { start, end } = monthRange(year, month);
        const duty = mustReport(tips)
          ? t('due', { day: format.day(reportDueOn(start)) })
          : t('under', { amount: formatMoney(reportThreshold) });
        return (
          <Row
            key={month}
            title={format.month(start)}
            subtitle={today <= end ? t('running') : duty}
            figure={<Amount cents={tips} />}
            onPress={() => setChosen(start)}
          />
        );
      })}
      {chosen && <MonthSheet job={job} start={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}

/** Last month's reports until their due date, whichever year is showing. */
export function DueReports({ today }: { today: LocalDate }) {
  const t = useTaxStrings();
  const format = useFormat();
  const [chosen, setChosen] = useState<JobReport>();
  const { start } = monthAround(today, -1);
  const { year, month } = partsOf(start);
  const jobs = useTipReport(year).data?.workplaces ?? [];
  const dueOn = reportDueOn(start);
  if (today > dueOn) return null;
  return (
    <>
      {jobs
        .filter((job) => mustReport(job.months[month - 1]?.tips ?? 0))
        .map((job) => (
          <Notice
            key={job.id}
            message={t('dueNow', { name: job.name, month: format.month(start), day: format.day(dueOn) })}
            action={{ label: t('open'), onPress: () => setChosen(job) }}
          />
        ))}
      {chosen && <MonthSheet job={chosen} start={start} onClose={() => setChosen(undefined)} />}
    </>
  );
}
