import { listAllItems } from './responses';

export function searchAudit(clinic, filter = {}) {
  return listAllItems(clinic.staff, `/staff/audit-events?${new URLSearchParams(filter)}`);
}
