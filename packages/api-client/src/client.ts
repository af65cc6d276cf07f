import { SECOND_MS } from '@portal/domain';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from './schema.generated';
import type { TokenSource } from './token-source';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  /** Omit it for the routes that need no session. */
  tokenSource?: TokenSource;
  timeoutMs?: number;
}

export function createApiClient({
  baseUrl,
  tokenSource,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  function sendRequest(request: Request, accessToken?: string): Promise<Response> {
    if (accessToken) request.headers.set('Authorization', `Bearer ${accessToken}`);
    return fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
  }

  async function sendWithRenewal(request: Request): Promise<Response> {
    if (!tokenSource) return sendRequest(request);
    const accessToken = tokenSource.getAccessToken();
    const response = await sendRequest(request.clone(), accessToken);
    if (response.status !== 401) return response;
    return sendRequest(request, await tokenSource.renewAccessToken(accessToken));
  }

  return createClient<paths>({ baseUrl, fetch: sendWithRenewal });
}
