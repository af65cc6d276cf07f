import { DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  createChart,
  requestVisit,
  revokeAccess,
  sendPatientMessage,
  sendStaffMessage,
  signInAgain,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { postImport } from '../support/imports';
import { test } from './fixtures';

describe('visits', () => {
  test('the no-show rate counts only visits with an outcome', async ({ addVisit, getSummary }) => {
    for (const action of ['no-show', 'checkin', 'complete', 'cancel']) await addVisit(action);
    await addVisit();

    expect(await getSummary()).toMatchObject({
      noShows: { count: 1, total: 3, percent: 33.3 },
      visitsWithoutOutcomeCount: 1,
    });
  });

  test('an undone no-show is not counted', async ({ addVisit, getSummary }) => {
    await addVisit('no-show', 'undo-no-show', 'checkin');

    expect((await getSummary()).noShows).toEqual({ count: 0, total: 1, percent: 0 });
  });

  test('a future visit does not lack an outcome', async ({ clinic, account, getSummary }) => {
    await bookVisit(clinic, account.patientId, HOUR_MS);

    expect((await getSummary()).visitsWithoutOutcomeCount).toBe(0);
  });

  test('an imported visit counts only if it was imported before its start', async ({
    api,
    clinic,
    getSummary,
  }) => {
    await createChart(clinic, { recordNumber: '42' });
    const importRow = (row) =>
      postImport(clinic, 'appointments', ['Appointment ID,MRN,Provider,Start,Status', row]);
    const history = await importRow('A1,42,Amara Osei,2027-02-01T12:00:00Z,Completed');
    await importRow('A2,42,Amara Osei,2027-02-01T15:00:00Z,Booked');
    api.clock.advanceBy(2 * HOUR_MS);
    await importRow('A2,42,Amara Osei,2027-02-01T15:00:00Z,No Show');

    expect(history.created).toBe(1);
    expect((await getSummary()).noShows).toEqual({ count: 1, total: 1, percent: 100 });
  });

  test('the preregistration rate is over attended visits', async ({
    account,
    addVisit,
    applyAction,
    getSummary,
  }) => {
    for (const action of ['complete', 'no-show']) {
      const visit = await addVisit();
      await account.post(`/appointments/${visit.id}/preregistration`, VALID_DEMOGRAPHICS);
      await applyAction(visit, action);
    }
    await addVisit('complete');

    expect((await getSummary()).preregistrations).toEqual({ count: 1, total: 2, percent: 50 });
  });

  test('the self check-in rate omits phone visits', async ({
    clinic,
    account,
    addVisit,
    applyAction,
    getSummary,
  }) => {
    await applyAction(
      await bookVisit(clinic, account.patientId, 0, { visitType: 'phone' }),
      'complete',
    );
    await account.post(`/appointments/${(await addVisit()).id}/checkin`);
    await addVisit('checkin');

    expect((await getSummary()).selfCheckIns).toEqual({ count: 1, total: 2, percent: 50 });
  });

  test('an undone self check-in is not counted', async ({
    api,
    account,
    addVisit,
    applyAction,
    getSummary,
  }) => {
    const visit = await addVisit();
    await account.post(`/appointments/${visit.id}/checkin`);
    api.clock.advanceBy(MINUTE_MS);
    await applyAction(visit, 'undo-checkin');
    await applyAction(visit, 'checkin');

    expect((await getSummary()).selfCheckIns).toEqual({ count: 0, total: 1, percent: 0 });
  });
});

describe('requests', () => {
  test('percentiles cover the answered, and the rest stay visible', async ({
    api,
    clinic,
    account,
    applyAction,
    getSummary,
  }) => {
    const requests = [];
    for (let index = 0; index < 11; index++) {
      requests.push(await requestVisit(clinic, account, { reason: `Reason ${index}` }));
    }
    for (const request of requests.slice(1)) {
      api.clock.advanceBy(10 * MINUTE_MS);
      await applyAction(request, 'decline', { note: 'Please call' });
    }

    expect((await getSummary()).requests).toEqual({
      answeredCount: 10,
      medianMinutes: 50,
      p90Minutes: 90,
      closedWithoutAnswerCount: 0,
      unansweredCount: 1,
      oldestUnansweredMinutes: 100,
    });
  });

  test('a request that the patient canceled is closed without an answer', async ({
    clinic,
    account,
    getSummary,
  }) => {
    const { id } = await requestVisit(clinic, account);
    await account.post(`/appointments/${id}/cancel`, {});

    expect((await getSummary()).requests).toMatchObject({
      answeredCount: 0,
      closedWithoutAnswerCount: 1,
      unansweredCount: 0,
    });
  });

  test('each request on one visit is timed separately', async ({
    api,
    clinic,
    account,
    applyAction,
    getSummary,
  }) => {
    const visit = await bookVisit(clinic, account.patientId, DAY_MS);
    await account.post(`/appointments/${visit.id}/reschedule`, { preferredWindows: [] });
    await account.post(`/appointments/${visit.id}/withdraw`);
    api.clock.advanceBy(2 * MINUTE_MS);
    await account.post(`/appointments/${visit.id}/cancel`, {});
    api.clock.advanceBy(7 * MINUTE_MS);
    await applyAction(visit, 'cancel');

    expect((await getSummary()).requests).toMatchObject({
      answeredCount: 1,
      medianMinutes: 7,
      closedWithoutAnswerCount: 1,
    });
  });
});

describe('messages', () => {
  test('a run of messages is timed once, from the first', async ({
    api,
    clinic,
    account,
    getSummary,
  }) => {
    for (const body of ['Hello', 'Are you open?']) {
      await sendPatientMessage(account, body);
      api.clock.advanceBy(2 * MINUTE_MS);
    }
    for (const body of ['Yes', 'Until 5'])
      await sendStaffMessage(clinic.staff, account.threadId, body);

    expect((await getSummary()).messages).toMatchObject({
      answeredCount: 1,
      medianMinutes: 4,
      unansweredCount: 0,
    });
  });

  test.for([
    { state: 'unanswered', action: 'read', expectedCount: 0 },
    { state: 'answered', action: 'messages', expectedCount: 1 },
    { state: 'marked as done', action: 'done', expectedCount: 1 },
  ])(
    'a message starts $expectedCount exchanges if the last one before the range is $state',
    async ({ action, expectedCount }, { api, clinic, account, getSummary }) => {
      await sendPatientMessage(account, 'Hello');
      await clinic.staff.post(`/staff/threads/${account.threadId}/${action}`, {
        id: 'reply',
        body: 'Hi',
      });
      api.clock.advanceBy(DAY_MS);
      await sendPatientMessage(await signInAgain(api, account), 'Are you open?');

      const summary = await getSummary({ from: '2027-02-02', to: '2027-02-02' });

      expect(summary.messages.unansweredCount).toBe(expectedCount);
    },
  );

  test('an automatic message is no answer', async ({ account, addVisit, getSummary }) => {
    await sendPatientMessage(account, 'Hello');
    await addVisit('checkin', 'call');

    expect((await getSummary()).messages).toMatchObject({
      medianMinutes: null,
      unansweredCount: 1,
    });
  });

  test('a retracted reply is no answer', async ({ clinic, account, getSummary }) => {
    await sendPatientMessage(account, 'Hello');
    const { id } = await sendStaffMessage(clinic.staff, account.threadId, 'Wrong thread');
    await clinic.staff.post(`/staff/threads/${account.threadId}/messages/${id}/retract`);

    expect((await getSummary()).messages).toMatchObject({ answeredCount: 0, unansweredCount: 1 });
  });

  test('marking a thread as done ends the wait', async ({ api, clinic, account, getSummary }) => {
    await sendPatientMessage(account, 'Thank you');
    await clinic.staff.post(`/staff/threads/${account.threadId}/done`, {});
    api.clock.advanceBy(2 * MINUTE_MS);
    await sendPatientMessage(account, 'One more question');
    api.clock.advanceBy(3 * MINUTE_MS);
    await sendStaffMessage(clinic.staff, account.threadId, 'Of course');

    expect((await getSummary()).messages).toMatchObject({
      answeredCount: 1,
      medianMinutes: 3,
      closedWithoutAnswerCount: 1,
    });
  });
});

describe('app usage', () => {
  test('a patient counts once across guardians and days', async ({
    api,
    clinic,
    account,
    getReport,
  }) => {
    await createAccount(clinic, { chartId: account.patientId });
    api.clock.advanceBy(2 * DAY_MS);
    await sendPatientMessage(await signInAgain(api, account), 'Hello');

    const { rows, summary } = await getReport({ to: '2027-02-03' });

    expect(rows.map((row) => row.activePatientCount)).toEqual([1, 0, 1]);
    expect(summary.activePatientCount).toBe(1);
  });

  test('a view by staff is not app usage', async ({ clinic, getSummary }) => {
    await clinic.staff.get(`/staff/patients/${(await createChart(clinic)).id}`);

    expect((await getSummary()).activePatientCount).toBe(0);
  });

  test('a revocation lowers enrollment but not past usage', async ({
    clinic,
    account,
    getReport,
  }) => {
    await createAccount(clinic, { firstName: 'Noah' });
    await revokeAccess(clinic, account);

    expect(await getReport()).toMatchObject({
      enrollment: { count: 1, total: 2, percent: 50 },
      summary: { activePatientCount: 2 },
    });
  });
});
