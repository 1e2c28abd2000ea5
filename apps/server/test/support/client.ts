import { randomUUID } from 'node:crypto';

/** Calls the API over HTTP. Each method gives `{ status, body, headers }`, and `read` the body of a 200. */
export function createClient(baseUrl: () => string, accessToken: () => string | undefined = () => undefined) {
  async function send(method, path, body?, headers = {}) {
    const token = accessToken();
    const response = await fetch(baseUrl() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      ...(body !== undefined && { body: JSON.stringify(body) }),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  async function read(path) {
    const { status, body } = await send('GET', path);
    if (status !== 200) throw new Error(`GET ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const pay = (request, key = randomUUID()) => send('POST', '/payouts', request, { 'idempotency-key': key });
  const card = async () => (await read('/destinations')).items.find(({ type }) => type === 'card');

  return {
    send,
    read,
    get: (path, headers?) => send('GET', path, undefined, headers),
    post: (path, body?, headers?) => send('POST', path, body, headers),
    pay,
    card,
    available: async () => (await read('/balance')).available,
    takeEarly: async (amount, destinationId?) =>
      pay({ type: 'early', amount, destinationId: destinationId ?? (await card()).id }),
    async sendTo(name, amount, note?) {
      const { id } = (await read('/coworkers')).items.find(({ displayName }) => displayName.startsWith(name));
      return pay({ type: 'peer', amount, recipientId: id, note });
    },
    news: async () => (await read('/notifications')).items.map(({ kind }) => kind),
  };
}
