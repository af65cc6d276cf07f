import { EventEmitter } from 'node:events';
import { jest } from '@jest/globals';

/** Replaces expo-notifications through `jest.mock`. `mockDevice` gives it behavior. */
export const notificationsMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
};

export function mockDevice() {
  const emitter = new EventEmitter();
  let lastResponse = null;
  let notificationCount = 0;

  const buildNotification = (data) => ({
    request: { identifier: `notification-${++notificationCount}`, content: { data } },
  });
  const createSubscriber = (eventName) => (listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };
  const getPermissions = async () => ({ granted: device.isPermissionGranted });

  const device = {
    isPermissionGranted: true,
    token: 'first',
    scheduledRequests: [],
    changeToken(token) {
      device.token = token;
      emitter.emit('token', { data: token });
    },
    deliverPush: (data) => emitter.emit('notification', buildNotification(data)),
    emitResponse: (response) => emitter.emit('response', response),
    tapPush(data) {
      const response = { notification: buildNotification(data) };
      lastResponse = response;
      device.emitResponse(response);
      return response;
    },
  };

  const implementations = {
    getPermissionsAsync: getPermissions,
    requestPermissionsAsync: getPermissions,
    async getExpoPushTokenAsync() {
      // The native module emits the token on every request, changed or not.
      emitter.emit('token', { data: device.token });
      return { type: 'expo', data: `ExponentPushToken[${device.token}]` };
    },
    addPushTokenListener: createSubscriber('token'),
    addNotificationReceivedListener: createSubscriber('notification'),
    addNotificationResponseReceivedListener: createSubscriber('response'),
    scheduleNotificationAsync: async (request) => device.scheduledRequests.push(request),
    async cancelAllScheduledNotificationsAsync() {
      device.scheduledRequests = [];
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  };
  jest.clearAllMocks();
  for (const [name, implementation] of Object.entries(implementations)) {
    notificationsMock[name].mockImplementation(implementation);
  }
  return device;
}
