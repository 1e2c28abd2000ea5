import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CashEdit, type Cents, Question, type QuestionRequest, Shift, ShiftDetail, listOf } from '@tiptrack/core';

import { api } from '../../platform/api';
import { haptics } from '../../platform/haptics';
import { useWorkplaceId } from '../../platform/workplace';

const pathOf = (shiftId: string) => `/shifts/${encodeURIComponent(shiftId)}`;

export function useShifts(period: string | undefined) {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'shifts', period],
    queryFn: () => api.get('/shifts', listOf(Shift), { workplace, period }),
    enabled: period !== undefined,
    meta: { topics: ['shifts'] },
  });
}

export function useShift(id: string) {
  return useQuery({
    queryKey: [useWorkplaceId(), 'shift', id],
    queryFn: () => api.get(pathOf(id), ShiftDetail),
    meta: { topics: ['shifts'] },
  });
}

/** It succeeds once the shift has been read again, so that the screen behind the form already shows the change. */
function useShiftMutation<Input>(send: (input: Input) => Promise<unknown>) {
  const client = useQueryClient();
  const workplace = useWorkplaceId();
  return useMutation({
    mutationFn: send,
    onSuccess: async () => {
      haptics.success();
      await client.invalidateQueries({ queryKey: [workplace] });
    },
    onError: () => {
      haptics.error();
      void client.invalidateQueries({ queryKey: [workplace, 'shift'] });
    },
  });
}

export function useEditCash(id: string) {
  return useShiftMutation((cashTips: Cents) => api.post(`${pathOf(id)}/cash`, CashEdit, { cashTips }));
}

export function useAskQuestion(id: string) {
  return useShiftMutation((question: QuestionRequest) => api.post(`${pathOf(id)}/questions`, Question, question));
}
