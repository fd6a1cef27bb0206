import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { ChangeStream, ChangeStreamInsertDocument } from 'mongodb';
import type { Database, Transaction } from './database/database.ts';
import type { Log } from './log.ts';

const KEPT_SECONDS = 600;
const RECONNECT_MS = 500;

/** `everything` means that signals may have been missed. */
export type SignalListener = (topics: readonly string[] | 'everything') => void;

/** Tells every process that something has changed. A topic is a name such as `product:123`. */
export interface Signals {
  /** This process hears it right after the commit, and others through a change stream. */
  send(transaction: Transaction, topics: readonly string[]): void;
  subscribe(listener: SignalListener): void;
  /** False while the signals of other processes cannot be heard. */
  isListening(): boolean;
  close(): Promise<void>;
}

interface SignalDocument {
  sender: string;
  topics: readonly string[];
  sentAt: Date;
}

export async function createSignals(database: Database, log: Log): Promise<Signals> {
  const collection = await database.collection<SignalDocument>('signals', [
    { key: { sentAt: 1 }, expireAfterSeconds: KEPT_SECONDS },
  ]);
  const sender = randomUUID();
  const listeners: SignalListener[] = [];
  const firstOpening = Promise.withResolvers<void>();
  let stream: ChangeStream<SignalDocument, ChangeStreamInsertDocument<SignalDocument>> | undefined;
  let listening = false;
  let closed = false;

  const deliver: SignalListener = (topics) => listeners.forEach((listener) => listener(topics));

  function setListening(value: boolean): void {
    listening = value;
    if (!closed) deliver('everything');
  }

  async function follow(): Promise<void> {
    const { operationTime } = await database.db.command({ ping: 1 });
    if (closed) return;
    const fromOthers = { $match: { operationType: 'insert', 'fullDocument.sender': { $ne: sender } } };
    stream = collection.watch([fromOthers], { startAtOperationTime: operationTime });
    setListening(true);
    firstOpening.resolve();
    for await (const change of stream) deliver(change.fullDocument.topics);
  }

  async function followUntilClosed(): Promise<void> {
    while (!closed) {
      await follow().catch((error: unknown) => {
        if (!closed)
          log.warn({ err: error }, 'Lost the change stream; reads are not cached until it is back');
      });
      setListening(false);
      await pause(RECONNECT_MS, undefined, { ref: false });
    }
  }

  void followUntilClosed();
  await firstOpening.promise;

  return {
    send(transaction, topics) {
      if (topics.length === 0) return;
      // Real time, because the database's own clock removes old signals.
      transaction.insertAtCommit(collection, { sender, topics, sentAt: new Date() });
      transaction.afterCommit(() => deliver(topics));
    },
    subscribe: (listener) => void listeners.push(listener),
    isListening: () => listening,
    async close() {
      closed = true;
      await stream?.close();
    },
  };
}
