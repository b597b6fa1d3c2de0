import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Sets the time and notifies subscribers, as a return to the foreground does. */
  setNow(now: Date): void;
}

export function createFakeClock(initialNow: Date): FakeClock {
  const listeners = new Set<() => void>();
  let now = initialNow;
  return {
    getNow: () => now,
    setNow(nextNow) {
      now = nextNow;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
