import {
  RefreshTokenBodySchema,
  RevocationTokenBodySchema,
  SessionSchema,
  SignInSchema,
  SignUpCodeRequestSchema,
  SignUpSchema,
} from '@portal/domain';
import { publicAccess } from '../../access/policy';
import type { AccountKind } from '../../db/schema/auth';
import { defineRoute, type Route } from '../../http/route';
import { requestSignUpCode } from './claim-email';
import { endSession, refreshSession, revokeSession } from './sessions';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

function defineSessionRoutes(kind: AccountKind, pathPrefix: string): Route[] {
  return [
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/login`,
      summary: 'Sign in',
      access: publicAccess,
      body: SignInSchema,
      response: SessionSchema,
      handle: (services, { body, clientAddress, userAgent }) =>
        signIn(services, kind, body, { clientAddress, userAgent }),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/refresh`,
      summary: 'Exchange a refresh token for new tokens',
      description:
        'A refresh token works until its successor is first used. Reuse after that ends the session.',
      access: publicAccess,
      body: RefreshTokenBodySchema,
      response: SessionSchema,
      handle: (services, { body }) => refreshSession(services, kind, body.refresh_token),
    }),
    defineRoute({
      method: 'POST',
      path: `${pathPrefix}/logout`,
      summary: 'Sign out',
      access: publicAccess,
      body: RefreshTokenBodySchema,
      handle: (services, { body }) => endSession(services, kind, body.refresh_token),
    }),
  ];
}

export const patientAuthRoutes = [
  defineRoute({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account from an invite code',
    access: publicAccess,
    body: SignUpSchema,
    response: SessionSchema,
    status: 201,
    handle: (services, { body, clientAddress, userAgent }) =>
      signUp(services, body, { clientAddress, userAgent }),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/signup/send-code',
    summary: 'Mail the `emailCode` for a sign-up that was refused with `email_taken`',
    description: 'An address that is already verified is told to sign in instead.',
    access: publicAccess,
    body: SignUpCodeRequestSchema,
    handle: (services, { body, clientAddress }) => requestSignUpCode(services, body, clientAddress),
  }),
  ...defineSessionRoutes('patient', '/auth'),
  defineRoute({
    method: 'POST',
    path: '/auth/revoke',
    summary: 'End a session by its revocation token',
    description: 'For a device that signed out offline and kept no token that could sign in.',
    access: publicAccess,
    body: RevocationTokenBodySchema,
    handle: (services, { body }) => revokeSession(services, body.revocation_token),
  }),
];

export const staffAuthRoutes = defineSessionRoutes('staff', '/staff/auth');
