import { bookVisit } from '../support/factories';
import { test as baseTest } from '../support/fixtures';

/** Defaults to the test clock's first day. */
export function buildQuery(overrides) {
  return new URLSearchParams({
    from: '2027-02-01',
    to: '2027-02-01',
    interval: 'day',
    ...overrides,
  });
}

export const test = baseTest.extend({
  getReport: ({ clinic }, provide) =>
    provide((query) => clinic.staff.get(`/staff/reports?${buildQuery(query)}`)),
  getSummary: ({ getReport }, provide) =>
    provide(async (query) => (await getReport(query)).summary),
  applyAction: ({ clinic }, provide) =>
    provide(({ id }, action, body) =>
      clinic.staff.post(`/staff/appointments/${id}/${action}`, body),
    ),
  /** Books a visit that starts now, and applies the given staff actions to it. */
  addVisit: ({ clinic, account, applyAction }, provide) =>
    provide(async (...actions) => {
      const visit = await bookVisit(clinic, account.patientId, 0, { allowOverlap: true });
      for (const action of actions) await applyAction(visit, action);
      return visit;
    }),
});
