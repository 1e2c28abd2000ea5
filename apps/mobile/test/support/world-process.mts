// The real server, in a process of its own, since Jest cannot load it. It runs the calls that server.ts sends.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { startWorld } from '../../../server/test/support/world.ts';

// In place of Expo's push service.
const pushed = [];
const expo = createServer((request, response) => {
  void json(request).then(([message]) => {
    pushed.push(message);
    response.end(JSON.stringify({ data: [{ status: 'ok', id: `ticket${pushed.length}` }] }));
  });
});
await once(expo.listen(0, '127.0.0.1').unref(), 'listening');
process.env.EXPO_BASE_URL = `http://127.0.0.1:${expo.address().port}`;

const world = await startWorld({ embedded: true, now: new Date().toISOString(), ...JSON.parse(process.argv[2]) });
const people = new Map();

/** A new employee with an account and $80 available. */
async function hire(name) {
  const email = `${name}@example.com`;
  world.feed.employees.push({ employeeRef: name, email, displayName: name, role: 'Server', active: true });
  await world.shifts({ employeeRef: name, cardTips: 8000 });
  const person = await world.signUp(name);
  people.set(name, person);
  return { email, password: person.password, today: world.date() };
}

const calls = {
  hire,
  shifts: world.shifts,
  advance: world.advance,
  pushed: async () => pushed.splice(0),
  async as(name, method, ...input) {
    const result = await people.get(name)[method](...input);
    await world.settle();
    return result;
  },
};

process.on('message', ({ id, name, input }) => {
  calls[name](...input).then(
    (result) => process.send({ id, result }),
    (error) => process.send({ id, error: error.stack }),
  );
});
process.on('disconnect', () => void world.close());
process.send({ url: world.url });
