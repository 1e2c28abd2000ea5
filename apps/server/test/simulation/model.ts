// The money rules from first principles. It imports nothing, so it shares no code with the product.

export const terms = { limitPercent: 80, dailyLimit: 25_000 };
const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);
export const weekOf = (day) => Math.floor(day / 7);

const dayMs = 86_400_000;
const chicago = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/Chicago',
  dateStyle: 'short',
  timeStyle: 'short',
});
const thursdayHolidays = new Set(['2027-11-11', '2027-11-25']);

/** Days count from a Monday. A week is paid on the next Thursday and cut off two days before. */
export function calendarFrom(monday: string) {
  const dateOf = (day) => new Date(Date.parse(monday) + day * dayMs).toISOString().slice(0, 10);
  const cutoffDay = (week) => week * 7 + (thursdayHolidays.has(dateOf(week * 7 + 10)) ? 7 : 8);
  function at(instant: Date) {
    const [date, time] = chicago.format(instant).split(' ');
    const today = (Date.parse(date) - Date.parse(monday)) / dayMs - (time < '04:00' ? 1 : 0);
    const week = weekOf(today);
    return { today, openWeek: week > 0 && today < cutoffDay(week - 1) ? week - 1 : week };
  }
  return { dateOf, at };
}

export const emptyBooks = () => ({ shifts: [], draws: [], statements: [], settledWeeks: 0, finalWeek: -1 });

const owedThrough = ({ shifts }, week) => total(shifts, (shift) => (weekOf(shift.day) <= week ? shift.owed : 0));
const drawnThrough = ({ draws }, week) => total(draws, (draw) => (draw.week <= week && !draw.undone ? draw.amount : 0));
const paychecksOf = ({ statements }) => total(statements, ({ paycheck }) => paycheck);
const coveredWeek = ({ settledWeeks, finalWeek }) => Math.max(settledWeeks - 1, finalWeek);

/** A paycheck is all that was ever owed, less all that was ever paid. */
function withStatement(books, heading) {
  const owed = owedThrough(books, coveredWeek(books));
  const paycheck = Math.max(0, owed - paychecksOf(books) - drawnThrough(books, coveredWeek(books)));
  return { ...books, statements: [...books.statements, { ...heading, owed, paycheck }] };
}

export function settled(books, { openWeek }) {
  const week = books.settledWeeks;
  return week < openWeek ? settled(withStatement({ ...books, settledWeeks: week + 1 }, { week }), { openWeek }) : books;
}

export const withFinalStatement = (books, { today }) => withStatement({ ...books, finalWeek: weekOf(today) }, {});

/** The terms of the invariant. */
export function ledgerOf(books) {
  const stated = books.statements.at(-1)?.owed ?? 0;
  const [settledOwed, paychecks, paidOut] = [
    owedThrough(books, coveredWeek(books)),
    paychecksOf(books),
    drawnThrough(books, Infinity),
  ];
  return { settledOwed, late: settledOwed - stated, paychecks, paidOut, drawn: paidOut + paychecks - stated };
}

export function balanceOf(stored, now) {
  const books = settled(stored, now);
  const { drawn, late } = ledgerOf(books);
  const open = books.shifts.filter((shift) => weekOf(shift.day) > coveredWeek(books));
  const base = total(open, ({ day, owed, withheld }) => (day < now.today || owed < withheld ? owed - withheld : 0));
  const allowed = base > 0 ? Math.floor((base * terms.limitPercent) / 100) : base;
  const takenToday = total(books.draws, ({ day, amount, undone }) =>
    day === now.today && amount > 0 && !undone ? amount : 0,
  );
  return {
    available: Math.max(0, allowed - drawn + Math.min(0, late)),
    shortfall: Math.max(0, drawn - late - total(open, ({ owed }) => owed)),
    dailyRemaining: terms.dailyLimit - takenToday,
  };
}
