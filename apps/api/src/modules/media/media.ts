import type { Platform } from '../../platform/platform.ts';

import type { Module } from '../module.ts';

export type Media = Module;

export async function createMedia(_needs: { platform: Platform }): Promise<Media> {
  return { routes: () => undefined };
}
