import { PASSWORD } from '../../apps/api/test/support/factories';

/** Drives the patient app by roles and labels. Earlier screens stay in the DOM, hidden. */
export function createPatientApp(page, serverUrl) {
  const app = {
    page,
    open: (path = '') => page.goto(`${serverUrl}/app/${path}`),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    pressButton: (name) => app.getButton(name).click(),

    async submitCredentials(email, password) {
      await app.getField('E-mail').fill(email);
      await app.getField('Password').fill(password);
      await app.pressButton('Sign in');
    },

    /** Follows a deep link to `path` and signs in on the way. */
    async signIn(account, path = '') {
      await app.open(path);
      await app.submitCredentials(account.email, PASSWORD);
      await app.getField('Password').waitFor({ state: 'hidden' });
    },
  };
  return app;
}
