import { expect } from '@playwright/test';
import { expectAccessibleScreen } from '../support/accessibility';
import { downloadText } from '../support/downloads';
import { test } from '../support/fixtures';

test("a guardian downloads the selected patient's Bundle", async ({ app, account }) => {
  await app.signIn(account);
  await app.pressButton('Download my data');

  const bundle = JSON.parse(await downloadText(app, 'Download the file'));

  expect(bundle.entry[0].resource.name).toEqual([{ family: 'Reyes', given: ['Maya'] }]);
  await expect(app.getText("Maya Reyes's data was downloaded")).toBeVisible();
  await expectAccessibleScreen(app.page, 'data-export');
});
