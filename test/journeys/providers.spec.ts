import { expect } from '@playwright/test';
import { createClinic } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';
import { scrollToText } from '../support/scrolling';

// The tests of a worker share one directory, so each test searches for names of its own.

function addProvider(clinic, name, specialty, subscribed = true) {
  return clinic.staff.post('/staff/providers', { name, specialty, subscribed });
}

test('acceptance check 3: Unsubscribed provider', async ({ app, page, api, account }) => {
  const unsubscribed = await createClinic(api, { name: 'Hilltop Heart', subscribed: false });
  await addProvider(unsubscribed, 'Dr. Ingrid Solberg', 'Cardiology');
  await app.signIn(account);

  await app.pressButton('Providers');
  await app.getField('Search providers').fill('solberg');
  await app.pressButton(/Dr. Ingrid Solberg/);

  await expect(app.getText('Not available in the app — contact the office directly')).toBeVisible();
  await expect(app.getButton(/^Call the office, Hilltop Heart/)).toContainText('(212) 555-0100');
  await expect(app.getButton(/Request|Message/)).toHaveCount(0);
  await expectAccessibleScreen(page, 'provider-unsubscribed');
});

test('search ignores case and accents, with both filters and paging', async ({
  app,
  page,
  clinic,
  account,
}) => {
  await addProvider(clinic, 'Dr. Ana Núñez', 'Rheumatology', false);
  await addProvider(clinic, 'Dr. Bea Núñez', 'Nephrology');
  for (let index = 10; index < 45; index++) {
    await addProvider(clinic, `Dr. José ${index} Núñez`, 'Rheumatology');
  }
  await app.signIn(account, 'providers');

  await app.getField('Search providers').fill('NUNEZ');
  await expect(app.getText('Dr. Ana Núñez')).toBeVisible();
  await expect(app.getText('Dr. Amara Osei')).toHaveCount(0);
  await expectAccessibleScreen(page, 'providers');

  await page.getByRole('checkbox', { name: 'Subscribed only' }).click();
  await expect(app.getText('Dr. Ana Núñez')).toBeHidden();
  await expect(app.getText('Dr. Bea Núñez')).toBeVisible();

  await app.pressButton('Specialty: All specialties');
  await expect(page.getByRole('radio', { name: 'Nephrology' })).toBeVisible();
  await expectAccessibleScreen(page, 'specialty-picker');
  await app.getField('Search specialties').fill('rheum');
  await page.getByRole('radio', { name: 'Rheumatology' }).click();
  await expect(app.getText('Dr. Bea Núñez')).toBeHidden();

  await app.getText('Dr. José 10 Núñez').hover();
  await scrollToText(app, 'Dr. José 44 Núñez', 800);
});

test("a linked provider's Message button opens the practice's thread", async ({
  app,
  page,
  clinic,
  account,
}) => {
  await app.signIn(account, `providers/${clinic.provider.id}`);
  await expect(app.getButton('Message')).toHaveAttribute('aria-busy', 'false');
  await expectAccessibleScreen(page, 'provider');

  await app.pressButton('Message');
  await expect(page).toHaveURL(new RegExp(`/messages/${account.threadId}$`));
});

test('rows stay in reading order after scrolling', async ({ app, page, clinic, account }) => {
  for (let index = 10; index < 40; index++) {
    await addProvider(clinic, `Dr. Kim ${index} Tanaka`, 'Oncology');
  }
  await app.signIn(account, 'providers');
  await app.getField('Search providers').fill('tanaka');
  await expect(app.getButton(/^Dr\./).first()).toContainText('Dr. Kim 10 Tanaka');

  await app.getText('Dr. Kim 10 Tanaka').hover();
  await scrollToText(app, 'Dr. Kim 39 Tanaka', 800);

  const rowTexts = await page.getByRole('button', { name: /Tanaka/ }).allTextContents();
  expect(rowTexts).toEqual(rowTexts.toSorted());
});

test('Space toggles a filter chip', async ({ app, page, account }) => {
  await app.signIn(account, 'providers');
  const chip = page.getByRole('checkbox', { name: 'Subscribed only' });

  await chip.press('Space');

  await expect(chip).toBeChecked();
});
