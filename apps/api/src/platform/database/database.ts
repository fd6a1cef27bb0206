import {
  MongoClient,
  MongoServerError,
  type ClientSession,
  type Collection,
  type Db,
  type Document,
  type IndexDescription,
} from 'mongodb';
import { SetupError } from '../errors.ts';
import { describeError } from '../log.ts';

/** Tells an embedded server which of its connections are shops. */
export const SHOP_APP_NAME = 'home-shopping';
const DEFAULT_DATABASE = 'home_shopping';

export interface Transaction {
  session: ClientSession;
  /** Inserts just before the commit, together with all else that is meant for that collection. */
  insertAtCommit<T extends Document>(collection: Collection<T>, document: T): void;
  afterCommit(action: () => void): void;
}

export interface Database {
  db: Db;
  /** Opens a collection, creating it and its indexes where they are missing. */
  collection<T extends Document>(name: string, indexes?: IndexDescription[]): Promise<Collection<T>>;
  /** `work` runs again after a conflict, so it makes no outside calls and one database call at a time. */
  transact<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  acceptsWrites(): Promise<boolean>;
  close(): Promise<void>;
}

export function isDuplicateKey(error: unknown): boolean {
  return error instanceof MongoServerError && error.code === 11000;
}

async function attempt<T>(
  db: Db,
  session: ClientSession,
  work: (transaction: Transaction) => Promise<T>,
): Promise<{ result: T; actions: (() => void)[] }> {
  const inserts = new Map<string, Document[]>();
  const actions: (() => void)[] = [];
  const result = await work({
    session,
    insertAtCommit({ collectionName }, document) {
      if (!inserts.get(collectionName)?.push(document)) inserts.set(collectionName, [document]);
    },
    afterCommit: (action) => actions.push(action),
  });
  for (const [name, documents] of inserts) await db.collection(name).insertMany(documents, { session });
  return { result, actions };
}

async function connect(url: string): Promise<MongoClient> {
  try {
    return await MongoClient.connect(url, {
      appName: SHOP_APP_NAME,
      writeConcern: { w: 'majority', journal: true },
      serverSelectionTimeoutMS: 8000,
      ignoreUndefined: true,
    });
  } catch (error) {
    throw new SetupError(`Cannot connect to the database (MONGODB_URL): ${describeError(error)}`);
  }
}

export async function openDatabase(url: string): Promise<Database> {
  const client = await connect(url);
  const urlNamesDatabase = /\/\/[^/]+\/[^?]/.test(url);
  const db = client.db(urlNamesDatabase ? undefined : DEFAULT_DATABASE);
  const hello = await db.command({ hello: 1 });
  if (!hello['setName'] && hello['msg'] !== 'isdbgrid') {
    await client.close();
    throw new SetupError('MONGODB_URL must lead to a replica set, since orders need transactions.');
  }

  return {
    db,
    async collection<T extends Document>(name: string, indexes: IndexDescription[] = []) {
      const collection = db.collection<T>(name);
      // Naming the built-in index creates the collection, and is safe when processes start together.
      await collection.createIndexes([{ key: { _id: 1 } }, ...indexes]);
      return collection;
    },
    async transact(work) {
      const { result, actions } = await client.withSession((session) =>
        session.withTransaction(() => attempt(db, session, work), { readConcern: { level: 'snapshot' } }),
      );
      for (const action of actions) action();
      return result;
    },
    acceptsWrites: () =>
      db.command({ hello: 1 }, { timeoutMS: 2000 }).then(
        (answer) => answer['isWritablePrimary'] === true,
        () => false,
      ),
    close: () => client.close(),
  };
}
