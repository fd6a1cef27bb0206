import type { Platform } from '../../platform/platform.ts';

import type { Media } from '../media/media.ts';
import type { Module } from '../module.ts';

export type Content = Module;

export async function createContent(_needs: { platform: Platform; media: Media }): Promise<Content> {
  return { routes: () => undefined };
}
