import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Db } from 'mongodb';
import { isDuplicateKey } from './database.ts';

const LEASE_MS = 10_000;
const RETRY_MS = 100;

/** Runs `work` while no other process runs work of that name. A dead holder's lease ends within ten seconds. */
export async function withLease<T>(db: Db, name: string, work: () => Promise<T>): Promise<T> {
  const leases = db.collection<{ _id: string; holder: string; endsAt: Date }>('leases');
  const holder = randomUUID();

  // Time is the database's, since the clocks of several hosts differ.
  async function take(): Promise<boolean> {
    await leases.deleteOne({ _id: name, $expr: { $lt: ['$endsAt', '$$NOW'] } });
    try {
      const renewal = [{ $set: { endsAt: { $add: ['$$NOW', LEASE_MS] } } }];
      await leases.updateOne({ _id: name, holder }, renewal, { upsert: true });
      return true;
    } catch (error) {
      if (isDuplicateKey(error)) return false;
      throw error;
    }
  }

  while (!(await take())) await pause(RETRY_MS);
  // A failed renewal needs no handling: the work meets the same outage.
  const renewals = setInterval(() => void take().catch(() => false), LEASE_MS / 4);
  try {
    return await work();
  } finally {
    clearInterval(renewals);
    await leases.deleteOne({ _id: name, holder });
  }
}
