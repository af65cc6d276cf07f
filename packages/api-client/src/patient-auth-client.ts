import { SessionSchema, type SignIn, type SignUp } from '@portal/domain';
import { createApiClient } from './client';
import { assertSuccess, readResponse } from './read-response';

/** The patient routes that start, renew and end a session. */
export function createPatientAuthClient(baseUrl: string) {
  const api = createApiClient({ baseUrl });
  return {
    signUp: (body: SignUp) => readResponse(SessionSchema, api.POST('/auth/signup', { body })),
    signIn: (body: SignIn) => readResponse(SessionSchema, api.POST('/auth/login', { body })),
    refreshSession(refreshToken: string) {
      const body = { refresh_token: refreshToken };
      return readResponse(SessionSchema, api.POST('/auth/refresh', { body }));
    },
    async signOut(refreshToken: string) {
      await assertSuccess(api.POST('/auth/logout', { body: { refresh_token: refreshToken } }));
    },
  };
}
