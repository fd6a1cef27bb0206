/** A clock that stands still until it is moved. */
export function createTestClock(start = '2027-01-12T09:00:00Z') {
  let now = new Date(start);
  const timers = new Set<{ instant: Date; callback: () => void }>();

  function fireDueTimers() {
    for (const timer of [...timers].sort((a, b) => +a.instant - +b.instant)) {
      if (timer.instant <= now && timers.delete(timer)) timer.callback();
    }
  }

  function set(instant: Date | string | number) {
    now = new Date(instant);
    fireDueTimers();
  }

  return {
    now: () => new Date(now),
    at(instant: Date, callback: () => void) {
      const timer = { instant, callback };
      timers.add(timer);
      setImmediate(fireDueTimers);
      return () => void timers.delete(timer);
    },
    set,
    advance: (milliseconds: number) => set(now.getTime() + milliseconds),
  };
}
