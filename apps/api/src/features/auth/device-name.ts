import type { Session } from '@portal/domain';
import Bowser from 'bowser';
import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/auth';
import type { Services } from '../../services';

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

/** Stores a readable name for the device that has just started `session`. */
export async function nameSessionDevice(
  { db, revocationTokens }: Pick<Services, 'db' | 'revocationTokens'>,
  session: Session,
  userAgent: string,
): Promise<Session> {
  const sessionId = revocationTokens.verify(session.revocation_token);
  const deviceName = findDeviceName(userAgent);
  if (sessionId && deviceName) {
    await db.update(sessions).set({ deviceName }).where(eq(sessions.id, sessionId));
  }
  return session;
}
