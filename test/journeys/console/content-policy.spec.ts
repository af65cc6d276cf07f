import { expect } from '@playwright/test';
import { recordPolicyViolations } from '../../support/content-policy';
import { test } from '../../support/fixtures';

test('the browser blocks and reports an inline script', async ({ browser, api }) => {
  const context = await browser.newContext();
  const violations = await recordPolicyViolations(context);
  const page = await context.newPage();
  await page.goto(`${api.url}/console/`);

  await page.locator('head').evaluate((head) => {
    const script = head.ownerDocument.createElement('script');
    head.append(Object.assign(script, { text: 'globalThis.hasRun = true' }));
  });

  await expect.poll(() => violations).toEqual([expect.stringContaining('blocked inline')]);
  expect(await page.evaluate(() => globalThis.hasRun)).toBeUndefined();
  await context.close();
});

test('the API reference sends a request under the content policy', async ({ page, api }) => {
  await page.goto(`${api.url}/docs`);

  await page.getByText('Check that the API can serve requests').click();
  await page.getByRole('button', { name: 'Execute' }).click();

  await expect(page.getByText('"ok"')).toBeVisible();
});
