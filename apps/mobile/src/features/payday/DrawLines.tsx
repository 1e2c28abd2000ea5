import type { StatementFigures } from '@tiptrack/core';

import { BillTerm } from '../../ui/Bill';
import { usePaydayStrings } from './strings';

type Draws = Pick<StatementFigures, 'paidEarly' | 'teammateOut' | 'teammateIn' | 'carriedOver'>;

/** What has moved ahead of the paycheck, which the balance and a statement both take into account. */
export function DrawLines({ draws }: { draws: Draws }) {
  const t = usePaydayStrings();
  return (
    <>
      <BillTerm minus label={t('line.paidEarly')} cents={draws.paidEarly} />
      <BillTerm minus label={t('line.teammateOut')} cents={draws.teammateOut} />
      <BillTerm label={t('line.teammateIn')} cents={draws.teammateIn} />
      <BillTerm minus label={t('line.carriedOver')} cents={draws.carriedOver} />
    </>
  );
}
