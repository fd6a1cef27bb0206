import type { Clock } from './clock.ts';
import { openDatabase, type Database } from './database/database.ts';
import { useEmbeddedServer } from './database/embedded-server.ts';
import type { Progress } from './database/find-mongod.ts';
import { migrate, type Migration } from './database/migrate.ts';
import { createJobs, type Jobs } from './jobs.ts';
import type { Log } from './log.ts';
import type { Settings } from './settings.ts';
import { createSignals, type Signals } from './signals.ts';

/** What every module may use. */
export interface Platform {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  signals: Signals;
  jobs: Jobs;
  /** Runs when the shop closes, while the database is still open; the latest first. */
  onClose(action: () => void | Promise<void>): void;
}

interface PlatformOptions extends Pick<Platform, 'settings' | 'clock' | 'log'> {
  migrations: readonly Migration[];
  progress: Progress;
}

export async function openPlatform(
  options: PlatformOptions,
  cleanup: AsyncDisposableStack,
): Promise<Platform> {
  const { settings, clock, log } = options;
  let url = settings.mongodbUrl;
  if (!url) {
    const server = await useEmbeddedServer(settings.dataDir, options.progress);
    cleanup.defer(server.release);
    url = server.url;
  }
  const database = await openDatabase(url);
  cleanup.defer(database.close);
  await migrate(database.db, options.migrations);
  const signals = await createSignals(database, log);
  cleanup.defer(signals.close);
  const jobs = await createJobs(database, clock, log);
  return { settings, clock, log, database, signals, jobs, onClose: (action) => cleanup.defer(action) };
}
