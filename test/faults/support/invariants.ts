import { NOTICE_WORDING } from '@portal/domain';
import { expect } from 'vitest';
import { listIds } from '../../../apps/api/test/support/responses';

/** Lists the queued jobs, and the due reminders that have no job yet. */
export function listPendingWork(api) {
  return api.queryRows(
    `select task_identifier from graphile_worker.jobs
     union all select kind from reminders where not sent and send_at <= $1`,
    [api.clock.getInstant()],
  );
}

async function expectAuditedOnce(api, action, items) {
  const rows = await api.queryRows('select subject_id as id from audit_events where action = $1', [
    action,
  ]);
  expect(listIds(rows).toSorted()).toEqual(listIds(items).toSorted());
}

export async function expectMessagesStoredOnce(api, threads) {
  for (const { account, acknowledgedMessages } of threads) {
    const rows = await api.queryRows(
      'select id, sequence::int, body from messages where thread_id = $1 order by sequence',
      [account.threadId],
    );
    const expectedRows = acknowledgedMessages
      .map(({ id, sequence, body }) => ({ id, sequence, body }))
      .toSorted((first, second) => first.sequence - second.sequence);
    expect(rows).toEqual(expectedRows);
  }
  await expectAuditedOnce(
    api,
    'message.send',
    threads.flatMap((thread) => thread.acknowledgedMessages),
  );
}

export async function expectCheckInsStoredOnce(api, visits) {
  const rows = await api.queryRows(`select id from appointments where status = 'checked_in'`);
  expect(listIds(rows).toSorted()).toEqual(listIds(visits).toSorted());
  await expectAuditedOnce(api, 'appointment.checkIn', visits);
}

export function expectMessagesReceived(threads) {
  for (const { receivedIds, acknowledgedMessages } of threads) {
    expect([...receivedIds].toSorted()).toEqual(listIds(acknowledgedMessages).toSorted());
  }
}

export function expectRemindersPushed(pushService, visits) {
  const remindedIds = [...pushService.messagesByTicketId.values()]
    .filter(({ title }) => title === NOTICE_WORDING.en.appointment_reminder.title)
    .map(({ data }) => data.id);
  expect([...new Set(remindedIds)].toSorted()).toEqual(listIds(visits).toSorted());
}

/** A push names only its thread. Counting jobs keeps a repeated push from masking a lost one. */
export async function expectRepliesPushed({ api, pushService }, threads) {
  for (const { pushToken, acknowledgedMessages } of threads) {
    const tickets = await api.queryRows(
      'select id, job_id from push_tickets where push_token = $1',
      [pushToken],
    );
    const jobIds = tickets
      .filter(({ id }) => pushService.messagesByTicketId.get(id).data.type === 'message')
      .map((ticket) => ticket.job_id);
    const replies = acknowledgedMessages.filter(({ sender }) => sender === 'staff');
    expect(new Set(jobIds).size).toBe(replies.length);
  }
}
