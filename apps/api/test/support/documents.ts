export const NOTE = { title: 'After your visit', kind: 'note', body: 'Rest for two days.' };

/** A Blob value becomes a file part. An undefined value is omitted. */
export function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.set(name, value);
  }
  return form;
}

export function sendDocument(clinic, patientId, overrides = {}, headers = {}) {
  return clinic.staff.post('/staff/documents', { patientId, ...NOTE, ...overrides }, headers);
}

export function uploadPdf(clinic, patientId, content, title = 'Care plan') {
  const form = buildForm({ patientId, title, file: new Blob([content]) });
  return clinic.staff.post('/staff/documents', form);
}
