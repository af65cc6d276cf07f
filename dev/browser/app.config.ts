import config from '@portal/patient-web/app.json';

// Expo resolves the favicon from this directory.
export default {
  ...config.expo,
  web: { ...config.expo.web, favicon: `../../apps/patient-web/${config.expo.web.favicon}` },
};
