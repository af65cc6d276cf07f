import { jest } from '@jest/globals';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '../../src/create-app';
import { writeStoredSession } from '../../src/session/stored-session';
import { buildSession } from './auth-stand-in';
import { createTestServices } from './test-services';

const linkListeners = new Set();

/** Starts the whole app cold, from a deep link to `path`. */
export function renderApp(path = '', services = createTestServices()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`patientportal://${path}`);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  const App = createApp(services);
  render(<App />);
  return services;
}

export async function renderSignedIn(path = '', services = createTestServices()) {
  await writeStoredSession(services, buildSession());
  return renderApp(path, services);
}

/** Delivers a deep link to the running app. */
export function openLink(path) {
  for (const listener of linkListeners) listener({ url: `patientportal://${path}` });
}

// A render can replace an element before `findBy` returns it, and an event on an unmounted element
// is ignored. So each helper queries again, in the same tick as its event.

export async function pressControl(name, role = 'button') {
  await screen.findByRole(role, { name });
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

export async function fillField(label, text) {
  await screen.findByLabelText(label);
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}
