// Makes the loops in streams/, which are committed so that running the demo needs no ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { CHANNELS } from '../src/channels.ts';
import { itemsIn, nth } from '../src/range.ts';
import { LOOP_SEGMENTS, SEGMENT_SECONDS, STREAMS_FOLDER } from '../src/streams.ts';
import { emoji } from './emoji.ts';

const PRESENTERS = [
  'woman-tipping-hand-medium-light',
  'woman-tipping-hand-medium-dark',
  'man-tipping-hand-light',
];
const svg = (body: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">${body}</svg>`);

await using folder = await mkdtempDisposable(join(tmpdir(), 'loops-'));
for (const [index, { id, name, colour, departments }] of CHANNELS.entries()) {
  const pictures = [...new Set(itemsIn(...departments).map(({ picture }) => picture))];
  const wares = [0, 1, 2]
    .map((place) => emoji(nth(pictures, place * 5), 430 + place * 160, 235, 150))
    .join('');
  const layers = {
    set: `<radialGradient id="glow" r=".8"><stop stop-color="#FFF3E2"/><stop offset="1" stop-color="${colour}"/></radialGradient><rect width="960" height="540" fill="url(#glow)"/>
      ${[60, 360, 660].map((x) => `<rect x="${x}" y="70" width="240" height="460" rx="120" fill="#fff" opacity=".2"/>`).join('')}`,
    presenter: emoji(nth(PRESENTERS, index), 90, 105, 310),
    desk: `<rect x="30" y="380" width="900" height="160" rx="16" fill="#E9D9C6"/><rect x="16" y="376" width="928" height="22" rx="11" fill="#FFF9F0"/>${wares}
      <rect x="60" y="432" width="840" height="72" rx="12" fill="${colour}"/><g fill="#fff" font-family="serif"><text x="88" y="479" font-size="32">${departments.join(' · ')}</text>
      <text x="872" y="477" font-size="24" text-anchor="end">Jetzt in der App bestellen</text><text x="925" y="52" font-size="34" font-weight="bold" text-anchor="end">${name}</text></g>`,
  };
  const inputs: string[] = [];
  for (const [layer, body] of Object.entries(layers)) {
    await sharp(svg(body)).toFile(join(folder.path, `${layer}.png`));
    inputs.push('-loop', '1', '-i', join(folder.path, `${layer}.png`));
  }
  const options =
    `-f lavfi -i anullsrc=r=48000:cl=mono -filter_complex [0][1]overlay=x=14*sin(t*PI/3):y=4*sin(t*PI)[a];[a][2]overlay,format=yuv420p
    -t ${LOOP_SEGMENTS * SEGMENT_SECONDS} -c:v libx264 -preset veryfast -profile:v main -crf 27 -g ${25 * SEGMENT_SECONDS} -sc_threshold 0 -c:a aac -b:a 16k
    -f hls -hls_time ${SEGMENT_SECONDS} -hls_list_size 0 -hls_segment_filename`.split(/\s+/);
  execFileSync('ffmpeg', [
    '-y',
    '-v',
    'error',
    ...inputs,
    ...options,
    join(STREAMS_FOLDER, `${id}-%d.mpegts`),
    join(folder.path, 'loop.m3u8'),
  ]);
}
