import { expect } from '@playwright/test';
import { updateSettings } from '../../../apps/api/test/support/practices';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test('the desk role has no Practice page', async ({ desk }) => {
  await desk.signIn({ path: 'practice' });

  await expect(desk.getText('For managers only')).toBeVisible();
  await expect(desk.getPageLink('Practice')).toBeHidden();
});

test('settings are saved once every refused field is corrected', async ({ desk, clinic }) => {
  await desk.signIn({ path: 'practice', role: 'manager' });
  await desk.getField('Phone').fill('555');
  await desk.getField('Child access ends at age').fill('13');
  await desk.pressButton('Save settings');
  await expect(desk.page.getByRole('checkbox', { name: 'End parents’ access' })).toBeFocused();
  await desk.page.keyboard.press('Space');
  await desk.pressButton('Save settings');
  await expect(desk.getField('Phone')).toHaveAccessibleDescription(/with its area code/);
  await expectAccessibleScreen(desk.page, 'console-settings');

  await desk.getField('Phone').fill('2125550199');
  await desk.page.keyboard.press('Enter');

  await expect(desk.getField('Phone')).toHaveValue('(212) 555-0199');
  expect((await clinic.staff.get('/staff/practice')).childAccessEndAge).toBe(13);
});

test("a manager does not overwrite a colleague's settings", async ({ desk, clinic }) => {
  await desk.signIn({ path: 'practice', role: 'manager' });
  await desk.getField('Address').fill('9 Oak Street');
  await updateSettings(clinic, { city: 'Troy' });

  await desk.pressButton('Save settings');
  await expect(desk.getText(/your change was not saved/)).toBeVisible();
  await desk.pressButton('Load latest settings');

  await expect(desk.getField('City')).toHaveValue('Troy');
});

test('a provider is added and deactivated', async ({ desk }) => {
  const name = 'Dr. <i>Lena</i> Park';
  await desk.signIn({ path: 'practice/providers', role: 'manager' });
  await desk.getButton('Add a provider').press('Enter');
  await expect(desk.getField('Name')).toBeFocused();
  await desk.getField('Name').fill(name);
  await desk.getField('Specialty').fill('Cardiology');
  await desk.page.keyboard.press('Enter');

  await desk.pressButton(`Edit ${name}`);
  await desk.getField('Active').uncheck();
  await expectAccessibleScreen(desk.page, 'console-provider-form');
  await desk.pressButton('Save');

  await expect(desk.getRow(name)).toContainText('Inactive');
});

test('a staff member is added, and their password reset', async ({ desk, api }) => {
  const email = 'sam.ortiz@example.com';
  await desk.signIn({ path: 'practice/staff', role: 'manager' });
  await desk.pressButton('Add a staff member');
  await desk.getField('E-mail').fill(email);
  await desk.getField('Name').fill('Sam Ortiz');
  await expectAccessibleScreen(desk.page, 'console-staff-form');
  await desk.pressButton('Add staff member');
  await desk.pressButton('Done');
  await expect(desk.dialog).toBeHidden();
  await expectAccessibleScreen(desk.page, 'console-staff');

  await desk.pressButton('Reset password of Sam Ortiz');
  await desk.pressButton('Reset password');
  const password = await desk.getField('Temporary password').inputValue();

  const response = await api.createClient().send('POST', '/staff/auth/login', { email, password });
  expect(response.status).toBe(200);
});

test('a key works until it is revoked', async ({ desk, api }) => {
  await desk.signIn({ path: 'practice', role: 'manager' });
  await desk.page.getByRole('tab', { name: 'Keys' }).click();
  await desk.pressButton('Create a key');
  await desk.getField('Name').fill('Scheduler');
  await desk.pressButton('Create key');
  const client = api.createClient({ token: await desk.getField('Key').inputValue() });
  expect((await client.send('GET', '/staff/me')).status).toBe(200);
  await expectAccessibleScreen(desk.page, 'console-key');
  await desk.pressButton('Done');

  await desk.pressButton('Revoke Scheduler');
  await desk.pressButton('Revoke key');

  await expect(desk.getRow('Scheduler')).toBeHidden();
  expect((await client.send('GET', '/staff/me')).status).toBe(401);
});
