import { DAY_MS } from '@portal/domain';
import pg from 'pg';
import { publishAlert } from '../support/broadcasts';
import { sendDocument } from '../support/documents';
import {
  bookVisit,
  createAccount,
  createClinic,
  createStaffMember,
  sendPatientMessage,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';

/** Part of every free-text value of the victim. */
export const MARKER = 'zqvictim';
const DATE_OF_BIRTH = '2016-07-23';

export const MARKED_DEMOGRAPHICS = {
  ...VALID_DEMOGRAPHICS,
  address: { ...VALID_DEMOGRAPHICS.address, line1: MARKER },
  email: `${MARKER}@example.com`,
  memberId: MARKER,
};

/** A patient with data in every list. A feature that adds a list adds an item to it here. */
export async function createVictim(api) {
  const clinic = await createClinic(api);
  const manager = await createStaffMember(clinic, { role: 'manager' });
  const account = await createAccount(clinic, {
    firstName: MARKER,
    lastName: MARKER,
    recordNumber: MARKER,
    dateOfBirth: DATE_OF_BIRTH,
  });
  const { patientId, threadId } = account;
  const visit = await bookVisit(clinic, patientId, DAY_MS, { reason: MARKER });
  await account.post(`/appointments/${visit.id}/preregistration`, MARKED_DEMOGRAPHICS);
  await sendPatientMessage(account, MARKER);
  await sendDocument(clinic, patientId, { title: MARKER });
  await publishAlert(clinic);
  return { api, clinic, manager, account, patientId, threadId };
}

/** The tests of a file share one victim, so each case creates the item that it changes. */
export const test = baseTest.extend({
  victim: [
    async ({ sharedApi }, provide) => provide(await createVictim(sharedApi)),
    { scope: 'file' },
  ],
});

export function getRightfulCaller(victim, { audience }) {
  return { patient: victim.account, staff: victim.manager, public: victim.api.createClient() }[
    audience
  ];
}

function listMarkedValues({ account, manager, patientId, threadId }) {
  const users = [account.session.user, manager.session.user];
  return [MARKER, DATE_OF_BIRTH, patientId, threadId, ...users.flatMap(Object.values)];
}

export function findMarkedValues(victim, response) {
  const text = JSON.stringify(response);
  return listMarkedValues(victim).filter((value) => text.includes(value));
}

/** Returns the rows of every table that name the victim or their practice, and the audit count. */
export async function readVictimState(victim) {
  const { api, clinic, patientId } = victim;
  const tables = await api.queryRows(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'audit_events'`,
  );
  const allRows = tables
    .map(({ tablename }) => `select t::text as content from ${pg.escapeIdentifier(tablename)} t`)
    .join(' union all ');
  const patterns = [...listMarkedValues(victim), clinic.practiceId].map((value) => `%${value}%`);
  return {
    rows: await api.queryRows(
      `select content from (${allRows}) all_rows where content like any($1) order by content`,
      [patterns],
    ),
    auditCount: await api.queryRows(
      `select count(*) from audit_events where chart_id = $1 and category <> 'refusal'`,
      [patientId],
    ),
  };
}
