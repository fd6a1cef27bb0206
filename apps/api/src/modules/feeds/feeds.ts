import type { Platform } from '../../platform/platform.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { Broadcast } from '../broadcast/broadcast.ts';
import type { Media } from '../media/media.ts';
import type { Module } from '../module.ts';

export type Feeds = Module;

export async function createFeeds(_needs: {
  platform: Platform;
  catalog: Catalog;
  broadcast: Broadcast;
  media: Media;
}): Promise<Feeds> {
  return { routes: () => undefined };
}
