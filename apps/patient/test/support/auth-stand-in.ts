import { ProblemError } from '@portal/api-client';
import { buildProblem } from './mock-api';

export const EMAIL = 'elena@example.com';
export const PASSWORD = 'maple river lantern';
export const INVITE_CODE = 'ABCD2345';
export const REVOCATION_TOKEN = 'ses_1.signature';

export function buildSession(email = EMAIL, tokenVersion = 1) {
  return {
    access_token: `access-${tokenVersion}`,
    refresh_token: `refresh-${tokenVersion}`,
    revocation_token: REVOCATION_TOKEN,
    user: { id: `acc_${Buffer.from(email).toString('hex')}`, email },
  };
}

/** Accepts any e-mail address with PASSWORD, and only INVITE_CODE. */
export function createAuthStandIn() {
  return {
    async signIn({ email, password }) {
      if (password !== PASSWORD) throw new ProblemError(buildProblem('invalid_credentials'));
      return buildSession(email);
    },
    async signUp({ email, inviteCode }) {
      if (inviteCode !== INVITE_CODE) throw new ProblemError(buildProblem('invalid_invite_code'));
      return buildSession(email);
    },
    refreshSession: async () => buildSession(EMAIL, 2),
    revokeSession: async () => undefined,
  };
}
