import { createStaffMember, PASSWORD } from '../../apps/api/test/support/factories';

export const DESK_CONTEXT_OPTIONS = {
  viewport: { width: 1280, height: 800 },
  // A calendar day ahead of the practice, so that any use of the browser's zone fails a test.
  timezoneId: 'Pacific/Auckland',
  reducedMotion: 'reduce',
};

/** Drives the staff console by roles and labels. */
export function createDesk(page, clinic) {
  const desk = {
    page,
    dialog: page.getByRole('dialog'),
    open: (path = '') => page.goto(`${clinic.api.url}/console/${path}`),
    getText: (text) => page.getByText(text, { exact: true }),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    getRow: (text) => page.getByRole('row').filter({ hasText: text }),
    getPageLink: (name) => page.getByRole('navigation').getByRole('link', { name }),
    pressButton: (name) => desk.getButton(name).click(),
    openPage: (name) => desk.getPageLink(name).click(),

    async submitCredentials(email, password) {
      await desk.getField('E-mail').fill(email);
      await desk.getField('Password').fill(password);
      await page.keyboard.press('Enter');
    },

    /** Opens `path` as a new staff member, and returns that member's API client. */
    async signIn({ path, ...memberFields } = {}) {
      const member = await createStaffMember(clinic, memberFields);
      await desk.open(path);
      await desk.submitCredentials(member.email, PASSWORD);
      await page.getByRole('navigation', { name: 'Pages' }).waitFor();
      return member;
    },
  };
  return desk;
}
