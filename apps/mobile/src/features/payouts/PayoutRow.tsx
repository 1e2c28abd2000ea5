import type { Payout } from '@tiptrack/core';
import { router } from 'expo-router';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { CreditCardIcon, HandCoinsIcon, LandmarkIcon, SendIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Inline } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useDestinationName } from '../destinations/names';
import { usePayoutStrings } from './strings';

const statusTones = { requested: 'warn', processing: 'warn', paid: 'good', failed: 'bad', reversed: 'bad' } as const;

export const cameToNothing = ({ status }: Payout) => status === 'failed' || status === 'reversed';

export function StatusTag({ payout: { status } }: { payout: Payout }) {
  const t = usePayoutStrings();
  return <Tag tone={statusTones[status]} label={t(`status.${status}`)} />;
}

/** "To Company card ••1234", "To Ben" or "From Ben". */
export function usePayoutTitle() {
  const t = usePayoutStrings();
  const nameOf = useDestinationName();
  return ({ direction, destination, teammateName }: Payout) =>
    t(direction === 'in' ? 'from' : 'to', { name: destination ? nameOf(destination) : teammateName });
}

function iconOf({ destination, direction }: Payout) {
  if (destination) return destination.type === 'card' ? CreditCardIcon : LandmarkIcon;
  return direction === 'in' ? HandCoinsIcon : SendIcon;
}

export function PayoutRow({ payout }: { payout: Payout }) {
  const format = useFormat();
  const titleOf = usePayoutTitle();
  const isIn = payout.direction === 'in';
  const struck = cameToNothing(payout);

  return (
    <Row
      icon={iconOf(payout)}
      title={titleOf(payout)}
      subtitle={payout.note && `“${payout.note}”`}
      figure={
        <Amount
          cents={payout.amount}
          signed={isIn}
          struck={struck}
          color={struck ? 'inkSoft' : isIn ? 'good' : 'ink'}
        />
      }
      chevron={false}
      onPress={() => router.push(`/payout/${payout.id}`)}
    >
      <Inline spread wrap>
        <Text variant="small">{format.dayAndTime(payout.createdAt)}</Text>
        <StatusTag payout={payout} />
      </Inline>
    </Row>
  );
}
