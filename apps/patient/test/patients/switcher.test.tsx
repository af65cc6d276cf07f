import { expect, test } from '@jest/globals';
import { DAY_MS } from '@portal/domain';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { buildAppointment, buildPage, EMPTY_HOME, LEO, MAYA } from '../support/sample-data';

const findChip = (name) => screen.findByRole('button', { name: `${name}, switch patient` });

test('the selected patient survives a restart', async () => {
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  const services = await renderSignedIn('patients');
  await pressControl(/^Leo Reyes, Born Sep 9, 2021/);
  await findChip('Leo Reyes');
  screen.unmount();
  renderApp('', services);
  expect(await findChip('Leo Reyes')).toBeOnTheScreen();
});

async function switchFromMayaToLeo() {
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  mockRoute('get', '/home', ({ query }) =>
    query.patientId === MAYA.id
      ? { ...EMPTY_HOME, nextAppointment: buildAppointment(DAY_MS) }
      : createProblemResponse('internal_error'),
  );
  await renderSignedIn();
  await screen.findByText('Next appointment');
  await pressControl('Maya Reyes, switch patient');
  ScrollView.prototype.scrollTo.mockClear();
  await pressControl(/^Leo Reyes, Born/);
  await findChip('Leo Reyes');
}

test("Home drops the previous patient's visit even if the next one's cannot load", async () => {
  await switchFromMayaToLeo();
  expect(screen.queryByText('Next appointment')).toBeNull();
});

test('Home scrolls to the top for another patient', async () => {
  await switchFromMayaToLeo();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('an added patient becomes the selected one', async () => {
  mockRoute('post', '/patients', () => {
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    return LEO;
  });
  await renderSignedIn('patients/add');
  await fillField('Invite code', 'ABCD2345');
  await pressControl('Add patient');
  expect(await findChip('Leo Reyes')).toBeOnTheScreen();
});

test('a 403 removes the patient', async () => {
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  mockRoute('get', '/home', ({ query }) => {
    if (query.patientId === LEO.id) return EMPTY_HOME;
    mockRoute('get', '/patients', buildPage([LEO]));
    return createProblemResponse('patient_access_denied');
  });
  await renderSignedIn();
  expect(await findChip('Leo Reyes')).toBeOnTheScreen();
});

test('an account without patients is offered Add patient', async () => {
  mockRoute('get', '/patients', buildPage([]));
  await renderSignedIn();
  expect(await screen.findByRole('button', { name: 'Add patient' })).toBeOnTheScreen();
});
