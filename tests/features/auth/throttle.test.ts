import { createThrottle } from '@/features/auth/throttle';

const callback = jest.fn();
let throttle;

beforeEach(() => {
  jest.useFakeTimers();
  callback.mockClear();
  throttle = createThrottle(callback, 30_000);
});

afterEach(() => jest.useRealTimers());

test('a single request makes one immediate call and no later one', () => {
  throttle.requestCall();
  expect(callback).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

test('requests during the interval make one call at its end', () => {
  throttle.requestCall();
  throttle.requestCall();
  throttle.requestCall();

  jest.advanceTimersByTime(29_999);
  expect(callback).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(2);
});
