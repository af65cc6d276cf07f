import { DAY_MS } from '@portal/domain';
import { bookVisit, createChart, createInviteCode } from '../support/factories';
import { defineStaffCaseType, defineStaffListCase } from './case-builders';
import { MARKER } from './victim';

async function createCandidate(clinic) {
  const { id } = await createChart(clinic, { lastName: MARKER });
  await bookVisit(clinic, id, DAY_MS, { allowOverlap: true });
  return id;
}

export const BULK_INVITE_CASES = {
  'GET /staff/bulk-invites': defineStaffListCase(undefined, { hasPatientData: false }),
  'POST /staff/bulk-invites': defineStaffListCase(async ({ clinic }) => {
    await createCandidate(clinic);
    return { body: { lastDate: '2027-12-31' } };
  }),
  'DELETE /staff/bulk-invites': defineStaffCaseType(204)(async ({ clinic }) => {
    await createInviteCode(clinic, await createCandidate(clinic));
    return { query: { lastDate: '2027-12-31' } };
  }),
};
