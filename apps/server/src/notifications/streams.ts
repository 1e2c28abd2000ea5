import { PassThrough } from 'node:stream';

import { type LiveEvent, topics } from '@tiptrack/core';

import { secondMs } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import type { SignedIn } from '../platform/http/api.ts';
import { type Announcement, liveChannel } from './announce.ts';

const heartbeatMs = 20 * secondMs;
const maxStreamsPerUser = 10;

/** A reader that has stopped reading is let go, and catches up when it reconnects. */
function write(stream: PassThrough, text: string): void {
  if (stream.writable && !stream.write(text)) stream.destroy();
}

const send = (stream: PassThrough, event: LiveEvent) => write(stream, `data: ${JSON.stringify(event)}\n\n`);

/** This process's open event streams. Gives the function that opens one. */
export async function startStreams({ listen, clock, stopping }: Context): Promise<(signedIn: SignedIn) => PassThrough> {
  const streamsByUser = new Map<string, Set<PassThrough>>();
  const everyStream = () => [...streamsByUser.values()].flatMap((streams) => Array.from(streams));

  await listen(
    liveChannel,
    (payload) => {
      const { userIds, ...event } = JSON.parse(payload) as Announcement;
      for (const stream of userIds.flatMap((id) => Array.from(streamsByUser.get(id) ?? []))) send(stream, event);
    },
    () => {
      for (const stream of everyStream()) send(stream, { topics: [...topics] });
    },
  );
  stopping.addEventListener('abort', () => {
    for (const stream of everyStream()) stream.end();
  });

  return ({ userId, expiresAt }) => {
    const stream = new PassThrough();
    const streams = streamsByUser.get(userId) ?? new Set();
    streamsByUser.set(userId, streams.add(stream));
    if (streams.size > maxStreamsPerUser) streams.values().next().value?.destroy();

    const beat = () => (clock.now() < expiresAt && !stopping.aborted ? write(stream, ':\n\n') : void stream.end());
    const heartbeat = setInterval(beat, heartbeatMs);
    stream.once('close', () => {
      clearInterval(heartbeat);
      streams.delete(stream);
      if (streams.size === 0) streamsByUser.delete(userId);
    });
    beat();
    return stream;
  };
}
