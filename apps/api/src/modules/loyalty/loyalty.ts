import type { Platform } from '../../platform/platform.ts';

import type { Module } from '../module.ts';

export type Loyalty = Module;

export async function createLoyalty(_needs: { platform: Platform }): Promise<Loyalty> {
  return { routes: () => undefined };
}
