import * as Sentry from '@sentry/react-native';

/** Starts Sentry, which stays off without a `dsn`. */
export function startCrashReporter(dsn) {
  if (dsn) Sentry.init({ dsn });
  return { reportError: (error) => Sentry.captureException(error) };
}
