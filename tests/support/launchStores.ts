import { createStores } from '@/stores/createStores';
import { REMINDER_SYNC_DELAY_MS, startStores } from '@/stores/startStores';

import type { TestDevice } from './testDevice';

/** Lets the delayed reminder sync and all queued database work finish. Needs fake timers. */
export function flushBackgroundWork() {
  return jest.advanceTimersByTimeAsync(REMINDER_SYNC_DELAY_MS * 3);
}

/** Starts the app's stores on `device` without any screen. */
export async function launchStores(device: TestDevice) {
  jest.useFakeTimers();
  const stores = createStores(device);
  const stopStores = startStores(stores, device.clock);
  await flushBackgroundWork();
  return { ...stores, stopStores };
}
