import type { Platform } from '../../platform/platform.ts';

import type { Module } from '../module.ts';

export type Payments = Module;

export async function createPayments(_needs: { platform: Platform }): Promise<Payments> {
  return { routes: () => undefined };
}
