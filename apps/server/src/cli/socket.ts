import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { messageOf, OperatorError } from '../platform/errors.ts';
import type { Output, Reporter } from './command.ts';

export interface Invocation {
  usage: string;
  input: unknown;
}

type Message = { warn: string } | { progress: string } | { output: Output } | { error: string };
type Run = (invocation: Invocation, reporter: Reporter) => Promise<Output>;

const folderOf = (dataDir: string) => path.join(dataDir, 'run');

/** A socket's path may be only about 100 bytes long, so it is named from inside its folder. */
function inFolder<Result>(dataDir: string, open: (name: string) => Result): Result {
  const home = process.cwd();
  process.chdir(folderOf(dataDir));
  try {
    return open('./commands.sock');
  } finally {
    process.chdir(home);
  }
}

async function answer(socket: Socket, run: Run): Promise<void> {
  const send = (message: Message) => void socket.write(`${JSON.stringify(message)}\n`);
  try {
    const [line] = (await once(createInterface(socket), 'line')) as [string];
    send({
      output: await run(JSON.parse(line) as Invocation, {
        warn: (warn) => send({ warn }),
        progress: (progress) => send({ progress }),
      }),
    });
  } catch (error) {
    send({ error: messageOf(error) });
  }
  socket.end();
}

/** While a server holds the embedded database, commands run inside it. Only the folder's owner can reach the socket. */
export async function acceptCommands(dataDir: string, run: Run): Promise<() => Promise<void>> {
  await rm(folderOf(dataDir), { recursive: true, force: true });
  await mkdir(folderOf(dataDir), { mode: 0o700 });
  const server = createServer(
    (socket) =>
      void answer(
        socket.on('error', () => {}),
        run,
      ),
  );
  await once(
    inFolder(dataDir, (name) => server.listen(name)),
    'listening',
  );
  await chmod(path.join(folderOf(dataDir), 'commands.sock'), 0o600);

  return async () => {
    await once(
      inFolder(dataDir, () => server.close()),
      'close',
    );
  };
}

/** Undefined when no server is listening. */
export async function runInServer(
  dataDir: string,
  invocation: Invocation,
  reporter: Reporter,
): Promise<Output | undefined> {
  let socket: Socket;
  try {
    socket = inFolder(dataDir, (name) => connect(name));
    await once(socket, 'connect');
  } catch {
    return undefined;
  }

  socket.write(`${JSON.stringify(invocation)}\n`);
  for await (const line of createInterface(socket)) {
    const message = JSON.parse(line) as Message;
    if ('output' in message) return message.output;
    if ('error' in message) throw new OperatorError(message.error);
    if ('warn' in message) reporter.warn(message.warn);
    else reporter.progress(message.progress);
  }
  throw new OperatorError('The server stopped before the command had finished. Run it again.');
}
