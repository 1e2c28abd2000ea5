import { randomUUID } from 'node:crypto';

import Fastify from 'fastify';

import { breaches } from './contract.ts';

export class Refused extends Error {
  status;
  body;

  constructor(status, body) {
    super(`Refused with ${status}`);
    this.status = status;
    this.body = body;
  }
}

/** Two to a page, whatever was asked for, so that every list is paged. */
export function pageOf(items, cursor) {
  const [from, to] = [Number(cursor ?? 0), Number(cursor ?? 0) + 2];
  return { items: items.slice(from, to), next: to < items.length ? String(to) : null };
}

/** Posts a vendor's webhook, and gives the status of the answer. */
export async function post(url, { headers, rawBody }) {
  const sent = { method: 'POST', headers: { 'content-type': 'application/json', ...headers }, body: rawBody };
  return (await fetch(url, sent)).status;
}

const never = () => new Promise(() => {});

/**
 * A vendor's API on loopback. `routes` maps "GET /path/:id" to a function of the request. `refusals` are the
 * vendor's bodies for 401 and 429. Disposing of it fails the test if its traffic broke the vendor's spec.
 */
export async function serve({ vendor, routes, refusals, beyondSpec = [] }) {
  const app = Fastify({ forceCloseConnections: true });
  const token = `token-${randomUUID()}`;
  const exchanges = [];
  const faults = [];

  async function answerTo(request, handle, fault) {
    if (fault === 'timeOut') return never();
    try {
      if (request.headers.authorization !== `Bearer ${token}`) throw new Refused(401, refusals[401]);
      if (fault === 'throttle') throw new Refused(429, refusals[429]);
      if (typeof fault === 'function') await fault();
      return { status: 200, answer: structuredClone(handle(request)) };
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      return { status: error.status, answer: error.body };
    }
  }

  for (const [name, handle] of Object.entries(routes)) {
    const [method, route] = name.split(' ');
    async function handler(request, reply) {
      const place = faults.findIndex(({ on }) => name.includes(on));
      const fault = place < 0 ? null : faults.splice(place, 1)[0].fault;
      const { status, answer } = await answerTo(request, handle, fault);
      exchanges.push({ name, method, route, query: request.query, body: request.body, status, answer });

      if (fault === 'loseAnswer') return never();
      if (fault === 'badGateway') return reply.status(502).send('Bad gateway');
      return reply.status(status).send(answer);
    }
    app.route({ method, url: route, handler });
  }

  return {
    url: await app.listen({ port: 0, host: '127.0.0.1' }),
    token,
    exchanges,
    /**
     * What befalls the next request whose route holds `on`: `throttle` or `timeOut` before it is carried out,
     * `loseAnswer` or `badGateway` after, or a function to run just before it.
     */
    next: (on, ...befalls) => faults.push(...befalls.map((fault) => ({ on, fault }))),
    async [Symbol.asyncDispose]() {
      await app.close();
      const found = breaches(
        vendor,
        exchanges.filter(({ name }) => !beyondSpec.includes(name)),
      );
      if (found.length > 0) throw new Error(`Not in ${vendor}'s spec:\n${[...new Set(found)].join('\n')}`);
    },
  };
}
