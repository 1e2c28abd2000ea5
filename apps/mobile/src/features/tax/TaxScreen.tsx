import { businessDayOf, formatMoney, partsOf, reportThreshold } from '@tiptrack/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useProblemText } from '../../platform/problems';
import { Amount } from '../../ui/Amount';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { useUpdateUser, useUser, useWorkplace } from '../launch/queries';
import { Exports } from './Exports';
import { DueReports, Months } from './Months';
import { useTipReport } from './queries';
import { useTaxStrings } from './strings';
import { YearFigures } from './YearFigures';

export function TaxScreen() {
  const t = useTaxStrings();
  const workplace = useWorkplace();
  const [today] = useState(() => businessDayOf(new Date(), workplace));
  const thisYear = partsOf(today).year;
  const [year, setYear] = useState(thisYear);
  const query = useTipReport(year);
  const band = (
    <Stack gap="sm">
      <Stepper
        title={String(year)}
        back={{ label: t('previous'), possible: year > (query.data?.firstYear ?? year) }}
        forward={{ label: t('next'), possible: year < thisYear }}
        onStep={(by) => setYear(year + by)}
      />
      {query.data && (
        <Stack accessible>
          <Amount variant="hero" cents={query.data.tips} />
          <Text color="inkSoft">{t('basis', { count: query.data.shifts })}</Text>
        </Stack>
      )}
    </Stack>
  );
  return (
    <Screen back title={t('title')} query={query} band={band}>
      <DueReports today={today} />
      <QueryState query={query}>
        {(report) => (
          <>
            {report.provisionalShifts > 0 && <Notice tone="warn" message={t('provisional')} />}
            <YearFigures report={report} />
            <Section title={t('files')}>
              <Exports records={['yearly', 'daily']} year={year} />
            </Section>
            {report.workplaces.map((job) => (
              <Months key={job.id} job={job} year={year} today={today} />
            ))}
          </>
        )}
      </QueryState>
      <Details />
    </Screen>
  );
}

function Details() {
  const t = useTaxStrings();
  const problemText = useProblemText();
  const user = useUser();
  const update = useUpdateUser();
  return (
    <Section title={t('details')}>
      <Row title={t('address')} subtitle={user.address ?? t('noAddress')} onPress={() => router.push('/tax/address')} />
      <Switch
        label={t('reminder')}
        detail={t('reminderDetail', { amount: formatMoney(reportThreshold) })}
        value={user.taxReminderEnabled}
        onChange={(taxReminderEnabled) => update.mutate({ taxReminderEnabled })}
      />
      {update.error && <Notice tone="bad" message={problemText(update.error)} />}
    </Section>
  );
}
