/** Lets checks evaluate the phone's release configuration. Nothing contacts these addresses. */
export const EXAMPLE_RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://portal.example',
  APP_IDENTIFIER: 'org.example.portal',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
};
