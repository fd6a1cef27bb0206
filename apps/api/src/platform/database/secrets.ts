import { randomBytes } from 'node:crypto';
import type { Database } from './database.ts';

/** A random secret, made on first use. It lives in the database so that all processes agree on it. */
export async function sharedSecret(database: Database, name: string): Promise<string> {
  const secrets = await database.collection<{ _id: string; value: string }>('secrets');
  const value = randomBytes(32).toString('base64url');
  const earlier = await secrets.findOneAndUpdate(
    { _id: name },
    { $setOnInsert: { value } },
    { upsert: true },
  );
  return earlier?.value ?? value;
}
