import { randomUUID } from 'node:crypto';
import { buildImportForm, postImport } from '../support/imports';
import { listAllItems } from '../support/responses';
import { defineStaffItemCase, defineStaffListCase } from './case-builders';
import { MARKER } from './victim';

function buildUploadRequest() {
  const lines = ['MRN,First name,Last name,DOB', `R${randomUUID()},Ada,Byrne,1980-01-02`];
  return { params: { kind: 'patients' }, body: buildImportForm(lines) };
}

async function buildLikelyMoveRequest({ clinic }) {
  const name = `Dr. Lee${randomUUID()}`;
  await clinic.staff.post('/staff/providers', { name, specialty: 'ENT' });
  for (const start of ['2027-03-01 09:00', '2027-03-02 09:00']) {
    await postImport(clinic, 'appointments', ['MRN,Provider,Start', `${MARKER},${name},${start}`]);
  }
  const moves = await listAllItems(clinic.staff, '/staff/likely-moves?limit=100');
  const { id } = moves.find(({ providerName }) => providerName === name);
  return { params: { id }, body: { answer: 'move', expectedVersion: 1 } };
}

const readOnlyUploadCase = defineStaffListCase(buildUploadRequest, { hasPatientData: false });

export const IMPORT_CASES = {
  'POST /staff/imports/{kind}': defineStaffListCase(buildUploadRequest),
  'POST /staff/imports/{kind}/columns': readOnlyUploadCase,
  'POST /staff/imports/{kind}/preview': readOnlyUploadCase,
  'POST /staff/imports/{kind}/rejected-rows': readOnlyUploadCase,
  'GET /staff/likely-moves': defineStaffListCase(async (victim) => {
    await buildLikelyMoveRequest(victim);
    return {};
  }),
  'POST /staff/likely-moves/{id}/answer': defineStaffItemCase(buildLikelyMoveRequest),
};
