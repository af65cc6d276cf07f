import { expect } from '@playwright/test';
import { DAY_MS } from '@portal/domain';
import { bookVisit, VALID_DEMOGRAPHICS } from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test('staff review only what changed, as submissions arrive', async ({ desk, clinic, account }) => {
  const cards = desk.page.getByRole('article', { name: 'Maya Reyes' });
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await desk.signIn({ path: 'preregistrations' });
  await expect(cards).toContainText('Not for a visit');
  await desk.pressButton('Mark reviewed');
  await expect(desk.getText('Nothing to review')).toBeVisible();

  const corrected = { ...VALID_DEMOGRAPHICS, insurer: '<b>Empire</b>', groupNumber: '' };
  for (const startsInMs of [DAY_MS, 2 * DAY_MS]) {
    const visit = await bookVisit(clinic, account.patientId, startsInMs);
    await account.post(`/appointments/${visit.id}/preregistration`, corrected);
  }

  await expect(cards.filter({ hasText: /Feb 2, 2027, 9:00\sAM/ }).getByRole('cell')).toHaveText([
    'Hudson Health',
    '<b>Empire</b>',
    '7710',
    'Blank',
  ]);
  await expect(cards.filter({ hasText: 'Feb 3, 2027' })).toContainText('No changes');
  await expect(desk.getPageLink('Preregistrations')).toHaveText('Preregistrations2');
  await expectAccessibleScreen(desk.page, 'console-preregistrations');
});
