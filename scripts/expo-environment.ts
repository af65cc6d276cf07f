/** Makes Expo's CLI run without the internet, open no window and rewrite no tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Disables the DevTools download and Bonjour advertisements.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Matches the warnings with which Expo's CLI acknowledges EXPO_ENVIRONMENT. */
export const EXPO_SETUP_NOTICE = /Skipping \w+ setup: EXPO_NO_/;
