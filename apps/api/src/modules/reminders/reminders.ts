import type { Platform } from '../../platform/platform.ts';

import type { Broadcast } from '../broadcast/broadcast.ts';
import type { Module } from '../module.ts';

export type Reminders = Module;

export async function createReminders(_needs: {
  platform: Platform;
  broadcast: Broadcast;
}): Promise<Reminders> {
  return { routes: () => undefined };
}
