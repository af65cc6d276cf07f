import { PASSWORD } from './factories';

export const NEW_PASSWORD = 'copper meadow violin';

/** Runs due jobs, and returns every mail that `email` has received. */
export async function receiveMails(api, email) {
  await api.runDueJobs();
  return api.sentMails.filter(({ to }) => to === email);
}

function extractCode(mail) {
  return /^\w{4}-\w{4}$/m.exec(mail.text)[0];
}

export async function receiveCode(api, email) {
  return extractCode((await receiveMails(api, email)).at(-1));
}

export async function verifyEmail(api, user, pathPrefix = '') {
  await user.post(`${pathPrefix}/account/email/send-code`);
  const code = await receiveCode(api, user.email);
  await user.post(`${pathPrefix}/account/email/confirm`, { email: user.email, code });
}

/** Returns the body that confirms the change. */
export async function requestEmailChange(api, account, newEmail) {
  await account.post('/account/new-email/send-code', { newEmail, currentPassword: PASSWORD });
  return { email: newEmail, code: await receiveCode(api, newEmail) };
}

/** Returns the body that completes the reset. */
export async function requestPasswordReset(api, email, pathPrefix = '') {
  await api.createClient().post(`${pathPrefix}/auth/password-reset/send-code`, { email });
  return { email, code: await receiveCode(api, email), newPassword: NEW_PASSWORD };
}
