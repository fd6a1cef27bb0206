import type { Platform } from '../../platform/platform.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { Module } from '../module.ts';

export type Cart = Module;

export async function createCart(_needs: { platform: Platform; catalog: Catalog }): Promise<Cart> {
  return { routes: () => undefined };
}
