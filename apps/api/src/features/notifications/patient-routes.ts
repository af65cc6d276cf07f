import {
  DeviceRegistrationSchema,
  NotificationPrefsChangeSchema,
  NotificationPrefsSchema,
} from '@portal/domain';
import { accountAccess } from '../../access/patient-access';
import { defineRoute } from '../../http/route';
import { getPrefs, updatePrefs } from './prefs';
import { registerDevice } from './register-device';

export const patientNotificationRoutes = [
  defineRoute({
    method: 'POST',
    path: '/devices',
    summary: "Register this device's push token",
    description:
      'The device receives pushes until its session ends. The token is removed from any other session.',
    access: accountAccess,
    body: DeviceRegistrationSchema,
    handle: ({ db }, { scope, body }) => registerDevice(db, scope, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/notification-prefs',
    summary: "Get the account's notification toggles",
    access: accountAccess,
    response: NotificationPrefsSchema,
    handle: ({ db }, { scope }) => getPrefs(db, scope),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/notification-prefs',
    summary: 'Change notification toggles',
    description: 'An omitted toggle keeps its value. Urgent broadcasts ignore the toggles.',
    access: accountAccess,
    body: NotificationPrefsChangeSchema,
    response: NotificationPrefsSchema,
    handle: ({ db }, { scope, body }) => updatePrefs(db, scope, body),
  }),
];
