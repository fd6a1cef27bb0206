import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { MIGRATIONS } from './migrations.ts';
import { createModules, type Modules, type Seams } from './modules/modules.ts';
import { systemClock, type Clock } from './platform/clock.ts';
import type { Progress } from './platform/database/find-mongod.ts';
import { Refusal, SetupError } from './platform/errors.ts';
import { serveOpenApi } from './platform/http/openapi.ts';
import { createRouter } from './platform/http/router.ts';
import { createServer } from './platform/http/server.ts';
import { serveWebApps, type WebApp } from './platform/http/web-apps.ts';
import { createLog, type Log } from './platform/log.ts';
import { openPlatform, type Platform } from './platform/platform.ts';
import { localUrl, type Settings } from './platform/settings.ts';

export interface ShopOptions extends Seams {
  settings: Settings;
  clock?: Clock;
  log?: Log;
  /** Hears of slow steps, such as installing MongoDB. */
  progress?: Progress;
}

export interface ServeOptions extends ShopOptions {
  webApps?: readonly WebApp[];
  /** Adds routes of the caller's own to the shop's port. */
  extend?: (app: FastifyInstance) => void | Promise<void>;
  /** /health answers 503 while this is false. */
  isReady?: () => boolean;
  /** False leaves it to the caller to run stored jobs. */
  runJobs?: boolean;
}

export interface Shop {
  platform: Platform;
  modules: Modules;
  close(): Promise<void>;
}

export interface RunningShop extends Shop {
  url: string;
}

/** The shop without its HTTP server and without running jobs, for commands. */
export async function openShop(options: ShopOptions): Promise<Shop> {
  const { settings, clock = systemClock, log = createLog(settings), progress = () => undefined } = options;
  await using opening = new AsyncDisposableStack();
  const cleanup = opening.use(new AsyncDisposableStack());
  const platform = await openPlatform({ settings, clock, log, progress, migrations: MIGRATIONS }, cleanup);
  const modules = await createModules(platform, options);
  // From here on, closing is the caller's job.
  opening.move();
  return { platform, modules, close: () => cleanup.disposeAsync() };
}

async function createApp({ platform, modules }: Shop, options: ServeOptions): Promise<FastifyInstance> {
  const app = await createServer(platform);
  platform.onClose(() => app.close());
  await serveOpenApi(app);
  const router = createRouter(app, platform, {
    customer: modules.accounts.authenticate,
    staff: modules.staff.authenticate,
  });
  for (const module of Object.values(modules)) await module.routes(router);
  app.get('/health', async () => {
    const isReady = (options.isReady?.() ?? true) && (await platform.database.acceptsWrites());
    if (!isReady) throw new Refusal('unavailable', 'The shop is not ready.');
    return { status: 'ok' };
  });
  await options.extend?.(app);
  await serveWebApps(app, options.webApps ?? []);
  await app.ready();
  return app;
}

export async function serveShop(options: ServeOptions): Promise<RunningShop> {
  const { host, port } = options.settings;
  const shop = await openShop(options);
  try {
    shop.platform.onClose(shop.platform.jobs.stop);
    const app = await createApp(shop, options);
    await app.listen({ host, port, backlog: 4096 }).catch((error: Error) => {
      throw new SetupError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
    });
    if (options.runJobs ?? true) shop.platform.jobs.start();
    return { ...shop, url: localUrl(host, (app.server.address() as AddressInfo).port) };
  } catch (error) {
    await shop.close();
    throw error;
  }
}
