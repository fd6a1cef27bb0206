import type { Platform } from '../../platform/platform.ts';

import type { Media } from '../media/media.ts';
import type { Module } from '../module.ts';

export type Catalog = Module;

export async function createCatalog(_needs: { platform: Platform; media: Media }): Promise<Catalog> {
  return { routes: () => undefined };
}
