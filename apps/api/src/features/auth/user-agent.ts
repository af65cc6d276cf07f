import Bowser from 'bowser';

const MAX_USER_AGENT_LENGTH = 300;

/** Returns only known names, so that a client cannot put its own text in the device list. */
function findDeviceName(userAgent: string): string | undefined {
  // React Native sends the user agent of the platform's HTTP library.
  if (userAgent.startsWith('okhttp/')) return 'Android app';
  if (userAgent.includes(' CFNetwork/')) return 'iPhone or iPad app';
  if (userAgent === '') return undefined;

  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  const browserName = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return browserName && os.name ? `${browserName} on ${os.name}` : browserName;
}

export function parseUserAgent(userAgent: string) {
  // Every browser sends this prefix, including those that Bowser cannot name.
  return { deviceName: findDeviceName(userAgent), isBrowser: userAgent.startsWith('Mozilla/') };
}
