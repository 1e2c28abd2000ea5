import { createContext, type ReactNode, use, useState } from 'react';

import { useHome, useWorkplace } from '../launch/queries';

type Choice = { workplaceId: string; periodId: string } | null;

const PeriodChoice = createContext<[Choice, (choice: Choice) => void] | null>(null);

/** Home and Shifts show the same period. The choice is not saved, so the app always opens on the current one. */
export function PeriodChoiceProvider({ children }: { children: ReactNode }) {
  return <PeriodChoice value={useState<Choice>(null)}>{children}</PeriodChoice>;
}

export function useSelectedPeriod() {
  const context = use(PeriodChoice);
  if (!context) throw new Error('useSelectedPeriod needs a PeriodChoiceProvider above it');
  const [choice, setChoice] = context;
  const { id: workplaceId } = useWorkplace();
  const currentId = useHome().data?.overview?.period.id;
  const isChosen = choice?.workplaceId === workplaceId && choice.periodId !== currentId;
  const chosenId = isChosen ? choice.periodId : undefined;

  return {
    periodId: chosenId ?? currentId,
    isCurrent: !isChosen,
    home: useHome(chosenId),
    /** Choosing the current period is kept as no choice, so that it moves on with the calendar. */
    select: (periodId?: string) => setChoice(periodId && periodId !== currentId ? { workplaceId, periodId } : null),
  };
}
