import { expect } from '@playwright/test';
import {
  bookVisit,
  PASSWORD,
  requestVisit,
  sendPatientMessage,
  VALID_DEMOGRAPHICS,
} from '../../../apps/api/test/support/factories';
import { test } from '../../support/fixtures';

const MAX_TAB_COUNT = 40;

/** Drives the console with key presses only. */
function createKeyboard({ page, getField }) {
  async function tabTo(locator) {
    await expect(locator).toBeEnabled();
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
      if (await locator.evaluate((element) => element.matches(':focus'))) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} Tab presses`);
  }

  return {
    async pressKey(locator, key = 'Enter') {
      await tabTo(locator);
      await page.keyboard.press(key);
    },
    async selectOption(label, name) {
      await tabTo(getField(label));
      const option = page.getByRole('option', { name });
      await expect(async () => {
        await page.keyboard.press('ArrowDown');
        expect(await option.getAttribute('data-combobox-selected')).toBe('true');
      }).toPass({ intervals: [0] });
      await page.keyboard.press('Enter');
    },
    async typeText(label, text) {
      await tabTo(getField(label));
      await page.keyboard.type(text);
    },
  };
}

test('every page works by keyboard and keeps the focus', async ({ desk, clinic, account }) => {
  const { page, dialog, getButton, getField, getPageLink, getRow, getText } = desk;
  const { pressKey, selectOption, typeText } = createKeyboard(desk);
  const main = page.getByRole('main');
  await bookVisit(clinic, account.patientId, 0);
  await requestVisit(clinic, account);
  await sendPatientMessage(account, 'Is the form ready?');
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await desk.signIn({ role: 'manager' });

  await test.step('Today', async () => {
    await pressKey(getButton('More actions: Maya Reyes'));
    await expect(page.getByRole('menuitem').first()).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(getButton('More actions: Maya Reyes')).toBeFocused();

    await pressKey(getButton('Check in: Maya Reyes'));
    await expect(getButton('Call in: Maya Reyes')).toBeFocused();
    await pressKey(getButton('Call in: Maya Reyes'));
    await pressKey(getButton('Complete: Maya Reyes'));
    await expect(getRow('Completed')).toBeFocused();
    await pressKey(getButton('Undo: Maya Reyes'));
    await expect(getRow('Maya Reyes')).toContainText('Called');

    await pressKey(getButton('Book a visit'));
    await pressKey(getField('Reason (optional)'), 'Escape');
    await expect(getButton('Book a visit')).toBeFocused();
  });

  await test.step('Requests', async () => {
    await pressKey(getPageLink('Requests'));
    await pressKey(getButton('Schedule: Maya Reyes'));
    await pressKey(dialog.getByRole('radio').first(), 'Space');
    await pressKey(getButton('Confirm visit'));
    await expect(getText('Every request is answered')).toBeVisible();
    await expect(main).toBeFocused();
  });

  await test.step('Inbox', async () => {
    await pressKey(getPageLink('Inbox'));
    await pressKey(page.getByRole('link', { name: 'Maya Reyes 1 new' }));
    await typeText('Reply', 'Yes.');
    await pressKey(getButton('Send'));
    await expect(page.getByRole('log')).toContainText('Yes.');
    await expect(getButton('Send')).toBeFocused();
  });

  await test.step('Preregistrations', async () => {
    await pressKey(getPageLink('Preregistrations'));
    await pressKey(getButton('Mark reviewed'));
    await expect(getText('Nothing to review')).toBeVisible();
    await expect(main).toBeFocused();
  });

  await test.step('Patients', async () => {
    await pressKey(getPageLink('Patients'));
    await typeText('Search patients', 'reyes');
    await pressKey(page.getByRole('link', { name: 'Maya Reyes' }));
    await expect(main).toBeFocused();
    await pressKey(getButton('Issue an invite'));
    await pressKey(getButton('Issue invite'));
    await pressKey(getButton('Done'));
    await expect(getButton('Issue an invite')).toBeFocused();
  });

  await test.step('Broadcasts', async () => {
    await pressKey(getPageLink('Broadcasts'));
    await pressKey(getButton('Write a broadcast'));
    await typeText('Title', 'Snow');
    await typeText('Message', 'Closed.');
    await pressKey(getField('Last day (optional)'));
    await pressKey(getButton('Next month'), 'Escape');
    await pressKey(getButton('Preview'));
    await pressKey(getButton('Send broadcast'));
    await expect(getRow('Snow')).toContainText('Showing');
    await expect(main).toBeFocused();
  });

  await test.step('Reports', async () => {
    await pressKey(getPageLink('Reports'));
    await selectOption('Group by', 'Month');
    await pressKey(page.getByRole('radio', { name: 'Charts' }), 'ArrowRight');
    await expect(page.getByRole('table', { name: 'No-shows' }).getByRole('row')).toHaveCount(5);
    await expect(page.getByRole('radio', { name: 'Tables' })).toBeFocused();
  });

  await test.step('Import', async () => {
    await pressKey(getPageLink('Import'));
    const dropZone = main.locator('[tabindex="0"]', { hasText: 'Drop a file here' });
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressKey(dropZone)]);
    const buffer = Buffer.from('MRN,First name,Last name,DOB\nR7,Omar,Haddad,1980-05-17');
    await fileChooser.setFiles({ name: 'patients.csv', mimeType: 'text/csv', buffer });
    await pressKey(getButton('Preview'));
    await pressKey(getButton('Import'));
    await expect(getText('Import complete')).toBeFocused();
  });

  await test.step('Practice', async () => {
    await pressKey(getPageLink('Practice'));
    await pressKey(page.getByRole('tab', { name: 'Settings' }), 'ArrowRight');
    await pressKey(getButton('Add a provider'));
    await typeText('Name', 'Dr. Park');
    await typeText('Specialty', 'ENT');
    await pressKey(getButton('Add provider'));
    await expect(getRow('Dr. Park')).toBeVisible();
    await expect(getButton('Add a provider')).toBeFocused();
  });

  await test.step('Audit trail', async () => {
    await pressKey(getPageLink('Audit trail'));
    await selectOption('Kind of action', 'Record views');
    await expect(page.getByRole('row').nth(1)).toContainText('Viewed the record');
    await expect(getField('Kind of action')).toBeFocused();
    await Promise.all([page.waitForEvent('download'), pressKey(getButton('Export CSV'))]);
    await expect(getButton('Export CSV')).toBeFocused();
  });

  await test.step('My account', async () => {
    await pressKey(getPageLink('My account'));
    await pressKey(getButton('Sign out all other devices'));
    await typeText('Current password', PASSWORD);
    await pressKey(getButton('Sign out now'));
    await expect(page.getByRole('row')).toHaveText([/^Device/, /This device/]);
    await expect(main).toBeFocused();
  });
});
