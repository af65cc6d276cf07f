import { createEmail, PASSWORD } from './factories';

export function sendSignUp(client, inviteCode, overrides = {}) {
  return client.send('POST', '/auth/signup', {
    email: createEmail(),
    password: PASSWORD,
    inviteCode,
    ...overrides,
  });
}

export function sendSignIn(client, email, password = PASSWORD) {
  return client.send('POST', '/auth/login', { email, password });
}

export function sendRefreshToken(instance, path, { refresh_token }) {
  return instance.createClient().send('POST', path, { refresh_token });
}
