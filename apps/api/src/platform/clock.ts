export interface Clock {
  now(): Date;
  /** Calls back once the instant has come. Returns a function that calls it off. */
  at(instant: Date, callback: () => void): () => void;
}

const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => new Date(),
  at(instant, callback) {
    let timer: NodeJS.Timeout;
    // Timers can fire a millisecond early, and overflow beyond 24 days.
    const wait = (): void => {
      const delay = Math.min(Math.max(0, instant.getTime() - Date.now()), LONGEST_TIMEOUT_MS);
      timer = setTimeout(() => (Date.now() < instant.getTime() ? wait() : callback()), delay).unref();
    };
    wait();
    return () => clearTimeout(timer);
  },
};

export function later(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function earliest(...instants: (Date | null | undefined)[]): Date | null {
  return instants.reduce<Date | null>(
    (first, instant) => (instant && (!first || instant < first) ? instant : first),
    null,
  );
}
