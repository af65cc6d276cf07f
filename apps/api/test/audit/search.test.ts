import { describe, expect } from 'vitest';
import { searchAudit } from '../support/audit';
import { createChart, createKeyClient, createStaffMember } from '../support/factories';
import { failInserts } from '../support/faults';
import { test } from '../support/fixtures';
import { expectFieldError, expectProblem, runConcurrently } from '../support/responses';

const SEARCH_PATH = '/staff/audit-events';
const EXPORT_PATH = '/staff/audit-events/export';

const listPatientIds = (events) => events.map(({ patient }) => patient.id);

test('filters by patient and person', async ({ clinic, account }) => {
  const member = await createStaffMember(clinic, { name: 'Dana Whitfield' });
  await createChart(clinic);
  await member.get('/staff/patients');

  const events = await searchAudit(clinic, {
    patientId: account.patientId,
    actorId: member.session.user.id,
  });

  expect(events).toMatchObject([
    {
      actorName: 'Dana Whitfield',
      description: 'Viewed the record',
      patient: { id: account.patientId },
    },
  ]);
});

test("dates are whole days in the practice's time zone", async ({ api, clinic }) => {
  const chartIds = [];
  for (const time of ['02T04:59:59.999', '02T05:00:00', '03T04:59:59.999', '03T05:00:00']) {
    api.clock.setTime(`2027-02-${time}Z`);
    chartIds.push((await createChart(clinic)).id);
  }

  const events = await searchAudit(clinic, {
    category: 'chart',
    from: '2027-02-02',
    to: '2027-02-02',
  });

  expect(listPatientIds(events)).toEqual([chartIds[2], chartIds[1]]);
});

test('paging returns each event of one instant once', async ({ clinic }) => {
  const charts = await runConcurrently(5, () => createChart(clinic));

  const events = await searchAudit(clinic, { category: 'chart', limit: 2 });

  expect(listPatientIds(events).sort()).toEqual(charts.map(({ id }) => id).sort());
});

describe.for([
  { path: SEARCH_PATH, action: 'audit.search' },
  { path: EXPORT_PATH, action: 'audit.export' },
])('$path', ({ path, action }) => {
  test('is audited with its filter', async ({ clinic }) => {
    await clinic.staff.get(`${path}?category=read`);

    expect(await searchAudit(clinic, { category: 'audit' })).toMatchObject([
      { action, actorId: clinic.staff.id, subjectId: 'category=read' },
    ]);
  });

  test('returns no events if it cannot be audited', async ({ api, clinic }) => {
    await failInserts(api, 'audit_events', `new.action = '${action}'`);

    expectProblem(await clinic.staff.send('GET', path), 500, 'internal_error');
  });

  test('refuses the desk role', async ({ clinic }) => {
    const deskKey = await createKeyClient(clinic, 'desk');

    expectProblem(await deskKey.send('GET', path), 403, 'role_not_permitted');
  });

  test('refuses reversed dates', async ({ clinic }) => {
    const response = await clinic.staff.send('GET', `${path}?from=2027-02-02&to=2027-02-01`);

    expectFieldError(response, 'to', 'reversed_window');
  });
});

test('an export spans several batches', async ({ api, clinic }) => {
  await api.queryRows(
    `insert into audit_events (occurred_at, actor_kind, actor_id, action, practice_id, subject_id)
     select $1, 'operator', 'operator', 'invite.create', $2, n from generate_series(1, 2500) n`,
    [api.clock.getInstant(), clinic.practiceId],
  );

  const csv = await clinic.staff.get(`${EXPORT_PATH}?category=invite`);

  const records = csv.trimEnd().split('\r\n').slice(1);
  expect(records).toHaveLength(2500);
  expect(new Set(records).size).toBe(2500);
});

test('an export keeps a formula in a name as text', async ({ clinic }) => {
  await createChart(clinic, { firstName: '=1+1' });

  expect(await clinic.staff.get(EXPORT_PATH)).toContain(`,"'=1+1 Reyes",`);
});
