import { createAccounts, type Accounts } from './accounts/accounts.ts';
import { createBroadcast, type Broadcast } from './broadcast/broadcast.ts';
import { createCart, type Cart } from './cart/cart.ts';
import { createCatalog, type Catalog } from './catalog/catalog.ts';
import { createContent, type Content } from './content/content.ts';
import { createFeeds, type Feeds } from './feeds/feeds.ts';
import { createHome, type Home } from './home/home.ts';
import { createLoyalty, type Loyalty } from './loyalty/loyalty.ts';
import { createMedia, type Media } from './media/media.ts';
import { createOrders, type Orders } from './orders/orders.ts';
import { createPayments, type Payments, type ProviderChoice } from './payments/payments.ts';
import { createStaff, type Staff } from './staff/staff.ts';
import type { Platform } from '../platform/platform.ts';

export type Modules = {
  accounts: Accounts;
  broadcast: Broadcast;
  cart: Cart;
  catalog: Catalog;
  content: Content;
  feeds: Feeds;
  home: Home;
  loyalty: Loyalty;
  media: Media;
  orders: Orders;
  payments: Payments;
  staff: Staff;
};

export interface Seams {
  /** Wraps or replaces the payment provider that the settings give. */
  paymentProvider?: ProviderChoice;
}

/** Each module depends only on those above it. */
export async function createModules(platform: Platform, seams: Seams): Promise<Modules> {
  const staff = await createStaff({ platform });
  const media = await createMedia({ platform });
  const content = await createContent({ platform });
  const catalog = await createCatalog({ platform });
  const broadcast = await createBroadcast({ platform, catalog });
  const home = await createHome({ catalog, broadcast });
  const feeds = await createFeeds({ catalog, media });
  const accounts = await createAccounts({ platform });
  const cart = await createCart({ platform, catalog });
  const payments = await createPayments({ platform, chooseProvider: seams.paymentProvider });
  const loyalty = await createLoyalty({ platform });
  const orders = await createOrders({ platform, accounts, cart, catalog, content, loyalty, payments });
  return {
    staff,
    media,
    content,
    catalog,
    broadcast,
    home,
    feeds,
    accounts,
    cart,
    payments,
    loyalty,
    orders,
  };
}
