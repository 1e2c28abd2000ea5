import { exportFormats, type TaxExport } from '@tiptrack/core';

import { useOnline } from '../../platform/connection';
import { useProblemText } from '../../platform/problems';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useExport } from './queries';
import { useTaxStrings } from './strings';

/** A row for each record, with a button for each format. */
export function Exports({
  records,
  ...scope
}: Omit<TaxExport, 'record' | 'format'> & { records: TaxExport['record'][] }) {
  const t = useTaxStrings();
  const online = useOnline();
  const problemText = useProblemText();
  const { mutate, isPending, variables, error } = useExport();
  return (
    <Stack gap="sm">
      {records.map((record) => (
        <Row
          key={record}
          title={t(`record.${record}`)}
          trailing={exportFormats.map((format) => (
            <Button
              compact
              key={format}
              variant="tinted"
              label={format.toUpperCase()}
              aria-label={t('export', { record: t(`record.${record}`), format: format.toUpperCase() })}
              busy={isPending && variables.record === record && variables.format === format}
              disabled={!online}
              onPress={() => !isPending && mutate({ ...scope, record, format })}
            />
          ))}
        />
      ))}
      {!online && <Notice tone="warn" message={t('offline')} />}
      {online && error && <Notice tone="bad" message={problemText(error)} />}
    </Stack>
  );
}
