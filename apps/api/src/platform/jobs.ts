import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@shop/rules/berlin-time';
import type { Filter } from 'mongodb';
import { later, type Clock } from './clock.ts';
import type { Database, Transaction } from './database/database.ts';
import { describeError, type Log } from './log.ts';

/** A job whose process died is taken up again after this long, so a handler must end sooner. */
const CLAIM_MS = MINUTE;
const POLL_MS = SECOND;
const WORKERS_PER_KIND = 4;

export interface JobDocument {
  _id: string;
  kind: string;
  payload: unknown;
  /** Null once the job has been given up. */
  runAt: Date | null;
  firstDueAt: Date;
  attempts: number;
  lastError?: string;
}

export interface RetryPolicy {
  delayMs(attempts: number): number;
  giveUpAfterMs: number;
}

const DOUBLING_RETRIES: RetryPolicy = {
  delayMs: (attempts) => Math.min(2 ** attempts * SECOND, HOUR),
  giveUpAfterMs: 3 * DAY,
};

/** It may run more than once for one job, so it must be repeatable. */
export type JobHandler<Payload> = (payload: Payload) => Promise<void>;

export interface JobKind<Payload> {
  enqueue(transaction: Transaction, payload: Payload, runAt?: Date): void;
  /** Removes the waiting and failed jobs whose payload has these values. */
  discard(transaction: Transaction, match: Partial<Payload>): Promise<void>;
}

export interface Jobs {
  /** Without a handler, jobs are stored and wait for a process that has one. */
  define<Payload>(
    kind: string,
    handler: JobHandler<Payload> | undefined,
    retry?: RetryPolicy,
  ): JobKind<Payload>;
  listFailed(limit: number): Promise<JobDocument[]>;
  /** False if there is no such failed job. */
  retry(id: string): Promise<boolean>;
  /** Runs all that is due, and what that brings about. */
  runDue(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Each kind has its own workers, so that a slow mail server never holds up a payment check. */
interface Lane {
  handler: JobHandler<never>;
  retry: RetryPolicy;
  working?: Promise<unknown>;
}

export async function createJobs(database: Database, clock: Clock, log: Log): Promise<Jobs> {
  const jobs = await database.collection<JobDocument>('jobs', [{ key: { kind: 1, runAt: 1 } }]);
  const lanes = new Map<string, Lane>();
  let poller: NodeJS.Timeout | undefined;
  let stopped = false;

  async function run(job: JobDocument, lane: Lane): Promise<void> {
    try {
      await lane.handler(job.payload as never);
      await jobs.deleteOne({ _id: job._id });
    } catch (error) {
      const next = later(clock.now(), lane.retry.delayMs(job.attempts));
      const runAt = next > later(job.firstDueAt, lane.retry.giveUpAfterMs + CLAIM_MS) ? null : next;
      log[runAt ? 'warn' : 'error']({ err: error, job: job._id, kind: job.kind, runAt }, 'A job failed');
      await jobs.updateOne({ _id: job._id }, { $set: { runAt, lastError: describeError(error) } });
    }
  }

  async function work(kind: string, lane: Lane): Promise<void> {
    while (!stopped) {
      const now = clock.now();
      const job = await jobs.findOneAndUpdate(
        { kind, runAt: { $lte: now } },
        { $set: { runAt: later(now, CLAIM_MS) }, $inc: { attempts: 1 } },
        { sort: { runAt: 1 }, returnDocument: 'after' },
      );
      if (!job) return;
      await run(job, lane);
    }
  }

  async function wakeLanes(): Promise<void> {
    const due = await jobs.distinct('kind', {
      kind: { $in: [...lanes.keys()] },
      runAt: { $lte: clock.now() },
    });
    for (const [kind, lane] of lanes) {
      if (lane.working || !due.includes(kind)) continue;
      const workers = Array.from({ length: WORKERS_PER_KIND }, () => work(kind, lane).catch(reportOutage));
      lane.working = Promise.all(workers).finally(() => (lane.working = undefined));
    }
  }

  function reportOutage(error: unknown): void {
    if (!stopped) log.warn({ err: error }, 'Jobs wait for the database');
  }

  const workUnderWay = (): Promise<unknown>[] => [...lanes.values()].flatMap((lane) => lane.working ?? []);

  return {
    define(kind, handler, retry = DOUBLING_RETRIES) {
      if (handler) lanes.set(kind, { handler, retry });
      return {
        enqueue(transaction, payload, runAt = clock.now()) {
          transaction.insertAtCommit(jobs, {
            _id: randomUUID(),
            kind,
            payload,
            runAt,
            firstDueAt: runAt,
            attempts: 0,
          });
        },
        async discard({ session }, match) {
          const fields = Object.entries(match).map(([name, value]) => [`payload.${name}`, value]);
          await jobs.deleteMany({ kind, ...Object.fromEntries(fields) } as Filter<JobDocument>, { session });
        },
      };
    },
    listFailed: (limit) =>
      jobs
        .find({ kind: { $in: [...lanes.keys()] }, runAt: null }, { sort: { firstDueAt: -1 }, limit })
        .toArray(),
    async retry(id) {
      const now = clock.now();
      const again = { $set: { runAt: now, firstDueAt: now, attempts: 0 } };
      return (await jobs.updateOne({ _id: id, runAt: null }, again)).matchedCount === 1;
    },
    async runDue() {
      for (await wakeLanes(); workUnderWay().length > 0; await wakeLanes()) await Promise.all(workUnderWay());
    },
    start() {
      poller = setInterval(() => void wakeLanes().catch(reportOutage), POLL_MS);
    },
    async stop() {
      stopped = true;
      clearInterval(poller);
      await Promise.all(workUnderWay());
    },
  };
}
