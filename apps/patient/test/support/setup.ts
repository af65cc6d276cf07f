import { afterAll, afterEach, beforeAll, jest } from '@jest/globals';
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
