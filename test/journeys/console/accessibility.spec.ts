import { expect, test } from '@playwright/test';
import { listViolations } from '../../support/accessibility';

// These tests prove that the check behind every `expectAccessibleScreen` can fail.

test('the light pass reports a button without a name', async ({ page }) => {
  await page.setContent('<button></button>');

  expect(await listViolations(page, 'light')).toContain('button-name: <button></button>');
});

test('the dark pass reports low contrast in the dark scheme', async ({ page }) => {
  await page.setContent(`
    <style>@media (prefers-color-scheme: dark) { p { color: #444; background: #000 } }</style>
    <p>Low contrast</p>
  `);

  expect(await listViolations(page, 'dark')).toEqual(['color-contrast: <p>Low contrast</p>']);
});
