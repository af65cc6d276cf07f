import { randomUUID } from 'node:crypto';

/** The default title is unique, because the API publishes an identical alert only once. */
export function buildAlert(overrides = {}) {
  return { title: randomUUID(), body: 'Flu shots are here.', severity: 'info', ...overrides };
}

export function publishAlert(clinic, overrides) {
  return clinic.staff.post('/staff/broadcasts', buildAlert(overrides));
}
