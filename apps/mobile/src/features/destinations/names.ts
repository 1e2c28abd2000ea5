import type { Destination, LocalDate } from '@tiptrack/core';

import { useFormat } from '../../platform/format';
import { useDestinationStrings } from './strings';

/** A card's label is the server's, so it is put in the user's language. */
export function useDestinationName() {
  const t = useDestinationStrings();
  return ({ type, label, last4 }: Pick<Destination, 'type' | 'label' | 'last4'>) =>
    `${type === 'card' ? t('card') : label} ••${last4}`;
}

export function useArrival() {
  const t = useDestinationStrings();
  const format = useFormat();
  return (day: LocalDate | null) => (day ? t('arrivesOn', { day: format.weekdayAndDay(day) }) : t('arrivesSoon'));
}
