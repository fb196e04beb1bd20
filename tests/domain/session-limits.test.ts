import { measureSessionLimits } from '@/domain/session-limits';

const MINUTE_MS = 60_000;

function measureAfter({ wallMinutes, monotonicMinutes }) {
  return measureSessionLimits(
    { expiresAt: 60 * MINUTE_MS, lastActivity: { wallMs: 0, monotonicMs: 0 }, timeoutMin: 10 },
    { wallMs: wallMinutes * MINUTE_MS, monotonicMs: monotonicMinutes * MINUTE_MS },
  );
}

test('time asleep counts although the monotonic clock paused', () => {
  expect(measureAfter({ wallMinutes: 10, monotonicMinutes: 1 })).toMatchObject({
    msUntilLock: 0,
    msUntilExpiry: 50 * MINUTE_MS,
  });
});

test('a wall clock set back extends neither limit', () => {
  expect(measureAfter({ wallMinutes: 1, monotonicMinutes: 10 })).toMatchObject({
    msUntilLock: 0,
    msUntilExpiry: 50 * MINUTE_MS,
  });
});

test.each([
  [-0.5, false],
  [-2, true],
])('a wall clock %d minutes from the last activity is a rollback: %s', (wallMinutes, expected) => {
  expect(measureAfter({ wallMinutes, monotonicMinutes: 0 }).isClockRolledBack).toBe(expected);
});
