import { addDays, businessDayOf, startOfBusinessDay, type User, type Workplace } from '@tiptrack/core';
import { useEffect, useEffectEvent } from 'react';

import { useOnline } from '../../platform/connection';
import { savedLanguage, setLanguage, useLocale } from '../../platform/i18n';
import { queryClient, refetchTopics } from '../../platform/query-client';
import { useSavedValue } from '../../platform/storage';
import { useUpdateUser } from './queries';

/** A language picked on this phone goes to the account, for its mails and notifications. Otherwise the account's is used. */
export function useAccountLanguage(user: User | undefined) {
  const locale = useLocale();
  const online = useOnline();
  const unsent = useSavedValue(savedLanguage)?.unsent ?? false;
  const { mutate } = useUpdateUser();

  const reconcile = useEffectEvent(() => {
    if (!user) return;
    if (!unsent) {
      if (user.locale !== locale) setLanguage(user.locale, { unsent: false });
    } else if (user.locale === locale) {
      setLanguage(locale, { unsent: false });
    } else if (online) {
      // The server words some of what the screens show.
      mutate({ locale }, { onSuccess: () => void queryClient.invalidateQueries() });
    }
  });
  useEffect(() => reconcile(), [user, locale, unsent, online]);
}

/** "Today", the period and the balance all change when the business day does, and no event says so. */
export function useNewBusinessDay(workplace: Workplace | undefined) {
  useEffect(() => {
    if (!workplace) return;
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      const now = new Date();
      const tomorrow = startOfBusinessDay(addDays(businessDayOf(now, workplace), 1), workplace);
      // A little late, in case this clock is ahead of the server's.
      timer = setTimeout(turn, tomorrow.getTime() - now.getTime() + 5000);
    };
    const turn = () => {
      void refetchTopics(['shifts', 'money']);
      wait();
    };
    wait();
    return () => clearTimeout(timer);
  }, [workplace]);
}
