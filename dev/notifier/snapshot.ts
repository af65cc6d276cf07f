import { type ApiClient, readResponse } from '@portal/api-client';
import {
  AppointmentSchema,
  BroadcastSchema,
  createPageSchema,
  DocumentSchema,
  type Language,
  MAX_PAGE_SIZE,
  PatientSchema,
  ThreadSchema,
} from '@portal/domain';
import { fetchNotificationPrefs } from '@portal/patient/src/features/notifications/queries';

export type PatientSnapshot = Awaited<ReturnType<typeof fetchPatientSnapshot>>;
export type Snapshot = Awaited<ReturnType<typeof fetchSnapshot>>;

async function fetchPatientSnapshot(api: ApiClient, patientId: string) {
  const options = { params: { query: { patientId, limit: MAX_PAGE_SIZE } } };
  const [appointments, threads, broadcasts, documents] = await Promise.all([
    readResponse(createPageSchema(AppointmentSchema), api.GET('/appointments', options)),
    readResponse(createPageSchema(ThreadSchema), api.GET('/threads', options)),
    readResponse(createPageSchema(BroadcastSchema), api.GET('/broadcasts', options)),
    readResponse(createPageSchema(DocumentSchema), api.GET('/documents', options)),
  ]);
  return {
    patientId,
    appointments: appointments.items,
    threads: threads.items,
    broadcasts: broadcasts.items,
    documents: documents.items,
  };
}

/** Fetches the toggles and the first page of each list, for every patient of the account. */
export async function fetchSnapshot(api: ApiClient, language: Language) {
  const options = { params: { query: { limit: MAX_PAGE_SIZE } } };
  const [prefs, { items }] = await Promise.all([
    fetchNotificationPrefs(api),
    readResponse(createPageSchema(PatientSchema), api.GET('/patients', options)),
  ]);
  const patients = await Promise.all(items.map(({ id }) => fetchPatientSnapshot(api, id)));
  return { language, prefs, patients };
}
