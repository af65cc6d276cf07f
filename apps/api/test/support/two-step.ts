import { SECOND_MS } from '@portal/domain';
import { TOTP } from 'otpauth';
import { PASSWORD } from './factories';

export const TIME_STEP_MS = 30 * SECOND_MS;
export const PASSWORD_BODY = { currentPassword: PASSWORD };

/** Returns the code of an authenticator whose clock is `offsetMs` ahead of the API's. */
export function generateCode(api, secret, offsetMs = 0) {
  return new TOTP({ secret }).generate({ timestamp: api.clock.now().getTime() + offsetMs });
}

/** Confirms with the previous time step's code, so that the current one is still unused. */
export async function enrollTwoStep(api, client, pathPrefix = '') {
  const { secret, setupToken } = await client.post(`${pathPrefix}/two-step/setup`, PASSWORD_BODY);
  const code = generateCode(api, secret, -TIME_STEP_MS);
  return { secret, ...(await client.post(`${pathPrefix}/two-step/enable`, { setupToken, code })) };
}

export function sendCodeSignIn(client, { email }, code, pathPrefix = '') {
  return client.send('POST', `${pathPrefix}/auth/login`, { email, password: PASSWORD, code });
}
