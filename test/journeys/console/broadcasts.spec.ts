import { expect } from '@playwright/test';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

const TITLE = '<b>Measles</b> exposure notice';

test('a broadcast is previewed, sent and retracted', async ({ desk, account }) => {
  const listReceived = async () =>
    (await account.get(`/broadcasts?patientId=${account.patientId}`)).items;
  await desk.signIn({ path: 'broadcasts' });
  await desk.pressButton('Write a broadcast');
  await desk.getField('Title').fill(TITLE);
  await desk.pressButton('Preview');
  await expect(desk.getField('Message')).toBeFocused();
  await desk.getField('Message').fill('If you were here on Friday, call us before you come in.');
  await desk.getField('Urgent').check();
  await desk.getField('Last day (optional)').click();
  await desk.pressButton('14 February 2027');
  await expect(desk.dialog).toBeHidden();
  await expectAccessibleScreen(desk.page, 'console-broadcast-form');

  await desk.pressButton('Preview');
  await expect(desk.dialog).toContainText('This goes to 1 account, covering 1 patient.');
  await expectAccessibleScreen(desk.page, 'console-broadcast-preview');
  expect(await listReceived()).toEqual([]);
  await desk.pressButton('Send broadcast');
  await expect(desk.getRow(TITLE)).toContainText('Today, 9:00 AM');
  expect(await listReceived()).toMatchObject([
    { title: TITLE, severity: 'urgent', expiresAt: '2027-02-15T04:59:59.000Z' },
  ]);
  await expectAccessibleScreen(desk.page, 'console-broadcasts');

  await desk.pressButton(`Retract ${TITLE}`);
  await desk.pressButton('Retract broadcast');
  await expect(desk.getRow(TITLE)).toContainText('Retracted');
  expect(await listReceived()).toEqual([]);
});

test('leaving a half-written broadcast asks first', async ({ desk }) => {
  await desk.signIn({ path: 'broadcasts', role: 'manager' });
  await desk.pressButton('Write a broadcast');
  await desk.getField('Title').fill(TITLE);

  await desk.openPage('Practice');
  await desk.pressButton('Keep editing');

  await expect(desk.getField('Title')).toHaveValue(TITLE);
});
