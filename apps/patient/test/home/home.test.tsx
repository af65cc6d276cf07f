import { expect, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { screen } from '@testing-library/react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { buildAppointment, EMPTY_HOME } from '../support/sample-data';

test.each([
  ['Check in', 20 * MINUTE_MS],
  ['Preregister', 5 * DAY_MS],
  ['View', 8 * DAY_MS],
])("the card offers %s by the server's clock", async (buttonName, startsInMs) => {
  mockRoute('get', '/home', { ...EMPTY_HOME, nextAppointment: buildAppointment(startsInMs) });
  await renderSignedIn();
  expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test('a tile speaks its unread count', async () => {
  mockRoute('get', '/home', { ...EMPTY_HOME, unread: { ...EMPTY_HOME.unread, messages: 2 } });
  await renderSignedIn();
  expect(await screen.findByRole('button', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  mockRoute('get', '/home', createProblemResponse('internal_error'));
  await renderSignedIn();
  await screen.findByText("We couldn't load this");
  mockRoute('get', '/home', EMPTY_HOME);
  await pressControl('Try again');
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});
