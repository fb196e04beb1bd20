export interface Throttle {
  requestCall(): void;
  cancel(): void;
}

/** Calls `callback` at most once per interval: at once, and after an interval that had requests. */
export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPendingCall = false;

  function runPendingCall(): void {
    timer = undefined;
    if (!hasPendingCall) return;
    hasPendingCall = false;
    timer = setTimeout(runPendingCall, intervalMs);
    callback();
  }

  return {
    requestCall() {
      hasPendingCall = true;
      if (timer === undefined) runPendingCall();
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
