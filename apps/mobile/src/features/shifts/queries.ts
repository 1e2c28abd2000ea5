import { useQuery } from '@tanstack/react-query';
import { CashEdit, type Cents, listOf, Question, type QuestionRequest, Shift, ShiftDetail } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';
import { useChange } from '../../ui/Form';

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

export function useEditCash(id: string) {
  return useChange((cashTips: Cents) => api.post(`${pathOf(id)}/cash`, CashEdit, { cashTips }));
}

export function useAskQuestion(id: string) {
  return useChange((question: QuestionRequest) => api.post(`${pathOf(id)}/questions`, Question, question));
}
