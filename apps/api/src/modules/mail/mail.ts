import type { Platform } from '../../platform/platform.ts';

import type { Content } from '../content/content.ts';
import type { Module } from '../module.ts';

export type Mail = Module;

export async function createMail(_needs: { platform: Platform; content: Content }): Promise<Mail> {
  return { routes: () => undefined };
}
