import { expect, jest, test } from '@jest/globals';
import { createPhoneServices } from '../../phone/phone-services';
import { createReleaseServices } from '../../phone/release-services';

// These modules load native code.
jest.mock('../../phone/phone-services', () => ({ createPhoneServices: jest.fn() }));
jest.mock('../../phone/notifier', () => ({ createPhoneNotifier: jest.fn() }));

test('a release refuses an http API address', () => {
  createPhoneServices.mockReturnValue({ apiUrl: 'http://portal.example' });
  expect(createReleaseServices).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
});

test('a release accepts an https API address', () => {
  createPhoneServices.mockReturnValue({ apiUrl: 'https://portal.example' });
  expect(createReleaseServices).not.toThrow();
});
