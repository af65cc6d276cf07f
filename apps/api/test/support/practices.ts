import { createEmail } from './factories';

export function buildStaffMember(overrides = {}) {
  return { email: createEmail(), name: 'Sam Ortiz', role: 'desk', ...overrides };
}

/** Returns the PUT body that applies `changes` to a versioned item. */
export function buildUpdate(item, changes = {}) {
  return { ...item, expectedVersion: item.version, ...changes };
}

export async function updateSettings({ staff }, changes) {
  return staff.put('/staff/practice', buildUpdate(await staff.get('/staff/practice'), changes));
}
