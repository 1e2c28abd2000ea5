import type { Destination } from '@tiptrack/core';
import { router } from 'expo-router';

import { useFormat } from '../../platform/format';
import { CreditCardIcon, LandmarkIcon, PlusIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { useArrival, useDestinationName } from './names';
import { useDestinationStrings } from './strings';

interface DestinationRowProps {
  destination: Destination;
  onPress?: () => void;
  selected?: boolean;
  disabled?: boolean;
}

export function DestinationRow({ destination, ...row }: DestinationRowProps) {
  const t = useDestinationStrings();
  const format = useFormat();
  const nameOf = useDestinationName();
  const arrivalOf = useArrival();
  const { type, verified, disabled, heldUntil, arrivesOn } = destination;
  const hold = !verified && heldUntil && t('held', { time: format.dayAndTime(heldUntil) });

  return (
    <Row
      {...row}
      icon={type === 'card' ? CreditCardIcon : LandmarkIcon}
      title={nameOf(destination)}
      subtitle={disabled ? t('disabled') : hold || arrivalOf(arrivesOn)}
    />
  );
}

export function AddBankRow() {
  const t = useDestinationStrings();
  return (
    <Row
      icon={PlusIcon}
      color="accent"
      title={t('add.title')}
      chevron={false}
      onPress={() => router.push('/bank-accounts/new')}
    />
  );
}

/** Bank accounts open to be renamed or removed. The company card has nothing to change. */
export function DestinationList({ destinations }: { destinations: Destination[] }) {
  return (
    <>
      {destinations.map((destination) => (
        <DestinationRow
          key={destination.id}
          destination={destination}
          onPress={destination.type === 'bank' ? () => router.push(`/bank-accounts/${destination.id}`) : undefined}
        />
      ))}
      <AddBankRow />
    </>
  );
}
