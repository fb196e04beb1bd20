const MINUTE_MS = 60_000;

export const SESSION_LIFETIME_MS = 12 * 60 * MINUTE_MS;

/** Network time synchronization moves the wall clock back by less than this. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** The wall clock can be set, and the monotonic clock can pause while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export interface SessionTimes {
  /** By the phone's wall clock, which may differ from the server's. */
  expiresAt: number;
  lastActivity: ClockReading;
  timeoutMin: number;
}

export interface SessionLimits {
  isClockRolledBack: boolean;
  /** Zero or negative once the inactivity timeout has passed. */
  msUntilLock: number;
  /** Zero or negative once the session's lifetime has passed. */
  msUntilExpiry: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Measures both limits with whichever clock has advanced more since `lastActivity`. */
export function measureSessionLimits(times: SessionTimes, now: ClockReading): SessionLimits {
  const { expiresAt, lastActivity, timeoutMin } = times;
  const wallIdleMs = now.wallMs - lastActivity.wallMs;
  const idleMs = Math.max(wallIdleMs, now.monotonicMs - lastActivity.monotonicMs);
  return {
    isClockRolledBack: wallIdleMs < -CLOCK_TOLERANCE_MS,
    msUntilLock: timeoutMin * MINUTE_MS - idleMs,
    msUntilExpiry: expiresAt - lastActivity.wallMs - idleMs,
  };
}
