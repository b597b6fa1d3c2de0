import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { AppState } from 'react-native';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever time-dependent state may be stale. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** Notifies at local midnight, and when the app enters or leaves the foreground. */
export const deviceClock: Clock = {
  getNow: () => new Date(),

  subscribe(listener) {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function startMidnightTimer(): void {
      const nextMidnight = startOfDay(addDays(new Date(), 1));
      midnightTimer = setTimeout(notifyListener, nextMidnight.getTime() - Date.now());
    }

    function notifyListener(): void {
      clearTimeout(midnightTimer);
      startMidnightTimer();
      listener();
    }

    startMidnightTimer();
    const subscription = AppState.addEventListener('change', notifyListener);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  },
};
