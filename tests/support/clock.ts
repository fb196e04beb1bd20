import { act } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { device } from './application';

const readRealClock = Date.now;

afterEach(() => {
  Date.now = readRealClock;
});

/** Moves `Date.now` and fires no timer, as time in the background does. */
export function advanceWallClock(duration) {
  const readClock = Date.now;
  Date.now = () => readClock() + milliseconds(duration);
}

/** From now on, only `advanceWallClock` moves `Date.now`. */
export function freezeWallClock() {
  const frozenTime = Date.now();
  Date.now = () => frozenTime;
}

export async function resumeAfter(duration) {
  await act(() => device.lifecycle.setActive(false));
  advanceWallClock(duration);
  await act(() => device.lifecycle.setActive(true));
}
