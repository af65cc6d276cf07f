import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { buildPage, EMPTY_HOME, LEO, MAYA, NOW, PRACTICE } from '../support/sample-data';

const ALERT = {
  id: 'bc_1',
  practiceId: PRACTICE.id,
  title: 'Measles exposure notice',
  body: 'Call us before you come in.',
  severity: 'urgent',
  publishedAt: NOW,
  expiresAt: null,
  patientIds: [MAYA.id],
  readAt: null,
  practice: PRACTICE,
};

/** Returns the list to which read marks are added. */
function mockAlert(overrides = {}) {
  const alert = { ...ALERT, ...overrides };
  mockRoute('get', '/broadcasts', () => buildPage([alert]));
  mockRoute('get', '/broadcasts/:id', () => alert);
  return mockRoute('post', '/broadcasts/:id/read', () => {
    alert.readAt = NOW;
    return new Response(null, { status: 204 });
  });
}

async function openAlertOffline() {
  const { networkMonitor } = await renderSignedIn('alerts');
  await screen.findByText(ALERT.title);
  await act(async () => networkMonitor.setOnline(false));
  await pressControl(/Measles/);
  return networkMonitor;
}

test('a row speaks its read state, severity, title, practice and time', async () => {
  mockAlert();
  await renderSignedIn('alerts');
  const name = `Unread, Urgent, ${ALERT.title}, ${PRACTICE.name}, Today, 9:00 AM EST`;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a network-wide alert names the network', async () => {
  mockAlert({ practiceId: null, practice: null });
  await renderSignedIn('alerts');
  expect(await screen.findByText('Your care network · Today, 9:00 AM EST')).toBeOnTheScreen();
});

test('an opened alert is no longer unread in the list', async () => {
  const readRequests = mockAlert();
  await renderSignedIn('alerts');
  await pressControl(/^Unread/);
  await waitFor(() => expect(readRequests).toHaveLength(1));
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /^Urgent, Measles/ })).toBeOnTheScreen();
});

test("an alert opens offline from the list's data", async () => {
  mockAlert();
  await openAlertOffline();
  expect(await screen.findByRole('heading', { name: ALERT.title })).toBeOnTheScreen();
});

test('the read mark of an open alert is sent when the network returns', async () => {
  const readRequests = mockAlert();
  const networkMonitor = await openAlertOffline();
  expect(readRequests).toHaveLength(0);
  await act(async () => networkMonitor.setOnline(true));
  await waitFor(() => expect(readRequests).toHaveLength(1));
});

test("a retraction overrides the list's copy", async () => {
  mockAlert();
  mockRoute('get', '/broadcasts/:id', createProblemResponse('not_found'));
  await renderSignedIn('alerts');
  await pressControl(/Measles/);
  await screen.findByText('This alert is no longer available');
  expect(screen.queryByText(ALERT.body)).toBeNull();
});

test.each([
  ['Leo', [LEO.id]],
  ['Maya', [LEO.id, MAYA.id]],
])('a link selects %s when the recipients are %j', async (expectedName, patientIds) => {
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  mockAlert({ patientIds, readAt: NOW });
  await renderSignedIn(`alerts/${ALERT.id}`);
  await screen.findByText(ALERT.body);
  const name = `${expectedName} Reyes, switch patient`;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test("Home's banner opens the urgent alert", async () => {
  mockAlert();
  mockRoute('get', '/home', { ...EMPTY_HOME, urgentAlert: { id: ALERT.id, title: ALERT.title } });
  await renderSignedIn();
  await pressControl(`Urgent: ${ALERT.title}`);
  expect(await screen.findByText(ALERT.body)).toBeOnTheScreen();
});
