import { bookVisit } from '../support/factories';
import { addProvider } from '../support/queue';
import {
  defineAccountCase,
  definePatientCaseType,
  defineStaffItemCase,
  defineStaffListCase,
  defineVisitRequest,
} from './case-builders';

/**
 * Books a visit for the victim and then one for the caller, whose hint arrives last. Frames hold
 * only visit ids, so this returns the visits that they name.
 */
async function readQueueEvents({ clinic, patientId }, caller, socket) {
  await bookVisit(clinic, patientId, 0, { allowOverlap: true });
  const callerVisit = await bookVisit(clinic, caller.patientId, 0, { allowOverlap: true });
  await socket.waitForEvent(callerVisit.id);
  return Promise.all(socket.events.map(({ id }) => clinic.staff.get(`/staff/appointments/${id}`)));
}

export const QUEUE_CASES = {
  'GET /queue': defineAccountCase(defineVisitRequest({ startsInMs: 0 })),
  'GET /queue/live': definePatientCaseType(101, 403)(() => ({}), { readEvents: readQueueEvents }),
  'GET /staff/delays': defineStaffListCase(() => ({}), { hasPatientData: false }),
  'PUT /staff/providers/{id}/delay': defineStaffItemCase(async ({ clinic }) => ({
    params: { id: (await addProvider(clinic)).id },
    body: { minutes: 20 },
  })),
};
