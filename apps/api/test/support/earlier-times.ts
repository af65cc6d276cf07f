import { DAY_MS } from '@portal/domain';
import { bookVisit, createChart } from './factories';

/** Books a visit for `account` and puts it on the waitlist. */
export async function bookWaitlistedVisit(clinic, account, startsInMs = 7 * DAY_MS, fields = {}) {
  const visit = await bookVisit(clinic, account.patientId, startsInMs, fields);
  await setWaiting(account, visit, true);
  return visit;
}

export function setWaiting(account, visit, isWaiting) {
  return account.send('PUT', `/appointments/${visit.id}/earlier-times`, { isWaiting });
}

export async function listFreedSlots(clinic) {
  return (await clinic.staff.get('/staff/freed-slots?limit=100')).items;
}

/** Books and cancels another patient's visit. */
export async function freeSlot(clinic, startsInMs = DAY_MS, fields = {}) {
  const chart = await createChart(clinic, { firstName: 'Omar', lastName: 'Haddad' });
  const visit = await bookVisit(clinic, chart.id, startsInMs, fields);
  await clinic.staff.post(`/staff/appointments/${visit.id}/cancel`);
  return visit;
}

/** Frees a slot and offers it. The clinic must have no earlier freed slot. */
export async function offerNewSlot(clinic, startsInMs) {
  await freeSlot(clinic, startsInMs);
  const [slot] = await listFreedSlots(clinic);
  await clinic.staff.post(`/staff/freed-slots/${slot.id}/offer`);
  return slot;
}

export async function listOffers(account, visit) {
  return (await account.get(`/appointments/${visit.id}/earlier-times`)).offers;
}
