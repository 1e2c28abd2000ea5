import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import path from 'node:path';

/** The way from the app to the server. `intercept` may wait, or give a status to answer with, or 'cut'. */
export const network = { requests: [], intercept: (_path): any => undefined };

let child;
let lastId = 0;
let hired = 0;

function call(name, ...input) {
  const id = ++lastId;
  child.send({ id, name, input });
  return new Promise<any>((resolve, reject) => {
    child.on('message', function onAnswer(answer) {
      if (answer.id !== id) return;
      child.off('message', onAnswer);
      if (answer.error) reject(new Error(answer.error));
      else resolve(answer.result);
    });
  });
}

export const advanceServer = (ms) => call('advance', ms);

/** The remote pushes that the server has sent since the last call. */
export const takePushes = () => call('pushed');

/** Someone new, with $80 available. `does` calls a method of her own API client, as from another device. */
export async function hire() {
  const name = `person${++hired}`;
  return {
    ...(await call('hire', name)),
    name,
    does: (method, ...input) => call('as', name, method, ...input),
    earns: (cardTips, fields = {}) => call('shifts', { employeeRef: name, cardTips, ...fields }),
  };
}

/** Starts the real server for this test file. */
export function withServer(options = {}) {
  let proxy;
  beforeAll(async () => {
    child = fork(path.join(__dirname, 'world-process.mts'), [JSON.stringify(options)], { execArgv: [] });
    const [{ url }] = await once(child, 'message');
    async function relay(request, response) {
      const [pathname] = request.url.split('?');
      network.requests.push(`${request.method} ${pathname}`);
      const verdict = await network.intercept(pathname);
      if (verdict === 'cut') response.destroy();
      else if (verdict) response.writeHead(verdict).end();
      else {
        const onward = forward(url + request.url, { method: request.method, headers: request.headers }, (answer) =>
          answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
        );
        request.pipe(onward.on('error', () => response.destroy()));
        response.on('close', () => onward.destroy());
      }
    }
    proxy = createServer((request, response) => void relay(request, response));
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${proxy.address().port}`;
  });
  beforeEach(() => void Object.assign(network, { requests: [], intercept: () => undefined }));
  afterAll(async () => {
    proxy.close().closeAllConnections();
    child.disconnect();
    await once(child, 'exit');
  });
}
