import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MongoClient } from 'mongodb';
import { useEmbeddedServer } from '../src/platform/database/embedded-server.ts';

/** Starts one real replica set for a whole test run; each test shop takes a database of its own on it. */
export default async function startDatabaseServer() {
  const folder = await mkdtemp(join(tmpdir(), 'shop-test-'));
  const server = await useEmbeddedServer(folder, console.log);
  // On a crowded machine a healthy transaction can outlast the five seconds that a real shop allows.
  await using client = await MongoClient.connect(server.url);
  await client.db('admin').command({ setParameter: 1, transactionLifetimeLimitSeconds: 60 });
  process.env.TEST_MONGODB_URL = server.url;
  process.env.TEST_DATA_DIR = folder;
  return async () => {
    await server.release();
    await rm(folder, { recursive: true, force: true });
  };
}
