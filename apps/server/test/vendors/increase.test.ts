import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { createIncrease, IncreaseVariables } from '../../src/processors/increase/index.ts';
import { banks, fakeIncrease, fundingAccountId, signedEvent, steps } from './fakes/increase.ts';

const account = { accountNumber: '987654321', accountType: 'savings', holderName: 'María José Núñez de la Peña' };
const processorFor = (env, options?) => createIncrease(v.parse(IncreaseVariables, env), options);

async function open(routingNumber = banks.achOnly) {
  const bank = await fakeIncrease();
  const processor = processorFor(bank.env);
  const added = await processor.addBankAccount({ ...account, routingNumber });
  const destination = { ...added, fundingAccountId, holderName: account.holderName, employerName: '港' };
  return Object.assign(bank, {
    processor,
    destination,
    pay: (amount = 5000, changes = {}, key = 'key') =>
      processor.createPayout(key, { ...destination, ...changes }, amount),
    statusAfter(step) {
      bank.advance(step);
      return processor.getStatus('key');
    },
  });
}

describe('bank accounts', () => {
  test('become one token, and say whether the bank takes real-time transfers', async () => {
    await using bank = await open();
    const add = (routingNumber) => bank.processor.addBankAccount({ ...account, routingNumber });
    expect(bank.destination.instant).toBe(false);

    bank.next('POST', 'badGateway');
    expect(await add(banks.realTime)).toEqual({ token: 'external_account_1', instant: true });
    expect([await add(banks.unknown), await add(banks.wiresOnly)]).toEqual([null, null]);
    expect(bank.accounts).toMatchObject([{ funding: 'savings' }, { account_holder: 'individual' }]);
  });
});

describe('ACH', () => {
  test('is a consumer credit, paid only once it has settled', async () => {
    await using bank = await open();
    expect(await bank.processor.getStatus('key')).toBeNull();
    expect(await bank.pay()).toEqual({ state: 'processing' });
    expect(bank.transfers).toMatchObject([
      {
        amount: 5000,
        account_id: fundingAccountId,
        standard_entry_class_code: 'prearranged_payments_and_deposit',
        individual_name: 'Maria Jose Nunez de la',
        company_name: 'Employer',
      },
    ]);
    expect(await bank.statusAfter({ status: 'requires_attention' })).toEqual({ state: 'processing' });
    expect(await bank.statusAfter(steps.submitted)).toEqual({ state: 'processing', arrivesOn: '2027-01-07' });
    expect(await bank.statusAfter(steps.settled)).toEqual({ state: 'paid', arrivesOn: '2027-01-07' });
  });

  test.each([
    [steps.returned('R02', 'account_closed'), 'returned', 'accountClosed'],
    [steps.returned('R03', 'no_account'), 'returned', 'accountUnknown'],
    [steps.returned('R16', 'account_frozen_entry_returned_per_ofac_instruction'), 'returned', 'accountFrozen'],
    [steps.returned('R23', 'credit_entry_refused_by_receiver'), 'returned', 'accountRefused'],
    [steps.returned('R24', 'duplicate_entry'), 'returned', 'returned'],
    [{ status: 'rejected' }, 'failed', 'declined'],
    [{ status: 'canceled' }, 'failed', 'declined'],
  ])('that does not arrive has a reason (%#)', async (step, state, reason) => {
    await using bank = await open();
    await bank.pay();
    expect(await bank.statusAfter({ ...steps.settled, ...step })).toEqual({ state, reason });
  });
});

describe('real-time transfers', () => {
  test('are used where the bank takes them', async () => {
    await using bank = await open(banks.realTime);
    expect(await bank.pay()).toEqual({ state: 'processing' });
    expect(bank.transfers).toMatchObject([{ amount: 5000, source_account_number_id: 'account_number_1' }]);
    expect(await bank.statusAfter(steps.complete)).toEqual({ state: 'paid' });
  });

  test.each([
    ['account_closed', 'accountClosed', 'real_time_payments_transfer'],
    ['timeout', 'declined', 'real_time_payments_transfer'],
    ['transaction_type_not_supported', 'declined', 'ach_transfer'],
  ])('rejected as %s fail as %s, and the next payout is a %s', async (code, reason, type) => {
    await using bank = await open(banks.realTime);
    await bank.pay();
    expect(await bank.statusAfter(steps.rejected(code))).toEqual({ state: 'failed', reason });
    expect(await bank.pay()).toEqual({ state: 'failed', reason });
    await bank.pay(5000, {}, 'next key');
    expect(bank.transfers).toMatchObject([{}, { type }]);
  });

  test.each([{ closedRails: ['real_time_payments_transfer'] }, { accountNumbers: [] }])(
    'give way to ACH where the employer cannot send them: %j',
    async (lack) => {
      await using bank = await open(banks.realTime);
      Object.assign(bank, lack);
      await bank.pay();
      expect(bank.transfers).toMatchObject([{ type: 'ach_transfer' }]);
    },
  );
});

describe.each(['achOnly', 'realTime'])('one key makes one transfer (%s)', (kind) => {
  test('when asked many times at once, through throttling and a gateway error', async () => {
    await using bank = await open(banks[kind]);
    bank.next('POST', 'throttle', 'badGateway');
    const outcomes = await Promise.all([bank.pay(), bank.pay(), bank.pay(5000, { instant: false })]);
    expect(outcomes.map(({ state }) => state)).toEqual(['processing', 'processing', 'processing']);
    expect(bank.transfers).toHaveLength(1);
  });

  test('when the answer is lost, though the transfer emptied the account', async () => {
    await using bank = await open(banks[kind]);
    bank.next('POST', 'loseAnswer');
    const impatient = processorFor(bank.env, { timeoutMs: 1500 });
    await expect(impatient.createPayout('key', bank.destination, 100_000)).rejects.toThrow('Increase timed out');
    expect(await bank.pay(100_000)).toEqual({ state: 'processing' });
    expect(bank.transfers).toHaveLength(1);
  });

  test('when an earlier attempt lands between the look-up and the balance', async () => {
    await using bank = await open(banks[kind]);
    bank.next('balance', () => bank.pay(100_000));
    expect(await bank.pay(100_000)).toEqual({ state: 'processing' });
    expect(bank.transfers).toHaveLength(1);
  });

  test('when the key is known but not yet listed, which is no failure', async () => {
    await using bank = await open(banks[kind]);
    await bank.pay();
    bank.listsLag = true;
    await expect(bank.pay(5000, { holderName: 'Renamed' })).rejects.toThrow('knows the key');
    expect(bank.transfers).toHaveLength(1);
  });
});

describe('refusals', () => {
  test('a short funding account sends nothing, also when it is emptied at the last moment', async () => {
    await using bank = await open();
    const short = { state: 'failed', reason: 'employerFundsShort' };
    expect(await bank.processor.fundingBalance(fundingAccountId)).toBe(100_000);
    expect(await bank.pay(100_001)).toEqual(short);
    bank.next('POST', () => (bank.balance = 4999));
    expect(await bank.pay(5000)).toEqual(short);
    expect(bank.transfers).toEqual([]);
  });

  test('a missing or unknown funding account declines', async () => {
    await using bank = await open();
    for (const id of [null, 'account_other']) {
      expect(await bank.pay(5000, { fundingAccountId: id })).toEqual({ state: 'failed', reason: 'declined' });
    }
    await expect(bank.processor.fundingBalance('account_other')).rejects.toThrow('no account');
  });

  test.each([0, -5000])('%i cents never reach the bank', async (amount) => {
    await using bank = await open();
    await expect(bank.pay(amount)).rejects.toThrow('above zero');
    expect(bank.transfers).toEqual([]);
  });

  test('a refused API key leaves the outcome unknown', async () => {
    await using bank = await open();
    const processor = processorFor({ ...bank.env, INCREASE_API_KEY: 'revoked' });
    await expect(processor.createPayout('key', bank.destination, 5000)).rejects.toThrow('refused the token');
  });
});

test("a callback gives its transfer's key only if it is signed and fresh", async () => {
  await using bank = await open();
  await bank.pay();
  const read = (callback) => bank.processor.readCallback(callback);
  const genuine = bank.advance(steps.settled);

  expect(await read(genuine)).toEqual({ key: 'key' });
  expect(await read(signedEvent({ type: 'account', id: fundingAccountId }))).toBeNull();
  expect(await read({ ...genuine, rawBody: `${genuine.rawBody} ` })).toBe('forged');
  expect(await read({ ...genuine, headers: {} })).toBe('forged');
  expect(await read(signedEvent(bank.transfers[0], new Date(0)))).toBe('forged');
});

test('only the sandbox counts as test money', () => {
  const env = { INCREASE_API_KEY: 'key', INCREASE_WEBHOOK_SECRET: 'secret' };
  expect(processorFor(env).test).toBe(false);
  expect(processorFor({ ...env, INCREASE_URL: 'https://sandbox.increase.com/' }).test).toBe(true);
});
