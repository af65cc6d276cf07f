import { afterAll, afterEach, beforeAll, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { mockApi } from './mock-api';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// A cache entry's garbage collection timer would keep Jest running for minutes after the last test.
// The wrappers look up each global when called, so that fake timers still apply.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

beforeAll(() => {
  // The whole app runs on real promises and timers, as on a phone, and tests wait for its output.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockApi.listen({ onUnhandledRequest: 'error' });
});
afterEach(() => {
  cleanup();
  mockApi.resetHandlers();
});
afterAll(() => mockApi.close());
