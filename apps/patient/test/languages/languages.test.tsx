import { afterAll, beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { AUTOMATIC_MESSAGE_WORDING } from '@portal/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { HttpResponse } from 'msw';
import { AppState } from 'react-native';
import { phoneLocalization } from '../../phone/localization';
import { createDateFormatter } from '../../src/locales/date-formatter';
import { createTranslator } from '../../src/locales/translator';
import { mockThread } from '../messages/mock-thread';
import { mockRoute } from '../support/mock-api';
import { pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { NOW } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SPANISH_WELCOME = 'Le damos la bienvenida';

let services;
let languageRequests;

function setDeviceLanguages(...languageTags) {
  getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));
}

function expectSentLanguages(expected) {
  return waitFor(() => expect(languageRequests.map(({ body }) => body.language)).toEqual(expected));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  AppState.addEventListener.mockClear();
  setDeviceLanguages('en-US');
  services = createTestServices({ localization: phoneLocalization });
  languageRequests = mockRoute('put', '/account/language', new HttpResponse(null, { status: 204 }));
});

describe('device language', () => {
  test('the first supported language is used', async () => {
    setDeviceLanguages('pt-BR', 'es-MX', 'en-US');
    renderApp('', services);
    expect(await screen.findByText(SPANISH_WELCOME)).toBeOnTheScreen();
  });

  test('an unsupported language falls back to English', async () => {
    setDeviceLanguages('et-EE');
    renderApp('', services);
    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  test('a change applies on return to the foreground', async () => {
    renderApp('', services);
    await screen.findByText('Welcome');
    setDeviceLanguages('es-US');
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    expect(await screen.findByText(SPANISH_WELCOME)).toBeOnTheScreen();
  });
});

describe('preference', () => {
  test('can be set before sign-in', async () => {
    renderApp('', services);
    await pressControl('Español');
    expect(await screen.findByText(SPANISH_WELCOME)).toBeOnTheScreen();
  });

  test('persists after sign-out and a restart', async () => {
    await renderSignedIn('settings', services);
    await pressControl('Español', 'radio');
    await pressControl('Cerrar sesión');
    await screen.findByText(SPANISH_WELCOME);
    await screen.unmountAsync();
    renderApp('', services);
    expect(await screen.findByText(SPANISH_WELCOME)).toBeOnTheScreen();
  });

  test("is sent at launch instead of the device's language", async () => {
    await AsyncStorage.setItem('language', 'es');
    await renderSignedIn('', services);
    await expectSentLanguages(['es']);
  });

  test('applies offline and is sent on reconnect', async () => {
    await renderSignedIn('settings', services);
    await expectSentLanguages(['en']);
    services.networkMonitor.setOnline(false);
    await pressControl('Español', 'radio');
    await screen.findByText(/cambiarán cuando vuelva la conexión/);
    await expectSentLanguages(['en']);
    services.networkMonitor.setOnline(true);
    await expectSentLanguages(['en', 'es']);
  });

  test('a failed save is shown', async () => {
    await renderSignedIn('settings', services);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Español', 'radio');
    expect(await screen.findByText(/No pudimos guardar su elección/)).toBeOnTheScreen();
  });
});

test('a thread preview translates a retracted reply', async () => {
  const lastMessage = {
    sender: 'staff',
    kind: 'retracted',
    body: AUTOMATIC_MESSAGE_WORDING.en.retracted,
  };
  mockThread([], { lastMessage, lastMessageAt: NOW });
  setDeviceLanguages('es-US');
  await renderSignedIn('messages', services);
  expect(await screen.findByText('El consultorio eliminó este mensaje.')).toBeOnTheScreen();
});

describe('Spanish dates', () => {
  const t = createTranslator('es');
  const { formatDay, formatInstant } = createDateFormatter('es', t, new Date('2027-01-07T14:00Z'));

  test.each([
    ['2027-01-08T18:30Z', 'America/New_York', /abre mañana a la 1:30 p\. ?m\. EST$/],
    [
      '2027-01-11T18:30Z',
      'America/Los_Angeles',
      /abre el lunes, 11 de enero a las 10:30 a\. ?m\. PST$/,
    ],
  ])('%s in %s has its articles and zone abbreviation', (instant, timeZone, expected) => {
    const day = formatDay(instant, timeZone);
    const time = formatInstant('zonedTime', instant, timeZone);
    expect(t('checkIn.opensLater', { day, time })).toMatch(expected);
  });
});

describe('plurals without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeAll(() => {
    delete Intl.PluralRules;
  });
  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    [0, 'Le quedan 0 códigos de recuperación.'],
    [1, 'Le queda 1 código de recuperación.'],
    [2, 'Le quedan 2 códigos de recuperación.'],
  ])('count %i', (count, expected) => {
    expect(createTranslator('es')('twoStep.codesLeft', { count })).toBe(expected);
  });
});
