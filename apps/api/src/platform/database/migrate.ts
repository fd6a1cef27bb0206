import type { Db } from 'mongodb';
import { SetupError } from '../errors.ts';
import { withLease } from './lease.ts';

/** A step runs again if its process dies in it, so it must be repeatable. */
export type Migration = (db: Db) => Promise<void>;

/** Brings the database to the last version. Version 1 is the empty start; step n leads to version n + 1. */
export async function migrate(db: Db, steps: readonly Migration[]): Promise<void> {
  const versions = db.collection<{ _id: 'schema'; version: number }>('versions');
  const latest = steps.length + 1;

  async function storedVersion(): Promise<number | undefined> {
    const version = (await versions.findOne({ _id: 'schema' }))?.version;
    if (version !== undefined && version > latest) {
      throw new SetupError(
        `The database has format ${version}, and this program knows formats up to ${latest}. Upgrade the program.`,
      );
    }
    return version;
  }

  if ((await storedVersion()) === latest) return;
  await withLease(db, 'migrations', async () => {
    let version = await storedVersion();
    if (version === undefined) {
      await versions.insertOne({ _id: 'schema', version: latest });
      return;
    }
    for (const step of steps.slice(version - 1)) {
      await step(db);
      version += 1;
      await versions.updateOne({ _id: 'schema' }, { $set: { version } });
    }
  });
}
