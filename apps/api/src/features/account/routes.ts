import {
  AccountLanguageSchema,
  AccountProfileSchema,
  createPageSchema,
  EmailChangeSchema,
  EmailConfirmationSchema,
  PageQuerySchema,
  PasswordChangeSchema,
  PasswordResetRequestSchema,
  PasswordResetSchema,
  ReauthenticationSchema,
  RemoteSignOutSchema,
  SignedInDeviceSchema,
} from '@portal/domain';
import { accountAccess, familyAccess } from '../../access/patient-access';
import { type AccessPolicy, publicAccess } from '../../access/policy';
import type { AccountScope } from '../../access/scopes';
import { staffSessionAccess } from '../../access/staff-access';
import type { AccountKind } from '../../db/schema/auth';
import { defineRoute, type Route } from '../../http/route';
import { changePassword } from './change-password';
import { deleteAccount } from './delete-account';
import {
  confirmEmail,
  getAccountProfile,
  requestEmailChange,
  requestEmailVerification,
} from './email-address';
import { setAccountLanguage } from './language';
import { completePasswordReset, requestPasswordReset } from './reset-password';
import { listSignedInDevices, signOutDevices } from './signed-in-devices';

function defineResetRoutes(kind: AccountKind, pathPrefix: string): Route[] {
  return [
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/password-reset/send-code`,
      summary: 'Mail a code that resets a forgotten password',
      description: 'Answers the same for every address. Only a verified one receives the code.',
      access: publicAccess,
      body: PasswordResetRequestSchema,
      handle: (services, { body, clientAddress }) =>
        requestPasswordReset(services, kind, body.email, clientAddress),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/password-reset`,
      summary: 'Choose a new password with a mailed code, and end every session',
      access: publicAccess,
      body: PasswordResetSchema,
      handle: (services, { body, clientAddress }) =>
        completePasswordReset(services, kind, body, clientAddress),
    }),
  ];
}

function defineAccountRoutes(access: AccessPolicy<AccountScope>, pathPrefix: string): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: pathPrefix,
      summary: 'Get your e-mail address and whether it is verified',
      access,
      response: AccountProfileSchema,
      handle: ({ db }, { scope }) => getAccountProfile(db, scope),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/email/send-code`,
      summary: 'Mail a code that verifies your address',
      access,
      handle: (services, { scope, clientAddress }) =>
        requestEmailVerification(services, scope, clientAddress),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/new-email/send-code`,
      summary: 'Mail a code to a new address',
      description: 'The current address stays in force until the code is confirmed.',
      access,
      body: EmailChangeSchema,
      handle: (services, { scope, body, clientAddress }) =>
        requestEmailChange(services, scope, body, clientAddress),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/email/confirm`,
      summary: 'Make an address your verified one, with the code mailed to it',
      access,
      body: EmailConfirmationSchema,
      handle: (services, { scope, body, clientAddress }) =>
        confirmEmail(services, scope, body, clientAddress),
    }),
    defineRoute({
      method: 'GET',
      path: `${pathPrefix}/sessions`,
      summary: 'List your signed-in devices, latest sign-in first',
      access,
      query: PageQuerySchema,
      response: createPageSchema(SignedInDeviceSchema),
      handle: ({ db }, { scope, query }) => listSignedInDevices(db, scope, query),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/sessions/end`,
      summary: 'Sign out one of your other devices, or all of them',
      access,
      body: RemoteSignOutSchema,
      handle: (services, { scope, body }) => signOutDevices(services, scope, body),
    }),
  ];
}

export const patientAccountRoutes = [
  ...defineResetRoutes('patient', '/auth'),
  ...defineAccountRoutes(accountAccess, '/account'),
  defineRoute({
    method: 'PUT',
    path: '/account/language',
    summary: 'Set the language of your pushes and mail',
    access: accountAccess,
    body: AccountLanguageSchema,
    handle: ({ db }, { scope, body }) => setAccountLanguage(db, scope, body.language),
  }),
  defineRoute({
    method: 'POST',
    path: '/account/password',
    summary: 'Change your password and end your other sessions',
    access: accountAccess,
    body: PasswordChangeSchema,
    handle: (services, { scope, body }) => changePassword(services, scope, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/account/delete',
    summary: 'Delete your account',
    description: "The practices' records and the audit trail remain.",
    access: familyAccess,
    body: ReauthenticationSchema,
    handle: (services, { scope, body }) => deleteAccount(services, scope, body.currentPassword),
  }),
];

export const staffAccountRoutes = [
  ...defineResetRoutes('staff', '/staff/auth'),
  ...defineAccountRoutes(staffSessionAccess, '/staff/account'),
];
