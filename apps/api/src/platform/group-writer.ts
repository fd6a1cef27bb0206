import { MongoError } from 'mongodb';
import { Refusal } from './errors.ts';

const MAX_GROUP = 500;
const MAX_WAITING = 10_000;

interface Waiting<Request, Result> extends PromiseWithResolvers<Result> {
  request: Request;
}

/**
 * Group commit: whatever arrives while one write is under way shares the next one. `write` gives one outcome for
 * each request, in order; a Refusal among them fails that request alone.
 */
export function createGroupWriter<Request, Result>(
  write: (requests: Request[]) => Promise<(Result | Refusal)[]>,
): (request: Request) => Promise<Result> {
  const queue: Waiting<Request, Result>[] = [];
  let writing = false;

  async function writeGroup(group: Waiting<Request, Result>[]): Promise<void> {
    try {
      const outcomes = await write(group.map(({ request }) => request));
      outcomes.forEach((outcome, index) =>
        outcome instanceof Refusal ? group[index]?.reject(outcome) : group[index]?.resolve(outcome),
      );
    } catch (error) {
      // Unless the database failed, one request may be the cause, and must not take the others with it.
      if (group.length === 1 || error instanceof MongoError) group.forEach(({ reject }) => reject(error));
      else for (const waiting of group) await writeGroup([waiting]);
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await writeGroup(queue.splice(0, MAX_GROUP));
    writing = false;
  }

  return (request) => {
    if (queue.length >= MAX_WAITING) {
      return Promise.reject(new Refusal('unavailable', 'The shop is busy. Try again in a moment.'));
    }
    const waiting = { request, ...Promise.withResolvers<Result>() };
    queue.push(waiting);
    if (!writing) setImmediate(() => void drain());
    writing = true;
    return waiting.promise;
  };
}
