import { LRUCache } from 'lru-cache';
import type { Clock } from './clock.ts';
import type { Signals } from './signals.ts';

export interface Loaded<T> {
  value: T;
  /** When time alone outdates the value, as at the end of an offer. */
  expiresAt?: Date | null;
}

/** Simultaneous reads of one key share one load. A signal on one of its topics drops the entry. */
export type ReadCache<T> = (
  key: string,
  topics: readonly string[],
  load: () => Promise<Loaded<T>>,
) => Promise<T>;

export interface CacheBounds<T> {
  maxSize: number;
  /** In the unit of `maxSize`; 1 for each entry by default. */
  sizeOf?: (value: T, key: string) => number;
}

interface Entry<T> {
  topics: readonly string[];
  loaded: Promise<Loaded<T>>;
}

export function createReadCache<T>(
  { signals, clock }: { signals: Signals; clock: Clock },
  { maxSize, sizeOf = () => 1 }: CacheBounds<T>,
): ReadCache<T> {
  const keysByTopic = new Map<string, Set<string>>();
  const entries = new LRUCache<string, Entry<T>>({
    maxSize,
    dispose(entry, key) {
      for (const topic of entry.topics) {
        const keys = keysByTopic.get(topic);
        if (keys?.delete(key) && keys.size === 0) keysByTopic.delete(topic);
      }
    },
  });

  function store(key: string, entry: Entry<T>, size: number): void {
    entries.delete(key);
    if (size > maxSize) return;
    entries.set(key, entry, { size });
    for (const topic of entry.topics) keysByTopic.set(topic, (keysByTopic.get(topic) ?? new Set()).add(key));
  }

  signals.subscribe((topics) => {
    if (topics === 'everything') return entries.clear();
    for (const topic of topics) for (const key of keysByTopic.get(topic) ?? []) entries.delete(key);
  });

  // The entry exists while it loads, so that a signal in that time drops it too.
  async function fill(key: string, entry: Entry<T>): Promise<T> {
    store(key, entry, 1);
    try {
      const { value } = await entry.loaded;
      if (entries.peek(key) === entry) store(key, entry, sizeOf(value, key));
      return value;
    } catch (error) {
      if (entries.peek(key) === entry) entries.delete(key);
      throw error;
    }
  }

  return async function read(key, topics, load): Promise<T> {
    if (!signals.isListening()) return (await load()).value;
    const entry = entries.get(key);
    if (!entry) return fill(key, { topics, loaded: load() });
    const { value, expiresAt } = await entry.loaded;
    if (!expiresAt || clock.now() < expiresAt) return value;
    if (entries.peek(key) === entry) entries.delete(key);
    return read(key, topics, load);
  };
}
