import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { ProblemError, UnreachableError } from '@portal/api-client';
import { DAY_MS } from '@portal/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { mockThread } from '../messages/mock-thread';
import { buildMessage, THREAD } from '../messages/sample-messages';
import { buildSession, EMAIL, PASSWORD, REVOCATION_TOKEN } from '../support/auth-stand-in';
import { buildProblem, createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { buildAppointment, buildPage, LEO, MAYA, NOW, PRACTICE } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

const OFFLINE_BAR = 'Offline — showing saved data';
const THREAD_PATH = `messages/${THREAD.id}`;
const CHART = { patientId: MAYA.id, practiceId: PRACTICE.id, practice: PRACTICE };
const CARD = {
  ...CHART,
  bin: '004336',
  pcn: 'ADV',
  group: 'RX1',
  memberId: 'M77',
  helpText: 'Ask for the cash price',
  issuedAt: NOW,
};
const NOTE = {
  ...CHART,
  id: 'doc_1',
  title: 'Asthma plan',
  kind: 'note',
  url: null,
  body: 'Two puffs',
  sentAt: NOW,
  readAt: NOW,
};
const ALERT = {
  ...CHART,
  id: 'brd_1',
  patientIds: [MAYA.id],
  title: 'Flu shots',
  body: 'Walk in',
  severity: 'info',
  publishedAt: NOW,
  expiresAt: null,
  readAt: NOW,
};
const PROVIDER = {
  ...CHART,
  id: 'pr_1',
  name: 'Dr. Lena Park',
  specialty: 'Allergy',
  subscribed: true,
};

const listRawEntries = ({ keyValueStore }) => [...keyValueStore.entries].flat();

function waitForCacheEntry(services, queryRoot) {
  return waitFor(() => expect(listRawEntries(services).join()).toContain(`cache:["${queryRoot}"`));
}

async function restartApp({ secretStore, keyValueStore }, { path = '', isOnline = false } = {}) {
  await screen.unmountAsync();
  const services = createTestServices({ secretStore, keyValueStore });
  services.networkMonitor.setOnline(isOnline);
  return renderApp(path, services);
}

async function signIn(email) {
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
}

/** Leaves the thread open offline, with a saved reply, an unsent message and a draft. */
async function writeMessagesOffline() {
  const server = mockThread([buildMessage(1, { body: 'Her results are ready' })]);
  const services = await renderSignedIn(THREAD_PATH);
  await screen.findByText('Her results are ready');
  await waitForCacheEntry(services, 'messages');
  services.networkMonitor.setOnline(false);
  await fillField('Message', 'Is the rash contagious?');
  await pressControl('Send');
  await screen.findByText('Is the rash contagious?');
  await fillField('Message', 'She also has a fever');
  return { server, services };
}

async function signOutWithUnsentMessage(previousServices) {
  const services = await restartApp(previousServices, { path: 'settings' });
  await pressControl('Sign out');
  await pressControl('Delete and sign out');
  await screen.findByText('Welcome');
  return services;
}

describe('a cold start without a network', () => {
  test.each([
    ['appointments', /Dr. Amara Osei/],
    ['appointments/apt_1', 'Annual checkup'],
    [THREAD_PATH, 'No messages yet'],
    ['alerts', ALERT.title],
    ['documents', NOTE.title],
    ['discount-card', CARD.helpText],
    ['providers', PROVIDER.name],
  ])('shows %s, although only Home was opened', async (path, expectedText) => {
    mockThread();
    mockRoute('get', '/appointments', buildPage([buildAppointment(DAY_MS)]));
    mockRoute('get', '/broadcasts', buildPage([ALERT]));
    mockRoute('get', '/documents', buildPage([NOTE]));
    mockRoute('get', '/discount-card/:patientId', CARD);
    mockRoute('get', '/providers', buildPage([PROVIDER]));
    const services = await renderSignedIn();
    await waitForCacheEntry(services, 'prefetch');

    await restartApp(services, { path });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
  });

  test('shows an opened thread with its unsent message and draft', async () => {
    const { services } = await writeMessagesOffline();
    await restartApp(services, { path: THREAD_PATH });
    expect(await screen.findByText('Her results are ready')).toBeOnTheScreen();
    expect(screen.getByText('Is the rash contagious?')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('She also has a fever')).toBeOnTheScreen();
  });
});

describe('a restart does not prefetch again', () => {
  afterEach(() => {
    jest.spyOn(Date, 'now').mockRestore();
  });

  const readPrefetchEntry = ({ keyValueStore }) =>
    [...keyValueStore.entries].find(([key]) => key.includes('prefetch'));

  /** Restarts with a new patient, whose prefetch marks the end of start-up. */
  async function listPatientIdsPrefetchedOnRestart(services) {
    const threadRequests = mockRoute('get', '/threads', buildPage([]));
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    await restartApp(services, { isOnline: true });
    await waitFor(() => expect(threadRequests.at(-1).query.patientId).toBe(LEO.id));
    return threadRequests.map(({ query }) => query.patientId);
  }

  test('within an hour of the first prefetch', async () => {
    const services = await renderSignedIn();
    await waitForCacheEntry(services, 'prefetch');
    expect(await listPatientIdsPrefetchedOnRestart(services)).toEqual([LEO.id]);
  });

  test('within an hour of a later prefetch', async () => {
    const services = await renderSignedIn();
    await waitForCacheEntry(services, 'prefetch');
    const firstEntry = readPrefetchEntry(services);
    const nextDayMs = Date.now() + DAY_MS;
    jest.spyOn(Date, 'now').mockReturnValue(nextDayMs);
    await restartApp(services, { isOnline: true });
    await waitFor(() => expect(readPrefetchEntry(services)).not.toEqual(firstEntry));
    expect(await listPatientIdsPrefetchedOnRestart(services)).toEqual([LEO.id]);
  });
});

describe('a 403 on an open thread', () => {
  async function refuseOpenThread(response) {
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    const server = mockThread([buildMessage(1)]);
    const services = await renderSignedIn(THREAD_PATH);
    await screen.findByText('Reply 1');
    mockRoute('get', '/patients', createProblemResponse('unavailable'));
    mockRoute('get', '/threads/:id/messages', response);
    server.sendHint();
    return services;
  }

  test('from the API closes the thread and deletes its entries', async () => {
    const services = await refuseOpenThread(createProblemResponse('patient_access_denied'));
    expect(await screen.findByRole('button', { name: /^Leo Reyes/ })).toBeOnTheScreen();
    expect(screen.getByText('Your access has changed')).toBeOnTheScreen();
    expect(listRawEntries(services).join()).not.toMatch(/pt_maya|thr_1/);
  });

  test('from a proxy removes nothing', async () => {
    await refuseOpenThread(new Response('Forbidden', { status: 403 }));
    await screen.findByText(OFFLINE_BAR);
    expect(screen.getByText('Reply 1')).toBeOnTheScreen();
  });
});

test('device storage holds no name, message or token in clear text', async () => {
  const { services } = await writeMessagesOffline();
  const { access_token, refresh_token } = buildSession();
  const rawEntries = listRawEntries(services);
  const storedText = [...rawEntries, ...rawEntries.map((raw) => Buffer.from(raw, 'base64'))].join();

  expect(rawEntries).toEqual(expect.arrayContaining(['account:outbox', 'account:drafts']));
  for (const text of [
    MAYA.lastName,
    'results',
    'contagious',
    'fever',
    EMAIL,
    access_token,
    refresh_token,
  ]) {
    expect(storedText).not.toContain(text);
  }
});

test('the draft and the outbox survive session expiry', async () => {
  const { server, services } = await writeMessagesOffline();
  services.auth.refreshSession = () =>
    Promise.reject(new ProblemError(buildProblem('unauthenticated')));
  mockRoute('post', '/threads/:id/messages', createProblemResponse('unauthenticated'));
  services.networkMonitor.setOnline(true);
  await screen.findByText(/Please sign in again/);

  const { sendRequests } = mockThread(server.messages);
  await restartApp(services, { path: THREAD_PATH, isOnline: true });
  await signIn(EMAIL);

  expect(await screen.findByDisplayValue('She also has a fever')).toBeOnTheScreen();
  await waitFor(() =>
    expect(sendRequests).toMatchObject([{ body: { body: 'Is the rash contagious?' } }]),
  );
});

test('the unload warning is enabled only while a message is unsent', async () => {
  const {
    services: { secretStore, keyValueStore },
  } = await writeMessagesOffline();
  const setEnabled = jest.fn();
  await screen.unmountAsync();
  renderApp('', createTestServices({ secretStore, keyValueStore, unloadWarning: { setEnabled } }));
  await waitFor(() => expect(setEnabled.mock.calls).toEqual([[true], [false]]));
});

describe('sign-out', () => {
  test('warns about unsent messages', async () => {
    const { services } = await writeMessagesOffline();
    await restartApp(services, { path: 'settings' });
    await pressControl('Sign out');
    expect(screen.getByText("1 message hasn't been sent")).toBeOnTheScreen();
  });

  test('offline leaves only the revocation token', async () => {
    const services = await signOutWithUnsentMessage((await writeMessagesOffline()).services);
    await waitFor(() => expect(listRawEntries(services)).toEqual(['installed', 'true']));
    expect([...services.secretStore.entries.values()]).toEqual([`["${REVOCATION_TOKEN}"]`]);
  });

  test('offline ends the session after a restart, a reconnect and a failed attempt', async () => {
    const services = await restartApp(
      await signOutWithUnsentMessage((await writeMessagesOffline()).services),
    );
    const revokeSession = jest
      .spyOn(services.auth, 'revokeSession')
      .mockRejectedValueOnce(new UnreachableError());
    services.networkMonitor.setOnline(true);
    await waitFor(() => expect(services.secretStore.entries.size).toBe(0));
    expect(revokeSession.mock.calls).toEqual([[REVOCATION_TOKEN], [REVOCATION_TOKEN]]);
  });

  test('offline leaves nothing for the next account', async () => {
    const { server, services: firstServices } = await writeMessagesOffline();
    const services = await signOutWithUnsentMessage(firstServices);
    mockRoute('get', '/patients', buildPage([LEO]));
    await signIn('other@example.com');
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();

    services.networkMonitor.setOnline(true);
    await screen.findByRole('button', { name: /^Leo Reyes/ });
    expect(server.sendRequests).toEqual([]);
  });

  test('completes when the stored session cannot be read', async () => {
    const services = await renderSignedIn();
    await pressControl('Settings');
    const revokeSession = jest.spyOn(services.auth, 'revokeSession');
    services.secretStore.getItem = () => Promise.reject(new Error('Keystore decryption failed'));
    await pressControl('Sign out');
    await waitFor(() => expect(services.secretStore.entries.size).toBe(0));
    expect(revokeSession).toHaveBeenCalledWith(REVOCATION_TOKEN);
  });

  test('wipes a write that was in flight', async () => {
    const services = createTestServices();
    const { setItem } = services.keyValueStore;
    const blockedWrites = [];
    services.keyValueStore.setItem = async (key, value) => {
      if (key.includes('cache:')) await new Promise((resolve) => blockedWrites.push(resolve));
      await setItem(key, value);
    };
    await renderSignedIn('', services);
    await screen.findByText('No upcoming appointments');
    await pressControl('Settings');
    await pressControl('Sign out');
    await screen.findByText('Welcome');
    const [completeWrite] = blockedWrites;
    completeWrite();
    await waitFor(() => expect(services.secretStore.entries.size).toBe(0));
    expect(listRawEntries(services)).toEqual(['installed', 'true']);
  });
});
