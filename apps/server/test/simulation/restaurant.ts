import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { minute, password, second } from '../support/index.ts';
import { balanceOf, emptyBooks, settled, weekOf, withFinalStatement } from './model.ts';

const tipOut = 2500;

export async function hire(world, name) {
  const client = await world.signUp(name);
  const account = { label: 'Bank', routingNumber: '231380104', accountNumber: '12345678', password };
  const destinationId = (await client.post('/destinations', account)).body.id;
  const { id } = await world.db
    .selectFrom('employments')
    .select('id')
    .where('employeeRef', '=', name)
    .executeTakeFirst();
  return { name, id, client, destinationId, active: true, books: emptyBooks() };
}

/** What can happen, each done to the real server and noted in the model's books. `below(n)` is a seeded whole number. */
export function happenings({ world, people, bank, calendar, below }) {
  const now = () => calendar.at(world.clock.now());
  const oneOfLast = (count, items) => items.at(-1 - below(Math.max(1, Math.min(count, items.length))));
  const teammateOf = (person) =>
    oneOfLast(
      9,
      people.filter((other) => other !== person),
    );
  const edits = [];
  const pendingEditOf = (shift) => edits.find((edit) => edit.shift === shift && edit.status === 'sent');

  /** Only a sync settles, so between syncs a period can be cut off and still unsettled. */
  async function sync() {
    expect(await world.sync()).toMatchObject({ error: null, setAside: 0 });
    for (const person of people) person.books = settled(person.books, now());
  }

  /** The record goes out, and at times a stale one after it. */
  function report(person, shift, changes, more = {}) {
    const before = { ...shift };
    Object.assign(shift, changes, { version: shift.version + 1 });
    const isVoid = shift.status === 'voided';
    if (isVoid) Object.assign(pendingEditOf(shift) ?? {}, { status: 'rejected' });
    const hasTypedCash = edits.some((edit) => edit.shift.day === shift.day && edit.status !== 'rejected');
    const rise = shift.shareIn - (before.status === 'closed' ? before.shareIn : 0);
    shift.withheld = isVoid ? 0 : Math.max(0, Math.min(shift.shareIn, shift.withheld + rise));
    for (const each of people.flatMap(({ books }) => books.shifts))
      if (each.day === shift.day && !hasTypedCash) each.withheld = 0;
    shift.owed = isVoid ? 0 : shift.cardTips + shift.shareIn - tipOut;

    const { shiftId, version, status, cardTips, cashTips, shareIn, day } = shift;
    const lines = [
      { kind: 'shareOut', amount: -tipOut },
      { kind: 'shareIn', amount: shareIn },
    ];
    const record = world.record({
      shiftId,
      version,
      status,
      cardTips,
      cashTips,
      lines,
      employeeRef: person.name,
      date: calendar.dateOf(day),
      cashEdit: undefined,
      ...more,
    });
    world.feed.put(record, ...(below(5) === 0 ? [{ ...record, version: version - 1, cardTips: 99_999 }] : []));
    return sync();
  }
  const figures = () => ({ status: 'closed', cardTips: below(20_000), shareIn: below(3000) });

  async function draw(person, target, isAllowed) {
    const { available, dailyRemaining } = balanceOf(person.books, now());
    const most = Math.min(available, dailyRemaining);
    const amount = Math.max(100, [most, most + 1, below(most + 1), below(most + 1)][below(4)]);
    const [request, key] = [{ ...target, amount }, randomUUID()];
    const { status, body } = await person.client.pay(request, key);
    expect(status).toBe(isAllowed && person.active && amount <= most ? 201 : 422);
    if (status !== 201) return undefined;
    if (below(4) === 0)
      expect(await person.client.pay(request, key)).toMatchObject({ status: 200, body: { id: body.id } });
    await world.settle();
    return { id: body.id, amount, day: now().today, week: now().openWeek };
  }

  function moveTransfer(from, to) {
    const recent = people
      .flatMap(({ books }) => books.draws)
      .filter(({ day }) => from === 'processing' || day > now().today - 6);
    const transfer = oneOfLast(
      99,
      recent.flatMap((each) => (each.transfer?.states.at(-1) === from ? [each.transfer] : [])),
    );
    if (transfer) bank.move(transfer, to);
  }

  return {
    work(person) {
      const day = Math.max(0, now().today - (below(10) === 0 ? below(20) : below(3)));
      const shift = { shiftId: randomUUID(), day, version: 0, cashTips: below(9000), withheld: 0 };
      person.books.shifts.push(shift);
      return report(person, shift, figures());
    },
    correct: (person, shift = oneOfLast(8, person.books.shifts)) => shift && report(person, shift, figures()),
    void: (person, shift = oneOfLast(8, person.books.shifts)) => shift && report(person, shift, { status: 'voided' }),

    async editCash(person, shift = oneOfLast(3, person.books.shifts)) {
      if (!shift || edits.filter((edit) => edit.shift === shift).length === 20) return;
      const { id } = await world.db
        .selectFrom('shifts')
        .select('id')
        .where('externalId', '=', shift.shiftId)
        .executeTakeFirst();
      const cashTips = shift.cashTips + 1 + below(40_000);
      const { status, body } = await person.client.post(`/shifts/${id}/cash`, { cashTips });
      expect(status === 202).toBe(
        shift.status === 'closed' && weekOf(shift.day) >= now().openWeek && !pendingEditOf(shift),
      );
      if (status === 202) edits.push({ editId: body.id, person, shift, cashTips, status: 'sent' });
      await world.settle();
    },
    /** Applied cash raises a teammate's share of that day. */
    async answerCashEdit(_, edit = edits.find(({ status }) => status === 'sent')) {
      if (!edit) return;
      const { editId, person, shift, cashTips } = edit;
      edit.status = below(4) === 0 ? 'rejected' : 'applied';
      await report(person, shift, edit.status === 'applied' && { cashTips }, {
        cashEdit: { editId, status: edit.status },
      });
      const teammate = teammateOf(person);
      const shared = teammate.books.shifts.find(({ day, status }) => day === shift.day && status === 'closed');
      if (shared) await report(teammate, shared, { shareIn: shared.shareIn + Math.floor(cashTips / 10) });
    },

    async take(person) {
      const made = await draw(person, { type: 'early', destinationId: person.destinationId }, true);
      if (!made) return;
      person.books.draws.push({
        ...made,
        isEarly: true,
        get transfer() {
          return bank.transfers.get(`payout-${made.id}`);
        },
        get undone() {
          return this.transfer?.isKnownUndone;
        },
      });
    },
    async send(person, teammate = teammateOf(person)) {
      const made = await draw(person, { type: 'peer', recipientId: teammate.id }, teammate.active);
      if (!made) return;
      person.books.draws.push(made);
      teammate.books.draws.push({ ...made, amount: -made.amount });
    },

    bankPays: () => moveTransfer('processing', 'paid'),
    bankDeclines: () => moveTransfer('processing', 'failed'),
    bankReturns: () => moveTransfer('paid', 'returned'),
    /** Any waiting callback, so late and out of order. It is lost, delivered, or delivered now and again later. */
    async callBack() {
      const [key] = bank.callbacks.splice(below(bank.callbacks.length || 1), 1);
      const fate = below(3);
      if (!key || fate === 0) return;
      if (fate === 1) bank.callbacks.push(key);
      await world.nobody.post('/webhooks/processor', { key });
      await world.advance(second);
    },

    /** Someone leaves, at times with a final statement, or whoever had left comes back. */
    async turnOver(someone, person = people.find(({ active }) => !active) ?? someone) {
      person.active = !person.active;
      const final = !person.active && below(2) === 0;
      await world.run(person.active ? 'employee activate' : 'employee deactivate', { employee: person.name, final });
      if (final) person.books = withFinalStatement(person.books, now());
    },
    async wait() {
      await world.advance((1 + below(26 * 60)) * minute);
      await world.jobs.run('check-overdue-payouts');
      await world.settle();
    },
  };
}
