import type { ConfigContext } from 'expo/config';
import * as v from 'valibot';

// Adds what only a release needs to app.json, which the development entry uses on its own.

const PRIMARY_COLOR = '#0B6470';

const SettingsSchema = v.object(
  {
    EXPO_PUBLIC_API_URL: v.pipe(
      v.string(),
      v.url('must be a URL'),
      v.startsWith('https://', 'must start with https://'),
    ),
    APP_IDENTIFIER: v.pipe(
      v.string(),
      v.regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be like org.example.portal'),
    ),
    EAS_PROJECT_ID: v.pipe(v.string(), v.uuid('must be a UUID')),
    EAS_OWNER: v.optional(v.string()),
    GOOGLE_SERVICES_JSON: v.optional(v.string()),
  },
  'must be set',
);

function readSettings() {
  const result = v.safeParse(SettingsSchema, process.env, { abortPipeEarly: true });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}.`);
  throw new Error(`${problems.join(' ')} See docs/phone-release.md.`);
}

export default function createReleaseConfig({ config }: ConfigContext): ConfigContext['config'] {
  const settings = readSettings();
  return {
    ...config,
    owner: settings.EAS_OWNER,
    extra: { eas: { projectId: settings.EAS_PROJECT_ID } },
    icon: './assets/icon.png',
    ios: {
      ...config.ios,
      bundleIdentifier: settings.APP_IDENTIFIER,
      // Replaces the template's exceptions for local addresses.
      infoPlist: {
        ...config.ios?.infoPlist,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      },
    },
    android: {
      ...config.android,
      package: settings.APP_IDENTIFIER,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: PRIMARY_COLOR,
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#F4F7F7',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#0D171B' },
        },
      ],
    ],
  };
}
