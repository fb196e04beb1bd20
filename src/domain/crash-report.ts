import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/**
 * Rebuilds `event` from an allow-list: the build, and each exception's type and stack. Messages
 * are dropped, because no pattern can recognize a client's name in one.
 */
export function scrubCrashReport(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => scrubFrame(frame, value)),
    },
  };
}

/** A stack starts with `message`, whose lines the stack parser can mistake for frames. */
function scrubFrame(frame: StackFrame, message: string): StackFrame {
  const { filename = '', function: functionName = '', lineno, colno, in_app } = frame;
  const isMessageLine = lineno === undefined || message.includes(`:${lineno}`);
  if (isMessageLine) return { function: '?' };
  return {
    filename: BUNDLE_PATTERN.test(filename) ? filename : undefined,
    function: functionName,
    lineno,
    colno,
    in_app,
  };
}
