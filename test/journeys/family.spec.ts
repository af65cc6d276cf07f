import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import {
  bookVisit,
  linkNewChart,
  sendStaffMessage,
  VALID_DEMOGRAPHICS,
} from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { downloadText } from '../support/downloads';
import { test } from '../support/fixtures';

test('a guardian manages the visits of two children', async ({ app, page, clinic, account }) => {
  // Patients are listed in the order in which they were linked.
  clinic.api.clock.advanceBy(MINUTE_MS);
  const leoFields = { firstName: 'Leo', dateOfBirth: '2021-09-09' };
  const { chartId: leoId } = await linkNewChart(clinic, account, leoFields);
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');
  const mayaVisit = await bookVisit(clinic, account.patientId, 5 * MINUTE_MS);
  await bookVisit(clinic, leoId, 25 * MINUTE_MS, { allowOverlap: true });
  await bookVisit(clinic, leoId, DAY_MS, { startsAt: '2027-03-14T13:00:00Z' });
  await app.signIn(account, `appointments/${mayaVisit.id}/preregistration`);

  await test.step("Maya's new insurer is applied to Leo", async () => {
    await app.getField('Insurer').fill('Empire Care');
    await app.pressButton('Save and submit');
    await page.getByRole('checkbox', { name: 'Leo Reyes' }).click();
    await app.getField("Leo's member ID").fill('EC-2');
    await app.getButton('Update Leo').scrollIntoViewIfNeeded();
    await expectAccessibleScreen(page, 'family-details');
    await app.pressButton('Update Leo');

    await expect(app.getText("Leo's details are updated")).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Leo Reyes' })).not.toBeChecked();
    expect(await account.get(`/demographics/${leoId}`)).toMatchObject({
      insurer: 'Empire Care',
      memberId: 'EC-2',
      address: { line1: '' },
    });
  });

  await test.step('both check in with one tap', async () => {
    await app.pressButton('Check in');
    await expect(app.getButton('Check in Maya and Leo')).toBeInViewport();
    await expectAccessibleScreen(page, 'family-check-in');
    await app.pressButton('Check in Maya and Leo');

    await expect(app.getText('Maya and Leo are checked in')).toBeInViewport();
    await expectAccessibleScreen(page, 'family-checked-in');
    const { visits } = await account.get('/family');
    expect(visits.map(({ status }) => status)).toEqual(['checked_in', 'checked_in', 'confirmed']);
  });

  await test.step("the agenda opens Leo's visit as Leo", async () => {
    await app.pressButton(/^Maya Reyes, switch patient/);
    await expect(app.getText('1 unread')).toBeVisible();
    await expectAccessibleScreen(page, 'family-switcher');
    await app.pressButton(/March 14/);

    await expect(app.getButton('Leo Reyes, switch patient, Maya needs attention')).toBeVisible();
    await expectAccessibleScreen(page, 'family-appointment');
  });

  await test.step("the calendar file has the practice's time and no reason", async () => {
    const calendarText = await downloadText(app, 'Add to calendar');

    expect(calendarText).toContain("SUMMARY:Leo's appointment\\, 9:00 AM EDT");
    expect(calendarText).toContain('DTSTART:20270314T130000Z');
    expect(calendarText).toContain('LOCATION:120 River Road\\, Albany');
    expect(calendarText).not.toContain('checkup');
  });
});
