import { DAY_MS } from '@portal/domain';
import { bookWaitlistedVisit, listOffers } from '../support/earlier-times';
import { bookVisit } from '../support/factories';
import { definePatientItemCase, defineStaffItemCase, defineStaffListCase } from './case-builders';
import { MARKER } from './victim';

/** The slot has its own provider, so that it overlaps no other case's visit. */
async function createFreedSlot({ api, clinic, account, patientId }) {
  const provider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lee',
    specialty: 'ENT',
  });
  const fields = { providerId: provider.id, reason: MARKER };
  const visit = await bookWaitlistedVisit(clinic, account, 7 * DAY_MS, fields);
  const source = await bookVisit(clinic, patientId, DAY_MS, fields);
  await clinic.staff.post(`/staff/appointments/${source.id}/cancel`);
  const [slot] = await api.queryRows('select id from freed_slots where provider_id = $1', [
    provider.id,
  ]);
  return { visit, slot };
}

async function createOffer(victim) {
  const { visit, slot } = await createFreedSlot(victim);
  await victim.clinic.staff.post(`/staff/freed-slots/${slot.id}/offer`);
  const [offer] = await listOffers(victim.account, visit);
  return { visit, slot, offer };
}

function defineRequest(createItems, itemName, body) {
  return async (victim) => ({ params: { id: (await createItems(victim))[itemName].id }, body });
}

const NO_PATIENT_DATA = { hasPatientData: false };

export const EARLIER_TIME_CASES = {
  // The response holds only times and ids, none of which is a marked value.
  'GET /appointments/{id}/earlier-times': definePatientItemCase(
    defineRequest(createOffer, 'visit'),
    NO_PATIENT_DATA,
  ),
  'PUT /appointments/{id}/earlier-times': definePatientItemCase(
    defineRequest(createOffer, 'visit', { isWaiting: false }),
  ),
  'POST /earlier-offers/{id}/accept': definePatientItemCase(defineRequest(createOffer, 'offer')),
  'POST /earlier-offers/{id}/decline': definePatientItemCase(defineRequest(createOffer, 'offer')),
  'GET /staff/freed-slots': defineStaffListCase(undefined, NO_PATIENT_DATA),
  'POST /staff/freed-slots/{id}/offer': defineStaffItemCase(defineRequest(createFreedSlot, 'slot')),
  'POST /staff/freed-slots/{id}/withdraw': defineStaffItemCase(defineRequest(createOffer, 'slot')),
};
