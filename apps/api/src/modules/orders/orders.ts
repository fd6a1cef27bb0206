import type { Platform } from '../../platform/platform.ts';

import type { Accounts } from '../accounts/accounts.ts';
import type { Cart } from '../cart/cart.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Content } from '../content/content.ts';
import type { Loyalty } from '../loyalty/loyalty.ts';
import type { Mail } from '../mail/mail.ts';
import type { Payments } from '../payments/payments.ts';
import type { Module } from '../module.ts';

export type Orders = Module;

export async function createOrders(_needs: {
  platform: Platform;
  accounts: Accounts;
  cart: Cart;
  catalog: Catalog;
  content: Content;
  loyalty: Loyalty;
  mail: Mail;
  payments: Payments;
}): Promise<Orders> {
  return { routes: () => undefined };
}
