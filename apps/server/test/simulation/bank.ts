/** A payout processor that times out, gives stale answers, and leaves each callback to the simulation. */
export function unreliableBank(oneIn: (count: number) => boolean) {
  const transfers = new Map();
  const callbacks = [];

  function answer(transfer) {
    if (oneIn(6)) throw new Error('Timed out.');
    const state = oneIn(6) ? transfer.states[0] : transfer.states.at(-1);
    if (state === 'failed' || state === 'returned') transfer.isKnownUndone = true;
    return { state };
  }

  return {
    transfers,
    callbacks,
    move(transfer, state) {
      transfer.states.push(state);
      callbacks.push(transfer.key);
    },
    processor: {
      name: 'local',
      test: true,
      issueCard: () => Promise.resolve({ token: 'card', last4: '1234' }),
      addBankAccount: () => Promise.resolve({ token: 'bank', instant: false }),
      createPayout: (key, _destination, amount) =>
        Promise.try(() => {
          if (oneIn(8)) throw new Error('The request never arrived.');
          if (!transfers.has(key)) transfers.set(key, { key, amount, states: ['processing'] });
          return answer(transfers.get(key));
        }),
      getStatus: (key) => Promise.try(() => (transfers.has(key) ? answer(transfers.get(key)) : null)),
      readCallback: ({ rawBody }) => Promise.resolve(JSON.parse(rawBody)),
    },
  };
}
