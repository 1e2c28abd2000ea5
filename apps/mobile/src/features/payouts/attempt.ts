import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Cents, listOf, Payout, type PayoutRequest } from '@tiptrack/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import * as v from 'valibot';

import { api, ApiError } from '../../platform/api';
import { haptics } from '../../platform/haptics';
import { newId } from '../../platform/ids';
import { useUserValue } from '../../platform/storage';
import { useWorkplaceId } from '../../platform/workplace';
import { useConfirmIdentity } from '../lock/useConfirmIdentity';
import { payoutKey } from './queries';

/** Dismissing its notice keeps the key, since the request may still be on its way. */
const Attempt = v.object({ key: v.string(), amount: Cents, dismissed: v.optional(v.boolean()) });

/** The server has read the request and made nothing. After any other failure, the payout may exist. */
const isRefusal = (error: unknown) => error instanceof ApiError && error.status === 422;

/** A payout that was sent and never answered, and what the server has under its key. */
export function useUnansweredPayout({ paused = false } = {}) {
  const workplace = useWorkplaceId();
  const [attempt, setAttempt] = useUserValue(`payoutAttempt.${workplace}`, Attempt);
  const lookup = useQuery({
    queryKey: [workplace, 'payoutByKey', attempt?.key],
    queryFn: () => api.get('/payouts', listOf(Payout), { workplace, key: attempt?.key }),
    enabled: Boolean(attempt) && !paused,
    staleTime: 0,
    meta: { topics: ['money'] },
  });
  return { attempt, setAttempt, found: attempt ? lookup.data?.items[0] : undefined };
}

/**
 * Makes one payout, however often Confirm is tapped and whatever the connection does, and then opens it.
 * Its key is on disk before anything is sent and stays there until the server has answered. Until then every
 * request reuses it, so the server either repeats the first payout or refuses the key.
 */
export function useMakePayout() {
  const client = useQueryClient();
  const workplace = useWorkplaceId();
  const confirmIdentity = useConfirmIdentity();
  // Not state, since several taps can land before the next render.
  const busy = useRef(false);
  const [sending, setSending] = useState(false);
  const { attempt, setAttempt, found } = useUnansweredPayout({ paused: sending });

  const send = useMutation({
    async mutationFn(request: PayoutRequest) {
      const key = attempt?.key ?? newId();
      await setAttempt({ key, amount: request.amount });
      return api.post('/payouts', Payout, request, { params: { workplace }, headers: { 'Idempotency-Key': key } });
    },
    async onError(error) {
      haptics.error();
      void client.invalidateQueries({ queryKey: [workplace] });
      if (isRefusal(error)) await setAttempt(undefined);
      setSending(false);
      busy.current = false;
    },
  });
  // Remembered, since `found` goes with the key, and the form must not open for a second payout as it leaves.
  const [made, setMade] = useState<Payout>();
  if (!made && (send.data ?? found)) setMade(send.data ?? found);

  const openMade = useEffectEvent((id: string) => {
    haptics.success();
    client.setQueryData(payoutKey(workplace, id), made);
    void client.invalidateQueries({ queryKey: [workplace] });
    router.replace({ pathname: '/payout/[id]', params: { id, ...(!send.data && { earlier: '1' }) } });
    void setAttempt(undefined);
  });
  const madeId = made?.id;
  useEffect(() => {
    if (madeId) openMade(madeId);
  }, [madeId]);

  async function confirm(request: PayoutRequest) {
    if (busy.current || made) return;
    busy.current = true;
    busy.current = await confirmIdentity();
    if (!busy.current) return;
    setSending(true);
    send.mutate(request);
  }

  return {
    confirm,
    sending,
    error: send.error,
    isMade: made !== undefined,
    unanswered: sending || attempt?.dismissed ? null : attempt,
  };
}
