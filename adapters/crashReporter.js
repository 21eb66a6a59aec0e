import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// Firebase's and Expo's error codes, such as `auth/user-disabled` and `ERR_FILE_READ`.
const ERROR_CODE_PATTERN = /^[A-Za-z/_-]{1,64}$/;

function redactException({ type, mechanism, stacktrace }) {
  // The stack parser can take a line of a multi-line message for a frame. It then has no column.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return { type, value: '[redacted]', mechanism, stacktrace: frames && { frames } };
}

/** Copies only the listed fields, since an error's message or data can quote a member's text. */
function redactEvent(event, { originalException }) {
  const { event_id, timestamp, platform, level, release, environment, sdk, debug_meta } = event;
  const errorCode = String(originalException?.code ?? '');
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: ERROR_CODE_PATTERN.test(errorCode) ? { errorCode } : {},
    exception: { values: event.exception?.values.map(redactException) },
  };
}

/** Starts Sentry, which stays off without a `dsn`. It reports unhandled errors by itself. */
export function startCrashReporter(dsn) {
  if (!dsn) return { reportError() {} };
  Sentry.init({
    dsn,
    release: `foyer@${Constants.expoConfig.version}`,
    // The native SDKs store events while offline, and send their own without `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
