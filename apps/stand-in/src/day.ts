import { hash } from 'node:crypto';

import { instantOf, type LocalDate, partsOf, weekdayOf } from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import type { Check, Memory } from './memory.ts';
import { percentOf, poolLines, type RecordLine } from './pools.ts';
import { type Person, sellingRoles, type Venue } from './venues.ts';

const minuteMs = 60_000;
const tradeByWeekday = [1, 0.7, 0.75, 0.85, 1, 1.35, 1.45];
const tradeByMonth = [0.9, 0.95, 1, 1, 1.1, 1.15, 1.15, 1.1, 0.95, 1, 1, 1.2];
const cardFeePercent = 2.5;
const lateTipCents = 500;

/** Dice that fall the same for the same name. */
const dice = (name: string) => (what: string, low: number, high: number) =>
  low + (hash('sha256', `${name} ${what}`, 'buffer').readUInt32BE() / 2 ** 32) * (high - low);

export function checkOf(name: string, at: Date, largestSales: number): Check {
  const roll = dice(name);
  const sales = Math.round(roll('sales', 18, largestSales / 100)) * 100;
  return { at: at.toISOString(), sales, tip: Math.round((sales * roll('tip', 0.16, 0.24)) / 25) * 25 };
}

export const shiftIdOf = (date: LocalDate, employeeRef: string) => `s_${date}_${employeeRef}`;

/** A day that ran live keeps the checks that it had: a few from before the demo began, and those that came in. */
function checksOf(venue: Venue, memory: Memory, person: Person, date: LocalDate): Check[] {
  if (!sellingRoles.includes(person.role)) return [];
  const name = shiftIdOf(date, person.employeeRef);
  const live = person.employeeRef === venue.alwaysOnShift ? memory.liveDays[date] : undefined;
  const trade = (tradeByWeekday[weekdayOf(date)] ?? 1) * (tradeByMonth[partsOf(date).month - 1] ?? 1);
  const count = live ? 7 : Math.round(trade * dice(name)('checks', 13, 19));
  const firstMs = live
    ? Date.parse(live.openedAt) - 150 * minuteMs
    : instantOf(date, '17:10', venue.settings.timezone).getTime();
  const seeded = Array.from({ length: count }, (_, index) =>
    checkOf(`${name} ${index}`, new Date(firstMs + (index * (live ? 160 : 330) * minuteMs) / count), 130_00),
  );
  const late =
    memory.slips?.lateTip === name
      ? [{ at: new Date(firstMs + 340 * minuteMs).toISOString(), sales: 0, tip: lateTipCents }]
      : [];
  return [...seeded, ...late, ...(live?.checks ?? [])];
}

function workOf(venue: Venue, memory: Memory, person: Person, date: LocalDate, isOpen: boolean) {
  const shiftId = shiftIdOf(date, person.employeeRef);
  const roll = dice(shiftId);
  const checks = checksOf(venue, memory, person, date);
  const sales = checks.reduce((total, check) => total + check.sales, 0);
  const cardTips = checks.reduce((total, check) => total + check.tip, 0);
  const cashTips =
    memory.cashTips[shiftId] ?? (sales > 0 ? Math.round(roll('cash', isOpen ? 10 : 15, isOpen ? 25 : 60)) * 100 : 0);
  const hours = Math.round(roll('hours', isOpen ? 5 : 11, isOpen ? 7 : 16)) / 2;
  const partySales =
    !isOpen && person.role === 'Server' && roll('party', 0, 1) < 0.12 ? Math.round(roll('bill', 250, 600)) * 100 : 0;
  return {
    ...person,
    shiftId,
    checks,
    sales: sales + partySales,
    partySales,
    cardTips,
    cashTips,
    tips: cardTips + cashTips,
    hours,
  };
}

const percentLine = (kind: 'cardFee' | 'serviceCharge', base: number, percent: number): RecordLine[] =>
  base > 0
    ? [{ kind, amount: percentOf(base, percent) * (kind === 'cardFee' ? -1 : 1), calculation: { base, percent } }]
    : [];

/** Everyone's records for one date, pools worked out. */
export function recordsOf(venue: Venue, memory: Memory, date: LocalDate, isOpen: boolean): ShiftRecordInput[] {
  const works = (person: Person) =>
    person.weekdays.includes(weekdayOf(date)) ||
    (person.employeeRef === venue.alwaysOnShift && date in memory.liveDays);
  const workers = venue.staff.filter(works).map((person) => workOf(venue, memory, person, date, isOpen));
  const pooled = poolLines(workers, venue.rules);

  return workers.map((worker) => {
    const { shiftId, employeeRef, role, hours, cardTips, cashTips, sales } = worker;
    const isWrong = (line: RecordLine) => memory.slips?.wrongTipOut === shiftId && line.kind === 'shareOut';
    const lines = (pooled.get(worker) ?? []).map((line) =>
      isWrong(line) ? { ...line, amount: line.amount - 450 } : line,
    );
    const correction = memory.slips?.lateTip === shiftId ? 'A tip from table 12 was keyed in late' : null;
    return {
      shiftId,
      employeeRef,
      date,
      role,
      hours,
      cardTips,
      cashTips,
      sales: sales || null,
      status: isOpen ? 'open' : 'closed',
      tips: worker.checks.map(({ at, tip }, index) => ({ id: `t${index}`, at, amount: tip })),
      lines: [
        ...percentLine('serviceCharge', worker.partySales, 18),
        ...percentLine('cardFee', cardTips, cardFeePercent),
        ...lines,
      ],
      cashEdit: memory.cashEdits[shiftId],
      changeReason: shiftId in memory.cashTips ? null : correction,
    };
  });
}
