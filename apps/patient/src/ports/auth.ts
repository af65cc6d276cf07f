import type { Session, SignIn, SignUp } from '@portal/domain';

/** Each method rejects with the API client's ProblemError or UnreachableError. */
export interface Auth {
  signUp(form: SignUp): Promise<Session>;
  signIn(credentials: SignIn): Promise<Session>;
  refreshSession(refreshToken: string): Promise<Session>;
  revokeSession(revocationToken: string): Promise<void>;
}
