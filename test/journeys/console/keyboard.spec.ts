import { expect } from '@playwright/test';
import {
  bookVisit,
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
    async typeText(label, text) {
      await tabTo(getField(label));
      await page.keyboard.type(text);
    },
  };
}

test('every page works by keyboard and keeps the focus', async ({ desk, clinic, account }) => {
  const { page, dialog, getButton, getField, getPageLink, getRow, getText } = desk;
  const { pressKey, typeText } = createKeyboard(desk);
  const main = page.getByRole('main');
  await bookVisit(clinic, account.patientId, 0);
  await requestVisit(clinic, account);
  await sendPatientMessage(account, 'Is the form ready?');
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await desk.signIn({ role: 'manager' });

  await test.step('Today', async () => {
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
});
