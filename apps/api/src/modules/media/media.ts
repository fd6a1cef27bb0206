import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { servedWidth } from '@shop/contract/media';
import { uploadImage } from '@shop/contract/staff/catalog';
import sharp from 'sharp';
import { z } from 'zod';
import { notFound, Refusal } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { readBytes } from '../../platform/read-bytes.ts';
import type { Module } from '../module.ts';

const MAX_MEGABYTES = 20;
const LIMITS = { limitInputPixels: 50_000_000 };
const FORMATS = ['jpeg', 'png', 'webp'];
const IMAGE_PATH = /^[0-9a-f]{32}\.(jpeg|png|webp)$/;
const widthQuery = z.object({ width: z.coerce.number().int().positive().default(800) });

export interface Media extends Module {
  has(path: string): boolean;
}

/** Through a rename, so that no other process reads half a file. */
async function writeWhole(path: string, bytes: Buffer): Promise<void> {
  const temporary = `${path}.${randomUUID()}`;
  await writeFile(temporary, bytes);
  await rename(temporary, path);
}

export async function createMedia({ platform }: { platform: Platform }): Promise<Media> {
  const originals = join(platform.settings.dataDir, 'media/originals');
  const resized = join(platform.settings.dataDir, 'media/resized');
  for (const folder of [originals, resized]) await mkdir(folder, { recursive: true });
  const has = (path: string): boolean => IMAGE_PATH.test(path) && existsSync(join(originals, path));

  async function store(bytes: Buffer): Promise<string> {
    const format =
      bytes.length > 0 &&
      (await sharp(bytes, LIMITS)
        .metadata()
        .then(
          ({ format }) => format,
          () => false,
        ));
    if (!FORMATS.includes(String(format))) {
      throw new Refusal('unreadable_file', 'This is no JPEG, PNG or WebP image of up to 50 megapixels.');
    }
    const path = `${hash('sha256', bytes).slice(0, 32)}.${format}`;
    if (!has(path)) await writeWhole(join(originals, path), bytes);
    return path;
  }

  async function atWidth(path: string, width: number): Promise<Buffer> {
    const cached = join(resized, `${path}.${width}.webp`);
    if (existsSync(cached)) return readFile(cached);
    const bytes = await sharp(join(originals, path), LIMITS)
      .autoOrient()
      .resize({ width, withoutEnlargement: true })
      .webp()
      .toBuffer();
    await writeWhole(cached, bytes);
    return bytes;
  }

  return {
    has,
    routes(router) {
      router.handle(uploadImage, async ({ body }) => ({
        path: await store(await readBytes(body, MAX_MEGABYTES)),
      }));
      router.app.get<{ Params: { path: string }; Querystring: z.output<typeof widthQuery> }>(
        '/media/:path',
        { schema: { querystring: widthQuery } },
        async ({ params, query }, reply) => {
          if (!has(params.path)) throw notFound('image');
          const bytes = await atWidth(params.path, servedWidth(query.width));
          return reply
            .type('image/webp')
            .header('cache-control', 'public, max-age=31536000, immutable')
            .send(bytes);
        },
      );
    },
  };
}
