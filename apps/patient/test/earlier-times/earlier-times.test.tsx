import { expect, test } from '@jest/globals';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@portal/domain';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { buildAppointment, EMPTY_HOME, NOW } from '../support/sample-data';

const VISIT = buildAppointment(9 * DAY_MS);
const OFFER = {
  id: 'off_1',
  appointmentId: VISIT.id,
  status: 'open',
  startsAt: addMilliseconds(NOW, 2 * DAY_MS),
  visitStartsAt: VISIT.startsAt,
  expiresAt: addMilliseconds(NOW, 2 * HOUR_MS),
  providerName: 'Dr. Amara Osei',
  timeZone: 'America/New_York',
};
const ACCEPT_LABEL = 'Take this time: Wed, Feb 3, 9:00 AM EST';

function renderHomeWithOffer(offer = OFFER) {
  mockRoute('get', '/home', { ...EMPTY_HOME, nextAppointment: VISIT, earlierOffers: [offer] });
  return renderSignedIn();
}

test('the switch joins the waitlist', async () => {
  mockRoute('get', '/appointments/:id', VISIT);
  const requests = mockRoute('put', '/appointments/:id/earlier-times', {
    isWaiting: true,
    offers: [],
  });
  await renderSignedIn(`appointments/${VISIT.id}`);

  await fireEventAsync(
    await screen.findByLabelText('Tell me about earlier times'),
    'valueChange',
    true,
  );

  expect(await screen.findByText(/^We'll let you know/)).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { isWaiting: true } }]);
});

test('accepting confirms the patient and the new time', async () => {
  mockRoute('post', '/earlier-offers/:id/accept', { ...VISIT, startsAt: OFFER.startsAt });
  await renderHomeWithOffer();
  await pressControl(ACCEPT_LABEL);
  expect(await screen.findByText(/^Maya's visit moved to Wed, Feb 3, 9:00 AM/)).toBeOnTheScreen();
});

test('a refused acceptance says that the visit was not moved', async () => {
  mockRoute('post', '/earlier-offers/:id/accept', createProblemResponse('offer_unavailable'));
  await renderHomeWithOffer();
  await pressControl(ACCEPT_LABEL);
  expect(await screen.findByText(/We didn't move Maya's visit/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: ACCEPT_LABEL })).not.toBeOnTheScreen();
});

test('declining removes the offer', async () => {
  const requests = mockRoute('post', '/earlier-offers/:id/decline', () => {
    mockRoute('get', '/home', EMPTY_HOME);
    return new HttpResponse(null, { status: 204 });
  });
  await renderHomeWithOffer();
  await pressControl('Keep my time');
  await waitFor(() => expect(screen.queryByText('Keep my time')).not.toBeOnTheScreen());
  expect(requests).toMatchObject([{ params: { id: OFFER.id } }]);
});

test("an offer expires by the server's clock", async () => {
  await renderHomeWithOffer({ ...OFFER, expiresAt: addMilliseconds(NOW, -HOUR_MS) });
  expect(await screen.findByText('The offer of an earlier time has ended')).toBeOnTheScreen();
});

test('an offer asks for a connection when offline', async () => {
  const services = await renderHomeWithOffer();
  await screen.findByRole('button', { name: ACCEPT_LABEL });

  act(() => services.networkMonitor.setOnline(false));

  expect(await screen.findByText(/^Connect to the internet to answer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ACCEPT_LABEL })).toBeDisabled();
});
