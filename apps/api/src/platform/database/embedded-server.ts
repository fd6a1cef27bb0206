import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import getPort from 'get-port';
import { MongoClient, MongoServerError, type Db } from 'mongodb';
import { lock } from 'proper-lockfile';
import { SetupError } from '../errors.ts';
import { SHOP_APP_NAME } from './database.ts';
import { findMongod, type Progress } from './find-mongod.ts';

const REPLICA_SET = 'shop';
const USER = 'shop';
const START_TIMEOUT_MS = 120_000;
const POLL_MS = 50;

export interface EmbeddedServer {
  url: string;
  /** Stops the server, unless another shop process is still connected to it. */
  release(): Promise<void>;
}

interface Files {
  folder: string;
  data: string;
  /** The replica set's key, which is also the password of its one user. */
  key: string;
  port: string;
  log: string;
}

function urlOf(port: number, password?: string): string {
  const credentials = password ? `${USER}:${password}@` : '';
  return `mongodb://${credentials}127.0.0.1:${port}/?directConnection=true&authSource=admin`;
}

async function withAdmin<T>(url: string, work: (admin: Db) => Promise<T>, timeoutMs = 250): Promise<T> {
  const client = new MongoClient(url, {
    serverSelectionTimeoutMS: timeoutMs,
    minHeartbeatFrequencyMS: POLL_MS,
  });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

function answers(url: string, timeoutMs?: number): Promise<boolean> {
  return withAdmin(url, (admin) => admin.command({ ping: 1 }), timeoutMs).then(
    () => true,
    () => false,
  );
}

/** mongod empties its lock file as the last step of a clean stop. */
async function holdsDataFolder(files: Files): Promise<boolean> {
  const lockFile = join(files.data, 'mongod.lock');
  return existsSync(lockFile) && (await readFile(lockFile, 'utf8')) !== '';
}

function spawnMongod(binary: string, files: Files, port: number): ChildProcess {
  const options = [
    ...['--dbpath', files.data, '--logpath', files.log, '--logappend', '--quiet', '--keyFile', files.key],
    ...['--bind_ip', '127.0.0.1', '--port', String(port), '--replSet', REPLICA_SET, '--oplogSize', '990'],
    // A killed shop's open transaction would otherwise freeze its products' stock for a minute and more.
    ...['--setParameter', 'transactionLifetimeLimitSeconds=5'],
    ...['--setParameter', 'diagnosticDataCollectionEnabled=false'],
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
  ];
  // Detached, so that Ctrl-C reaches the shop alone, which finishes its writes and then stops the server.
  const child = spawn(binary, options, { detached: true, stdio: 'ignore', windowsHide: true });
  child.unref();
  return child;
}

async function start(files: Files, port: number, password: string, progress: Progress): Promise<void> {
  const child = spawnMongod(await findMongod(progress), files, port);
  const deadline = Date.now() + START_TIMEOUT_MS;
  async function until(condition: () => Promise<boolean>): Promise<void> {
    while (!(await condition())) {
      if (child.exitCode !== null || child.signalCode || Date.now() > deadline) {
        throw new SetupError(`MongoDB did not start. Its log is ${files.log}`);
      }
      await pause(POLL_MS);
    }
  }
  const isPrimary = async (admin: Db): Promise<boolean> =>
    (await admin.command({ hello: 1 }))['isWritablePrimary'] === true;

  try {
    await until(() => answers(urlOf(port)));
    const hasUser = await answers(urlOf(port, password), 5000);
    const config = { _id: REPLICA_SET, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
    await withAdmin(
      urlOf(port, hasUser ? password : undefined),
      async (admin) => {
        await until(() => adoptConfig(admin, config));
        await until(() => isPrimary(admin));
        if (!hasUser) await admin.command({ createUser: USER, pwd: password, roles: ['root'] });
      },
      5000,
    );
  } catch (error) {
    child.kill();
    throw error;
  }
}

/** Founds the replica set, or points it to a new port. False while the server is still reading its state. */
async function adoptConfig(admin: Db, config: object): Promise<boolean> {
  try {
    await admin.command({ replSetGetStatus: 1 });
    return true;
  } catch (error) {
    if (!(error instanceof MongoServerError)) throw error;
    const remedy =
      error.codeName === 'InvalidReplicaSetConfig'
        ? { replSetReconfig: { ...config, version: 1 }, force: true }
        : { replSetInitiate: config };
    return admin.command(remedy).then(
      () => true,
      () => false,
    );
  }
}

async function stopIfUnused(url: string, files: Files): Promise<void> {
  if (!(await answers(url, 2000))) return;
  const stopped = await withAdmin(
    url,
    async (admin) => {
      const shops = [
        { $currentOp: { allUsers: true, idleConnections: true } },
        { $match: { appName: SHOP_APP_NAME } },
      ];
      // Closed connections take a moment to leave the list.
      for (let looks = 0; (await admin.aggregate(shops).toArray()).length > 0; looks += 1) {
        if (looks === 4) return false;
        await pause(POLL_MS);
      }
      // The server hangs up instead of answering.
      await admin.command({ shutdown: 1, force: true, timeoutSecs: 0 }).catch(() => undefined);
      return true;
    },
    2000,
  );
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (stopped && (await holdsDataFolder(files)) && Date.now() < deadline) await pause(POLL_MS);
}

async function alone<T>(files: Files, work: () => Promise<T>): Promise<T> {
  const unlock = await lock(files.folder, { retries: { retries: 1500, factor: 1, minTimeout: 100 } });
  try {
    return await work();
  } finally {
    await unlock();
  }
}

/** Joins the one-node replica set in the data folder, and starts it if it is not running. */
export async function useEmbeddedServer(dataDir: string, progress: Progress): Promise<EmbeddedServer> {
  const folder = join(dataDir, 'mongodb');
  const within = (name: string): string => join(folder, name);
  const files = {
    folder,
    data: within('data'),
    key: within('key'),
    port: within('port'),
    log: within('log'),
  };
  await mkdir(files.data, { recursive: true, mode: 0o700 });

  const url = await alone(files, async () => {
    if (!existsSync(files.key)) await writeFile(files.key, randomBytes(32).toString('hex'), { mode: 0o600 });
    const password = await readFile(files.key, 'utf8');
    const lastPort = existsSync(files.port) ? Number(await readFile(files.port, 'utf8')) : 0;
    const port = await getPort({ port: lastPort, host: '127.0.0.1' });
    if (lastPort && port !== lastPort && (await answers(urlOf(lastPort, password), 3000))) {
      return urlOf(lastPort, password);
    }
    await start(files, port, password, progress);
    await writeFile(files.port, String(port));
    return urlOf(port, password);
  });
  return { url, release: () => alone(files, () => stopIfUnused(url, files)) };
}
