import {
  type PasswordReset,
  type PasswordResetRequest,
  SessionSchema,
  type SignIn,
  type SignUp,
  type SignUpCodeRequest,
} from '@portal/domain';
import { type ApiClient, createApiClient } from './client';
import { assertSuccess, readResponse } from './read-response';

function createSessionMethods(api: ApiClient, pathPrefix: '/auth' | '/staff/auth') {
  return {
    signIn: (body: SignIn) =>
      readResponse(SessionSchema, api.POST(`${pathPrefix}/login`, { body })),
    async requestPasswordReset(body: PasswordResetRequest) {
      await assertSuccess(api.POST(`${pathPrefix}/password-reset/send-code`, { body }));
    },
    async resetPassword(body: PasswordReset) {
      await assertSuccess(api.POST(`${pathPrefix}/password-reset`, { body }));
    },
    refreshSession: (refreshToken: string) => {
      const body = { refresh_token: refreshToken };
      return readResponse(SessionSchema, api.POST(`${pathPrefix}/refresh`, { body }));
    },
  };
}

/** The patient routes that start, renew and end a session. */
export function createPatientAuthClient(baseUrl: string) {
  const api = createApiClient({ baseUrl });
  return {
    ...createSessionMethods(api, '/auth'),
    signUp: (body: SignUp) => readResponse(SessionSchema, api.POST('/auth/signup', { body })),
    async requestSignUpCode(body: SignUpCodeRequest) {
      await assertSuccess(api.POST('/auth/signup/send-code', { body }));
    },
    async revokeSession(revocationToken: string) {
      await assertSuccess(
        api.POST('/auth/revoke', { body: { revocation_token: revocationToken } }),
      );
    },
  };
}

/** The staff routes that start, renew and end a session. */
export function createStaffAuthClient(baseUrl: string) {
  const api = createApiClient({ baseUrl });
  return {
    ...createSessionMethods(api, '/staff/auth'),
    async signOut(refreshToken: string) {
      const body = { refresh_token: refreshToken };
      // keepalive lets the request finish when the tab closes right after sign-out.
      await assertSuccess(api.POST('/staff/auth/logout', { body, keepalive: true }));
    },
  };
}
