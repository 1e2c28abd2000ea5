import { LiveEvent, topics } from '@tiptrack/core';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { useEffect } from 'react';
import * as v from 'valibot';

import { useForeground, useOnline } from './connection';
import { ApiError } from './http';
import { catchUp, refetchTopics } from './query-client';
import { serverAddress } from './server-address';
import { withAccessToken } from './session/session';

const pollMs = 15_000;
const firstRetryMs = 1000;
const lastRetryMs = 30_000;
/** Longer than the server's heartbeat. A connection that died unnoticed stays silent. */
const silenceMs = 60_000;

const EventData = v.pipe(v.string(), v.parseJson(), LiveEvent);

/** Refetches what each event names, until the stream ends or falls silent. */
async function listen(connection: AbortController, onOpen: () => void) {
  const watch = () => setTimeout(() => connection.abort(), silenceMs);
  let watchdog = watch();
  const parser = createParser({
    onEvent({ data }) {
      const event = v.safeParse(EventData, data);
      // A newer server may name a topic that this app does not know.
      void refetchTopics(event.success ? event.output.topics : topics);
    },
  });
  try {
    const reader = await withAccessToken((token) => openStream(token, connection.signal));
    onOpen();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = watch();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
  }
}

async function openStream(token: string, signal: AbortSignal) {
  const headers = { Accept: 'text/event-stream', Authorization: `Bearer ${token}` };
  const { ok, status, body } = await fetch(`${serverAddress}/events`, { headers, signal });
  if (!ok || !body) throw new ApiError(status === 401 ? 'unauthorized' : 'unavailable', status);
  return body.getReader();
}

/** Keeps a stream open, and polls while there is none. It gives the function that stops both. */
function followServer(): () => void {
  let connection: AbortController;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isOpen = false;
  let isStopped = false;
  const poll = setInterval(() => isOpen || void refetchTopics(topics, { polling: true }), pollMs);

  async function connect(waitMs: number) {
    const startedAt = Date.now();
    connection = new AbortController();
    await listen(connection, () => {
      isOpen = true;
      // Whatever happened before the stream opened was not announced.
      catchUp();
    }).catch(() => {});
    const lasted = isOpen && Date.now() - startedAt > lastRetryMs;
    isOpen = false;
    if (isStopped) return;
    const nextMs = lasted ? firstRetryMs : Math.min(waitMs * 2, lastRetryMs);
    // At a random moment, so that a server that restarts is not met by every phone at once.
    retry = setTimeout(() => void connect(nextMs), Math.random() * nextMs);
  }
  void connect(firstRetryMs);

  return () => {
    isStopped = true;
    clearInterval(poll);
    clearTimeout(retry);
    connection.abort();
  };
}

/** While the app is open and online, what is on screen follows the server. */
export function useLiveUpdates() {
  const online = useOnline();
  const foreground = useForeground();
  useEffect(() => (online && foreground ? followServer() : undefined), [online, foreground]);
}
