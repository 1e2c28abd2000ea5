import { EmptyState } from '../../ui/EmptyState';
import { ReceiptTextIcon } from '../../ui/icons';
import { QueryState } from '../../ui/QueryState';
import { ListScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { DestinationList } from '../destinations/DestinationRow';
import { useDestinations } from '../destinations/queries';
import { PayoutRow } from '../payouts/PayoutRow';
import { useBalance, usePayouts } from '../payouts/queries';
import { BalanceBand } from './BalanceBand';
import { BalanceLinks } from './BalanceLinks';
import { MoneyNotices } from './MoneyNotices';
import { useMoneyStrings } from './strings';

export function MoneyScreen() {
  const t = useMoneyStrings();
  const balance = useBalance();
  const destinations = useDestinations();
  const payouts = usePayouts();
  const items = payouts.data?.pages.flatMap((page) => page.items) ?? [];
  const query = {
    ...balance,
    error: balance.error ?? payouts.error,
    refetch: () => Promise.all([balance.refetch(), destinations.refetch(), payouts.refetch()]),
  };

  return (
    <ListScreen
      title={t('title')}
      query={query}
      band={balance.data && <BalanceBand balance={balance.data} />}
      items={items}
      keyOf={(payout) => payout.id}
      renderItem={(payout) => <PayoutRow payout={payout} />}
      onEndReached={() => payouts.hasNextPage && !payouts.isFetchingNextPage && void payouts.fetchNextPage()}
      after={
        balance.data && (
          <QueryState query={payouts}>
            {() =>
              items.length === 0 && (
                <EmptyState icon={ReceiptTextIcon} title={t('empty.title')} message={t('empty.message')} />
              )
            }
          </QueryState>
        )
      }
    >
      <QueryState query={query}>
        {(figures) => (
          <>
            <MoneyNotices balance={figures} />
            <BalanceLinks balance={figures} />
            <Section title={t('destinations')}>
              <QueryState query={destinations} skeleton={<SkeletonRows count={2} />}>
                {(loaded) => <DestinationList destinations={loaded.items} />}
              </QueryState>
            </Section>
            <Text variant="label" role="heading" aria-level={2}>
              {t('payouts')}
            </Text>
          </>
        )}
      </QueryState>
    </ListScreen>
  );
}
