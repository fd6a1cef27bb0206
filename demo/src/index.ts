import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { readSettings, serveShop, SetupError, systemClock, userFolders, type ServeOptions } from '@shop/api';
import { listProducts } from '@shop/contract/catalog';
import { createClient, type Call } from '@shop/contract/client';
import { findProductIds } from '@shop/contract/staff/catalog';
import { TEST_CARDS } from '@shop/contract/test-payments';
import { HOUR, MINUTE } from '@shop/rules/berlin-time';
import { addDemoCustomer, DEMO_CUSTOMER, fillCatalog, fillCompany } from './fill.ts';
import { startPaybackStandIn } from './payback/stand-in.ts';
import { planProgramme } from './programme.ts';
import { RANGE } from './range.ts';
import { serveStreams } from './streams.ts';

interface DemoOptions extends Pick<ServeOptions, 'webApps' | 'progress' | 'clock'> {
  env: Record<string, string | undefined>;
}

interface Demo {
  url: string;
  notes: [label: string, text: string][];
  close(): Promise<void>;
}

/** A known password must never get into a real shop. */
async function refuseRealShop(staff: Call): Promise<void> {
  const all = await staff(listProducts);
  const own = await staff(findProductIds, { body: { itemNos: RANGE.map(({ itemNo }) => itemNo) } });
  if (all.items.length > 0 && own.items.length < RANGE.length) {
    throw new SetupError(
      'This database holds another shop. Give the demo its own SHOP_DATA_DIR or MONGODB_URL.',
    );
  }
}

export async function startDemo({ env, clock = systemClock, ...options }: DemoOptions): Promise<Demo> {
  await using starting = new AsyncDisposableStack();
  const payback = starting.adopt(await startPaybackStandIn(), (standIn) => standIn.close());
  const defaults = {
    SHOP_DATA_DIR: join(userFolders.data, 'demo'),
    SHOP_PAYMENTS: 'test',
    SHOP_STAFF_TOKEN: randomBytes(24).toString('hex'),
    SHOP_LOG_LEVEL: 'warn',
  };
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const settings = readSettings({ ...defaults, ...given, ...payback.env });
  let isFilled = false;
  const shop = await serveShop({
    ...options,
    settings,
    clock,
    isReady: () => isFilled,
    extend: (app) => serveStreams(app, clock),
  });
  starting.defer(shop.close);

  options.progress?.('Filling the demo shop');
  const staff = createClient({ baseUrl: shop.url, token: () => settings.staffToken, timeoutMs: MINUTE });
  await refuseRealShop(staff);
  const productIds = await fillCatalog(staff);
  await fillCompany(staff);
  await addDemoCustomer(staff);
  await planProgramme(staff, productIds, clock.now());
  isFilled = true;

  let callOff = (): void => undefined;
  function planAgainLater(): void {
    callOff = clock.at(new Date(clock.now().getTime() + HOUR), () => {
      planAgainLater();
      planProgramme(staff, productIds, clock.now()).catch((error: unknown) =>
        shop.platform.log.warn({ err: error }, "Planning the demo's programme failed"),
      );
    });
  }
  planAgainLater();
  starting.defer(() => callOff());

  const running = starting.move();
  return {
    url: shop.url,
    notes: [
      ['Sign in', `${DEMO_CUSTOMER.email} / ${DEMO_CUSTOMER.password}`],
      ['Test cards', `${TEST_CARDS.accepted} pays, ${TEST_CARDS.refused} is refused`],
      ['Data', settings.dataDir],
    ],
    close: () => running.disposeAsync(),
  };
}
