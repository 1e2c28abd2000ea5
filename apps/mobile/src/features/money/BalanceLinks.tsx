import { type Balance, cents, formatMoney } from '@tiptrack/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../platform/format';
import { Bill, BillTerm } from '../../ui/Bill';
import { CalendarDaysIcon, ReceiptTextIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { DrawLines } from '../payday/DrawLines';
import { useMoneyStrings } from './strings';

export function BalanceLinks({ balance }: { balance: Balance }) {
  const t = useMoneyStrings();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { cutoffAt, periodEnd, payday } = balance.until;
  const until = { time: format.dayAndTime(cutoffAt), end: format.day(periodEnd), payday: format.weekdayAndDay(payday) };

  return (
    <View>
      <Row icon={ReceiptTextIcon} title={t('bill.title')} subtitle={t('until', until)} onPress={() => setOpen(true)} />
      <Row
        icon={CalendarDaysIcon}
        title={t('payday')}
        subtitle={t('paydayHint')}
        onPress={() => router.push('/payday')}
      />
      <Sheet visible={open} title={t('bill.title')} onClose={() => setOpen(false)}>
        <BalanceBill balance={balance} />
        <Text variant="small">{t('bill.until', until)}</Text>
        <Text variant="small">
          {t('bill.daily', { limit: formatMoney(balance.dailyLimit), left: formatMoney(balance.dailyRemaining) })}
        </Text>
      </Sheet>
    </View>
  );
}

function BalanceBill({ balance }: { balance: Balance }) {
  const t = useMoneyStrings();
  const { available, earned, paidOnShift, paycheckOnly, base, allowed, drawn, limitPercent } = balance;
  const late = cents(Math.min(0, balance.late));
  return (
    <Bill total={{ label: t('available'), cents: available }}>
      <BillTerm always label={t('bill.earned')} detail={t('bill.earnedDetail')} cents={earned} />
      <BillTerm minus label={t('bill.paidOnShift')} cents={paidOnShift} />
      <BillTerm minus label={t('bill.paycheckOnly')} detail={t('bill.paycheckOnlyDetail')} cents={paycheckOnly} />
      <BillTerm
        minus
        label={t('bill.limit')}
        detail={t('bill.limitDetail', { percent: limitPercent })}
        cents={cents(base - allowed)}
      />
      <DrawLines draws={balance} />
      <BillTerm label={t('bill.late')} cents={late} />
      <BillTerm
        label={t('bill.floor')}
        detail={t('bill.floorDetail')}
        cents={cents(available - (allowed - drawn + late))}
      />
    </Bill>
  );
}
