import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { nth, PICTURES_FOLDER, RANGE, VIEWS } from '../src/range.ts';
import { emoji } from './emoji.ts';

const BACKDROPS = ['#EBD9D4', '#DCE3DA', '#E9DFC9', '#DADFE8', '#E4D8E5'];

function scene(picture: string, view: (typeof VIEWS)[number], backdrop: string): string {
  const subject = {
    front: emoji(picture, 150, 130, 500),
    detail: emoji(picture, -80, -40, 960),
    angled: `<g transform="rotate(-12 400 400)">${emoji(picture, 180, 170, 440)}</g>`,
  }[view];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
    <radialGradient id="light" r=".75"><stop stop-color="#FFFDFA"/><stop offset="1" stop-color="${backdrop}"/></radialGradient>
    <radialGradient id="shade"><stop stop-opacity=".22"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="800" height="800" fill="url(#light)"/><ellipse cx="400" cy="650" rx="250" ry="36" fill="url(#shade)"/>${subject}</svg>`;
}

await mkdir(PICTURES_FOLDER, { recursive: true });
await Promise.all(
  RANGE.flatMap(({ itemNo, picture }, index) =>
    VIEWS.map((view) =>
      sharp(Buffer.from(scene(picture, view, nth(BACKDROPS, index))))
        .jpeg({ quality: 88 })
        .toFile(join(PICTURES_FOLDER, `${itemNo}-${view}.jpg`)),
    ),
  ),
);
