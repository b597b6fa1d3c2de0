import { AppState } from 'react-native';

import { deviceClock } from './clock';

const HOUR_MS = 3_600_000;

function subscribeAtElevenPm() {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 23) });
  const listener = jest.fn();
  return { listener, unsubscribe: deviceClock.subscribe(listener) };
}

beforeEach(() => {
  AppState.addEventListener = jest.fn(() => ({ remove() {} }));
});

test('notifies at each local midnight', () => {
  const { listener } = subscribeAtElevenPm();

  jest.advanceTimersByTime(HOUR_MS - 1);
  expect(listener).toHaveBeenCalledTimes(0);
  jest.advanceTimersByTime(24 * HOUR_MS + 1);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('notifies on a return to the foreground', () => {
  const { listener } = subscribeAtElevenPm();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops notifying after unsubscribe', () => {
  const { listener, unsubscribe } = subscribeAtElevenPm();

  unsubscribe();
  jest.advanceTimersByTime(2 * HOUR_MS);

  expect(listener).not.toHaveBeenCalled();
});
