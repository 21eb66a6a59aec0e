import { DEFAULT_TIMEOUTS } from '../../constants/timeouts';
import { readSettings } from '../../utils/settings';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'foyer',
  FIREBASE_APP_ID: 'app',
  SUPPORT_EMAIL: 'help@example.org',
};

test.each(Object.keys(SETTINGS))('a blank %s is reported by name', (name) => {
  expect(() => readSettings({ ...SETTINGS, [name]: ' ' })).toThrow(
    `Missing required setting: ${name}.`,
  );
});

test('the Sentry DSN is optional', () => {
  expect(readSettings(SETTINGS).sentryDsn).toBeNull();
});

test('a request times out after 15 s by default', () => {
  expect(DEFAULT_TIMEOUTS.request).toBe(15_000);
});
