import { createHmac, hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@shop/rules/berlin-time';
import { createSigner, createVerifier } from 'fast-jwt';
import { later } from '../../platform/clock.ts';
import { sharedSecret } from '../../platform/database/secrets.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { createReadCache } from '../../platform/read-cache.ts';

const ACCESS_MS = 15 * MINUTE;
export const SESSION_MS = 90 * DAY;
/** Answers get lost in tunnels, so a used refresh token gives the same successor for this long. */
const REPEAT_MS = MINUTE;

interface SessionDocument {
  _id: string;
  customerId: string;
  authUserId: string;
  tokenHash: string;
  previousHash?: string;
  rotatedAt: Date;
}

export interface Tokens {
  customerId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Sessions {
  begin(customer: { _id: string; authUserId: string }): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  end(refreshToken: string): Promise<void>;
  /** The id of the customer whose access token this is. */
  authenticate(accessToken: string): Promise<string>;
}

const signInRequired = (): Refusal =>
  new Refusal('sign_in_required', 'The session has ended. Sign in again.');
const hashOf = (token: string): string => hash('sha256', token, 'base64url');
const topicOf = (sessionId: string): string => `session:${sessionId}`;

export async function createSessions(platform: Platform): Promise<Sessions> {
  const { database, clock, signals } = platform;
  const sessions = await database.collection<SessionDocument>('sessions', [
    { key: { tokenHash: 1 } },
    { key: { previousHash: 1 } },
  ]);
  const key = await sharedSecret(database, 'customer-tokens');
  const sign = createSigner({ key, noTimestamp: true });
  // Expiry is checked below, by the shop's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const readOwner = createReadCache<string | undefined>(platform, { maxSize: 50_000 });

  function tokensFor(session: SessionDocument, refreshToken: string): Tokens {
    const exp = Math.floor(later(clock.now(), ACCESS_MS).getTime() / SECOND);
    return {
      customerId: session.customerId,
      accessToken: sign({ sub: session.authUserId, sid: session._id, exp }),
      refreshToken,
    };
  }

  function claimsOf(accessToken: string): { sid: string; exp: number } {
    try {
      return verify(accessToken);
    } catch {
      throw signInRequired();
    }
  }

  return {
    async begin({ _id: customerId, authUserId }) {
      const refreshToken = randomBytes(32).toString('base64url');
      const session = {
        _id: randomUUID(),
        customerId,
        authUserId,
        tokenHash: hashOf(refreshToken),
        rotatedAt: clock.now(),
      };
      await sessions.insertOne(session);
      return tokensFor(session, refreshToken);
    },
    async refresh(refreshToken) {
      const now = clock.now();
      const used = hashOf(refreshToken);
      const successor = createHmac('sha256', key).update(`successor ${used}`).digest('base64url');
      const rotation = { $set: { tokenHash: hashOf(successor), previousHash: used, rotatedAt: now } };
      const session =
        (await sessions.findOneAndUpdate(
          { tokenHash: used, rotatedAt: { $gt: later(now, -SESSION_MS) } },
          rotation,
        )) ?? (await sessions.findOne({ previousHash: used, rotatedAt: { $gt: later(now, -REPEAT_MS) } }));
      if (!session) throw signInRequired();
      return tokensFor(session, successor);
    },
    end: (refreshToken) =>
      database.transact(async (transaction) => {
        const filter = { $or: [{ tokenHash: hashOf(refreshToken) }, { previousHash: hashOf(refreshToken) }] };
        const ended = await sessions.findOneAndDelete(filter, { session: transaction.session });
        if (ended) signals.send(transaction, [topicOf(ended._id)]);
      }),
    async authenticate(accessToken) {
      const { sid, exp } = claimsOf(accessToken);
      if (clock.now().getTime() >= exp * SECOND)
        throw new Refusal('token_expired', 'The token has expired. Refresh it.');
      const customerId = await readOwner(sid, [topicOf(sid)], async () => ({
        value: (await sessions.findOne({ _id: sid }))?.customerId,
      }));
      if (!customerId) throw signInRequired();
      return customerId;
    },
  };
}
