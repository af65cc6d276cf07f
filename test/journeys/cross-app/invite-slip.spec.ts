import { expect } from '@playwright/test';
import { formatInviteCode } from '@portal/domain';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import {
  createChart,
  createEmail,
  createInviteCode,
  PASSWORD,
} from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';
import { countPrintedPages } from '../../support/printing';

async function issueSlip(desk, chart) {
  await desk.signIn({ path: `patients/${chart.id}` });
  await desk.pressButton('Issue an invite');
  await desk.pressButton('Issue invite');
  const slip = desk.page.getByRole('article', { name: 'Invite slip' });
  await slip.waitFor();
  return slip;
}

test('the QR code opens Create account with the code filled in', async ({ desk, app, clinic }) => {
  const slip = await issueSlip(desk, await createChart(clinic));
  const printedCode = await slip.getByRole('code').innerText();
  const { data, width, height } = PNG.sync.read(await slip.getByRole('img').screenshot());
  const decodedUrl = decodeQrCode(data, width, height).data;

  await app.open(decodedUrl.replace('https://portal.example/app/', ''));

  await expect(app.getField('Invite code')).toHaveValue(printedCode);
  await expect(app.page).toHaveURL(/\/app\/create-account$/);
  await app.getField('E-mail').fill(createEmail());
  await app.getField('Password').fill(PASSWORD);
  await app.pressButton('Create account');
  await expect(app.getText('No upcoming appointments')).toBeVisible();
});

test('an invite link opens Add patient for a signed-in account', async ({
  app,
  clinic,
  account,
}) => {
  const sibling = await createChart(clinic, { firstName: 'Leo' });
  const code = await createInviteCode(clinic, sibling.id);
  await app.signIn(account);

  await app.open(`create-account#code=${code}`);

  await expect(app.getField('Invite code')).toHaveValue(formatInviteCode(code));
  await expect(app.page).toHaveURL(/\/app\/patients\/add$/);
});

test('the slip names the chosen relationship', async ({ desk, clinic }) => {
  await desk.signIn({ path: `patients/${(await createChart(clinic)).id}` });
  await desk.pressButton('Issue an invite');
  await desk.getField('Caregiver of a dependent').check();
  await expectAccessibleScreen(desk.page, 'invite-form');

  await desk.pressButton('Issue invite');

  await expect(desk.dialog).toContainText('For: Caregiver of a dependent');
  await expectAccessibleScreen(desk.page, 'invite-slip');
});

test('the slip prints alone on one page, with markup as text', async ({ desk, clinic }) => {
  const slip = await issueSlip(desk, await createChart(clinic, { firstName: '<b>Maya</b>' }));

  await desk.page.emulateMedia({ media: 'print', colorScheme: 'dark' });

  expect(await countPrintedPages(desk.page)).toBe(1);
  await expect(slip).toContainText('<b>Maya</b> Reyes');
  await expect(desk.page.getByRole('navigation')).toBeHidden();
});

for (const { option, expectedTitles } of [
  { option: 'Spanish', expectedTitles: [/^Invitación/] },
  { option: 'Both', expectedTitles: [/^Patient Portal invite/, /^Invitación/] },
]) {
  test(`the slip language ${option} prints on one page`, async ({ desk, clinic }) => {
    const lastName = 'Fernández de Córdoba y Álvarez de Toledo Montenegro';
    const slip = await issueSlip(desk, await createChart(clinic, { lastName }));

    await desk.getText(option).click();

    await expect(slip.getByRole('heading')).toHaveText(expectedTitles);
    await expectAccessibleScreen(desk.page, `invite-slip-${option}`);
    expect(await countPrintedPages(desk.page)).toBe(1);
  });
}

test('several slips print one to a page', async ({ desk, clinic }) => {
  const slip = await issueSlip(desk, await createChart(clinic));
  await desk.page.emulateMedia({ media: 'print' });

  await slip.evaluate((element) => element.after(element.cloneNode(true), element.cloneNode(true)));

  expect(await countPrintedPages(desk.page)).toBe(3);
});
