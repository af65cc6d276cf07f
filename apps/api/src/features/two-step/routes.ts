import {
  ReauthenticationSchema,
  RecoveryCodesSchema,
  TwoStepConfirmationSchema,
  TwoStepSetupSchema,
  TwoStepStatusSchema,
  VersionCheckSchema,
} from '@portal/domain';
import { accountAccess } from '../../access/patient-access';
import type { AccessPolicy } from '../../access/policy';
import { requireStaff, staffEnrollmentAccess } from '../../access/staff-access';
import { defineRoute, IdParamsSchema, type Route } from '../../http/route';
import {
  disableTwoStep,
  enableTwoStep,
  replaceRecoveryCodes,
  type SessionScope,
  startSetup,
} from './enrollment';
import { getTwoStepStatus } from './queries';
import { resetTwoStep } from './staff-resets';

function defineEnrollmentRoutes(pathPrefix: string, access: AccessPolicy<SessionScope>): Route[] {
  return [
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/setup`,
      summary: 'Get a new secret for an authenticator app',
      access,
      body: ReauthenticationSchema,
      response: TwoStepSetupSchema,
      handle: (services, { scope, body }) => startSetup(services, scope, body),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/enable`,
      summary: 'Turn two-step sign-in on and end your other sessions',
      description: 'The response holds the only copy of the recovery codes.',
      access,
      body: TwoStepConfirmationSchema,
      response: RecoveryCodesSchema,
      handle: (services, { scope, body }) => enableTwoStep(services, scope, body),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/disable`,
      summary: 'Turn two-step sign-in off and end your other sessions',
      access,
      body: ReauthenticationSchema,
      handle: (services, { scope, body }) => disableTwoStep(services, scope, body),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/recovery-codes`,
      summary: 'Replace all of your recovery codes',
      access,
      body: ReauthenticationSchema,
      response: RecoveryCodesSchema,
      handle: (services, { scope, body }) => replaceRecoveryCodes(services, scope, body),
    }),
  ];
}

export const patientTwoStepRoutes = [
  defineRoute({
    method: 'GET',
    path: '/two-step',
    summary: 'Get the state of your two-step sign-in',
    access: accountAccess,
    response: TwoStepStatusSchema,
    handle: ({ db }, { scope }) => getTwoStepStatus(db, scope),
  }),
  ...defineEnrollmentRoutes('/two-step', accountAccess),
];

export const staffTwoStepRoutes = [
  ...defineEnrollmentRoutes('/staff/two-step', staffEnrollmentAccess),
  defineRoute({
    method: 'POST',
    path: '/staff/members/{id}/reset-two-step',
    summary: "Turn a colleague's two-step sign-in off and end their sessions",
    access: requireStaff(['manager']),
    params: IdParamsSchema,
    body: VersionCheckSchema,
    handle: (services, { scope, params, body }) => resetTwoStep(services, scope, params.id, body),
  }),
];
