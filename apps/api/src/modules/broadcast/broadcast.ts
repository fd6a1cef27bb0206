import type { Platform } from '../../platform/platform.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { Module } from '../module.ts';

export type Broadcast = Module;

export async function createBroadcast(_needs: { platform: Platform; catalog: Catalog }): Promise<Broadcast> {
  return { routes: () => undefined };
}
