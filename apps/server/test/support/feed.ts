import { randomBytes, randomUUID } from 'node:crypto';

import { fastify } from 'fastify';
import { Webhook } from 'standardwebhooks';

/** A tip system that speaks the open feed and says exactly what a test tells it to. */
export async function startFeed() {
  const log = [];
  const feed = {
    url: '',
    token: randomUUID(),
    webhookSecret: `whsec_${randomBytes(24).toString('base64')}`,
    employees: [
      { employeeRef: 'ana', email: 'ana@example.com', displayName: 'Ana Reyes', role: 'Server', active: true },
      { employeeRef: 'ben', email: 'ben@example.com', displayName: 'Ben Okafor', role: 'Busser', active: true },
      { employeeRef: 'cam', email: 'cam@example.com', displayName: 'Cam Lindqvist', role: 'Cook', active: true },
      {
        employeeRef: 'meg',
        email: 'meg@example.com',
        displayName: 'Meg Tran',
        role: 'Manager',
        active: true,
        manager: true,
      },
    ],
    rules: [],
    finalizedThrough: null,
    pageSize: 500,
    /** Called before each request. Returning a status answers with it, as an outage would. */
    intercept: (_request): unknown => undefined,
    /** Returning a reason rejects the edit with 422. */
    reviewCashEdit: (_edit) => undefined,
    cashEdits: [],
    payouts: [],
    statements: new Map(),

    /** Adds records, or anything else, to what `/shifts` serves. */
    put(...records) {
      for (const record of records) log.push(record);
    },
    latest: (shiftId) => log.findLast((record) => record?.shiftId === shiftId),

    signedWebhook(shiftId = 'any') {
      const [id, now, body] = [randomUUID(), new Date(), JSON.stringify({ type: 'shift.updated', shiftId })];
      const headers = {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': new Webhook(feed.webhookSecret).sign(id, now, body),
      };
      return { method: 'POST', headers, body };
    },
    close: () => server.close(),
  };

  const server = fastify({ forceCloseConnections: true, bodyLimit: 50_000_000 });
  server.addHook('onRequest', async (request, reply) => {
    const status = request.headers.authorization === `Bearer ${feed.token}` ? await feed.intercept(request) : 401;
    return status ? reply.status(status).send({}) : undefined;
  });
  server.get('/employees', () => ({ items: feed.employees }));
  server.get('/rules', () => ({ items: feed.rules }));
  server.get('/payroll', () => ({ finalizedThrough: feed.finalizedThrough }));
  server.get('/shifts', ({ query }) => {
    const from = Number(query.cursor ?? 0);
    const items = log.slice(from, from + feed.pageSize);
    return { items, cursor: String(from + items.length), hasMore: from + items.length < log.length };
  });
  server.post('/shifts/:shiftId/cash', ({ params, body }, reply) => {
    const edit = { ...body, ...params };
    const reason = feed.reviewCashEdit(edit);
    feed.cashEdits.push(edit);
    return reply.status(reason ? 422 : 202).send({ reason });
  });
  server.put('/payouts/:id', ({ body }) => ({ count: feed.payouts.push(body) }));
  server.put('/statements/:start', ({ params, body }) => ({ count: feed.statements.set(params.start, body).size }));

  feed.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return feed;
}
