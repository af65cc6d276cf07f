import { buildForm } from './documents';

/** `lines` are the lines of a CSV file, or the resources of an NDJSON file. */
export function buildImportForm(lines, { mapping, ...fields } = {}) {
  const text = lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line)));
  const file = new Blob([text.join('\n')]);
  return buildForm({ file, mapping: JSON.stringify(mapping), ...fields });
}

/** `path` is a kind, optionally followed by a step, as in `patients/preview`. */
export function postImport(clinic, path, lines, options) {
  return clinic.staff.post(`/staff/imports/${path}`, buildImportForm(lines, options));
}

export function buildResult(overrides) {
  return { created: 0, updated: 0, unchanged: 0, skipped: 0, rejected: [], ...overrides };
}
