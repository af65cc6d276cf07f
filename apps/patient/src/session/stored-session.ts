import { type Session, SessionSchema } from '@portal/domain';
import * as v from 'valibot';
import type { AppServices } from '../ports/app-services';

const SESSION_SECRET_NAME = 'session';
/** The iOS keychain survives a reinstall and this marker does not, so a reinstall signs out. */
const INSTALL_MARKER_KEY = 'installed';

const StoredSessionSchema = v.pipe(v.string(), v.parseJson(), SessionSchema);

type SessionStores = Pick<AppServices, 'secretStore' | 'keyValueStore'>;

export async function readStoredSession(stores: SessionStores): Promise<Session | undefined> {
  if ((await stores.keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) return undefined;
  const stored = await stores.secretStore.getItem(SESSION_SECRET_NAME);
  const session = v.safeParse(StoredSessionSchema, stored);
  return session.success ? session.output : undefined;
}

export async function writeStoredSession(stores: SessionStores, session: Session): Promise<void> {
  await stores.secretStore.setItem(SESSION_SECRET_NAME, JSON.stringify(session));
  await stores.keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
}

export function removeStoredSession(stores: SessionStores): Promise<void> {
  return stores.secretStore.removeItem(SESSION_SECRET_NAME);
}
