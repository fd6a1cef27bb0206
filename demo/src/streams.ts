import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Clock } from '@shop/api';
import { SECOND } from '@shop/rules/berlin-time';
import type { FastifyInstance } from 'fastify';
import { CHANNELS } from './channels.ts';

export const STREAMS_FOLDER = join(import.meta.dirname, '../streams');
export const SEGMENT_SECONDS = 2;
export const LOOP_SEGMENTS = 6;
const WINDOW_SEGMENTS = 8;
/** Keeps sequence numbers small enough for players that hold them in 32 bits. */
const EPOCH = Date.UTC(2020, 0, 1);

export const streamPath = (channelId: string): string => `/demo/streams/${channelId}/live.m3u8`;

/** A sliding window over an endless loop, whose timestamps start again at each discontinuity. */
function playlistAt(now: Date): string {
  const first = Math.floor((now.getTime() - EPOCH) / SECOND / SEGMENT_SECONDS) - WINDOW_SEGMENTS;
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor((first - 1) / LOOP_SEGMENTS)}`,
  ];
  for (let number = first; number < first + WINDOW_SEGMENTS; number += 1) {
    if (number % LOOP_SEGMENTS === 0) lines.push('#EXT-X-DISCONTINUITY');
    lines.push(`#EXTINF:${SEGMENT_SECONDS}.000,`, `${number}.ts`);
  }
  return `${lines.join('\n')}\n`;
}

export function serveStreams(app: FastifyInstance, clock: Clock): void {
  for (const { id } of CHANNELS) {
    app.get(streamPath(id), async (_request, reply) =>
      reply
        .type('application/vnd.apple.mpegurl')
        .header('cache-control', 'no-store')
        .send(playlistAt(clock.now())),
    );
    app.get<{ Params: { number: string } }>(
      `/demo/streams/${id}/:number(^\\d{1,12}).ts`,
      async ({ params }, reply) =>
        reply
          .type('video/mp2t')
          .send(
            await readFile(join(STREAMS_FOLDER, `${id}-${Number(params.number) % LOOP_SEGMENTS}.mpegts`)),
          ),
    );
  }
}
