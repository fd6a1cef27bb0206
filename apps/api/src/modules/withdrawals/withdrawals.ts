import type { Platform } from '../../platform/platform.ts';

import type { Mail } from '../mail/mail.ts';
import type { Orders } from '../orders/orders.ts';
import type { Content } from '../content/content.ts';
import type { Module } from '../module.ts';

export type Withdrawals = Module;

export async function createWithdrawals(_needs: {
  platform: Platform;
  mail: Mail;
  orders: Orders;
  content: Content;
}): Promise<Withdrawals> {
  return { routes: () => undefined };
}
