const REQUIRED_SETTINGS = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'SUPPORT_EMAIL',
];

/** Reads the build's settings from Expo's `extra`, and throws with the name of any missing one. */
export function readSettings(extra = {}) {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !extra[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing required setting: ${missingNames.join(', ')}. See docs/deploy.md.`);
  }
  const projectId = extra.FIREBASE_PROJECT_ID.trim();
  return {
    firebaseOptions: {
      apiKey: extra.FIREBASE_API_KEY.trim(),
      appId: extra.FIREBASE_APP_ID.trim(),
      projectId,
    },
    functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
    supportEmail: extra.SUPPORT_EMAIL.trim(),
    sentryDsn: extra.SENTRY_DSN?.trim() || null,
  };
}
