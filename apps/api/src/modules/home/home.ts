import type { Platform } from '../../platform/platform.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { Broadcast } from '../broadcast/broadcast.ts';
import type { Module } from '../module.ts';

export type Home = Module;

export async function createHome(_needs: {
  platform: Platform;
  catalog: Catalog;
  broadcast: Broadcast;
}): Promise<Home> {
  return { routes: () => undefined };
}
