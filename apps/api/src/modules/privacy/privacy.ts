import type { Platform } from '../../platform/platform.ts';

import type { Accounts } from '../accounts/accounts.ts';
import type { Cart } from '../cart/cart.ts';
import type { Content } from '../content/content.ts';
import type { Mail } from '../mail/mail.ts';
import type { Orders } from '../orders/orders.ts';
import type { Reminders } from '../reminders/reminders.ts';
import type { Withdrawals } from '../withdrawals/withdrawals.ts';
import type { Module } from '../module.ts';

export type Privacy = Module;

export async function createPrivacy(_needs: {
  platform: Platform;
  accounts: Accounts;
  cart: Cart;
  content: Content;
  mail: Mail;
  orders: Orders;
  reminders: Reminders;
  withdrawals: Withdrawals;
}): Promise<Privacy> {
  return { routes: () => undefined };
}
