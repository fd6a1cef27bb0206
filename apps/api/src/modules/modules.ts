import { createAccounts, type Accounts } from './accounts/accounts.ts';
import { createBroadcast, type Broadcast } from './broadcast/broadcast.ts';
import { createCart, type Cart } from './cart/cart.ts';
import { createCatalog, type Catalog } from './catalog/catalog.ts';
import { createContent, type Content } from './content/content.ts';
import { createFeeds, type Feeds } from './feeds/feeds.ts';
import { createHome, type Home } from './home/home.ts';
import { createLoyalty, type Loyalty } from './loyalty/loyalty.ts';
import { createMail, type Mail } from './mail/mail.ts';
import { createMedia, type Media } from './media/media.ts';
import { createOrders, type Orders } from './orders/orders.ts';
import { createPayments, type Payments } from './payments/payments.ts';
import { createPrivacy, type Privacy } from './privacy/privacy.ts';
import { createReminders, type Reminders } from './reminders/reminders.ts';
import { createStaff, type Staff } from './staff/staff.ts';
import { createWithdrawals, type Withdrawals } from './withdrawals/withdrawals.ts';
import type { PaymentProvider } from './payments/payment-provider.ts';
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
  mail: Mail;
  media: Media;
  orders: Orders;
  payments: Payments;
  privacy: Privacy;
  reminders: Reminders;
  staff: Staff;
  withdrawals: Withdrawals;
};

export interface Seams {
  /** Wraps or replaces the payment provider that the settings give. */
  paymentProvider?: (configured: PaymentProvider | undefined) => PaymentProvider | undefined;
}

/** Each module depends only on those above it. */
export async function createModules(platform: Platform, _seams: Seams): Promise<Modules> {
  const staff = await createStaff({ platform });
  const media = await createMedia({ platform });
  const content = await createContent({ platform, media });
  const mail = await createMail({ platform, content });
  const catalog = await createCatalog({ platform, media });
  const broadcast = await createBroadcast({ platform, catalog });
  const home = await createHome({ platform, catalog, broadcast });
  const feeds = await createFeeds({ platform, catalog, broadcast, media });
  const reminders = await createReminders({ platform, broadcast });
  const accounts = await createAccounts({ platform, mail, content });
  const cart = await createCart({ platform, catalog });
  const payments = await createPayments({ platform });
  const loyalty = await createLoyalty({ platform });
  const orders = await createOrders({ platform, accounts, cart, catalog, content, loyalty, mail, payments });
  const withdrawals = await createWithdrawals({ platform, content, mail, orders });
  const privacy = await createPrivacy({
    platform,
    accounts,
    cart,
    content,
    mail,
    orders,
    reminders,
    withdrawals,
  });
  return {
    staff,
    media,
    content,
    mail,
    catalog,
    broadcast,
    home,
    feeds,
    reminders,
    accounts,
    cart,
    payments,
    loyalty,
    orders,
    withdrawals,
    privacy,
  };
}
