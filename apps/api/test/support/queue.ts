import { bookVisit, createChart } from './factories';

export function addProvider(clinic) {
  return clinic.staff.post('/staff/providers', { name: 'Dr. Lee', specialty: 'ENT' });
}

export function applyStaffAction(clinic, visit, action) {
  return clinic.staff.post(`/staff/appointments/${visit.id}/${action}`, {});
}

/** Books a visit for `patientId`, or for a new chart, and checks it in at the desk. */
export async function addWaitingVisit(clinic, startsInMs, patientId) {
  const chartId = patientId ?? (await createChart(clinic, { firstName: 'Other' })).id;
  const visit = await bookVisit(clinic, chartId, startsInMs, { allowOverlap: true });
  return applyStaffAction(clinic, visit, 'checkin');
}

export function setDelay(clinic, minutes) {
  return clinic.staff.put(`/staff/providers/${clinic.provider.id}/delay`, { minutes });
}
