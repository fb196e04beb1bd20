import { act, fireEvent, screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { device } from './application';

const readRealClock = Date.now;
let clockOffsetMs = 0;
let clockSpy;

afterEach(() => {
  clockSpy?.mockRestore();
  clockOffsetMs = 0;
});

/** Moves `Date.now` and fires no timer, as time in the background does. */
export function advanceWallClock(duration) {
  clockOffsetMs += milliseconds(duration);
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => readRealClock() + clockOffsetMs);
}

export async function resumeAfter(duration) {
  await act(() => device.lifecycle.setActive(false));
  advanceWallClock(duration);
  await act(() => device.lifecycle.setActive(true));
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function submitCredentials(userId = 'jwhitfield', password = 'password') {
  await fireEvent.changeText(await screen.findByLabelText('User ID'), userId);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

export async function enterCode(code = '123456') {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

/** Signs out from Settings. */
export async function confirmSignOut() {
  await pressButton('Sign out');
  await findHeading('Sign out of Repbook?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('User ID');
}
