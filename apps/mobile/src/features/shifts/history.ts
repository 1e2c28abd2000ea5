import type { CashEdit, ShiftChange, ShiftDetail } from '@tiptrack/core';

export type HistoryEntry = { at: string; change: ShiftChange } | { at: string; edit: CashEdit };

const isResultOf = (change: ShiftChange, edit: CashEdit) =>
  change.cause === 'cashEdit' &&
  change.at >= edit.createdAt &&
  change.lines.some((line) => line.kind === 'cash' && line.newAmount === edit.newCents);

/** Changes and cash edits as one list, newest first. An applied edit is told by the change it made, if one was kept. */
export function historyOf({ changes, cashEdits }: Pick<ShiftDetail, 'changes' | 'cashEdits'>): HistoryEntry[] {
  const untold = cashEdits.filter(
    (edit) => edit.status !== 'applied' || !changes.some((change) => isResultOf(change, edit)),
  );
  return [
    ...changes.map((change) => ({ at: change.at, change })),
    ...untold.map((edit) => ({ at: edit.resolvedAt ?? edit.createdAt, edit })),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

export const pendingEditOf = ({ cashEdit }: ShiftDetail) => (cashEdit?.status === 'sent' ? cashEdit : null);
