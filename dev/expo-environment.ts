/** Makes Expo's CLI run without the internet, open no window and rewrite no tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Disables the DevTools download and Bonjour advertisements.
  EXPO_UNSTABLE_HEADLESS: '1',
};
