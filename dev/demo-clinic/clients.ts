import { type ApiClient, assertSuccess, createApiClient, readResponse } from '@portal/api-client';
import { SessionSchema } from '@portal/domain';
import type { DemoContext } from './context';
import { DEMO_PASSWORD, GUARDIAN } from './data/accounts';

export function createBearerClient({ apiUrl }: DemoContext, token: string): ApiClient {
  const client = createApiClient({ baseUrl: apiUrl });
  client.use({
    onRequest: ({ request }) => request.headers.set('Authorization', `Bearer ${token}`),
  });
  return client;
}

/** Runs `callback` in a session of its own, and signs out so that no session stays open. */
async function runInSession(
  context: DemoContext,
  authPath: '/auth' | '/staff/auth',
  email: string,
  callback: (client: ApiClient) => Promise<unknown>,
): Promise<void> {
  const anonymous = createApiClient({ baseUrl: context.apiUrl });
  const { access_token, refresh_token } = await readResponse(
    SessionSchema,
    anonymous.POST(`${authPath}/login`, { body: { email, password: DEMO_PASSWORD } }),
  );
  await callback(createBearerClient(context, access_token));
  await assertSuccess(anonymous.POST(`${authPath}/logout`, { body: { refresh_token } }));
}

export function runAsGuardian(
  context: DemoContext,
  callback: (guardian: ApiClient) => Promise<unknown>,
): Promise<void> {
  return runInSession(context, '/auth', GUARDIAN.email, callback);
}

export function runAsStaffMember(
  context: DemoContext,
  email: string,
  callback: (staff: ApiClient) => Promise<unknown>,
): Promise<void> {
  return runInSession(context, '/staff/auth', email, callback);
}
