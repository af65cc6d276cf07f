import type { AuditAction } from './actions';

type Prefix<Action> = Action extends `${infer Name}.${string}` ? Name : never;

/** The part of an action before its dot, except that `chart.read` has the category `read`. */
export type AuditCategory = Prefix<AuditAction> | 'read';

export const AUDIT_CATEGORY_WORDING: Record<AuditCategory, string> = {
  read: 'Record views',
  refusal: 'Refusals',
  account: 'Sign-ins and account security',
  grant: 'App access',
  invite: 'Invite codes',
  chart: 'Patients added or corrected',
  demographics: 'Contact and insurance details',
  appointment: 'Appointments',
  preregistration: 'Preregistration reviews',
  message: 'Messages',
  thread: 'Conversations marked done',
  document: 'Documents',
  discountCard: 'Discount cards',
  dataExport: 'Record downloads',
  broadcast: 'Broadcasts',
  import: 'Imports',
  practice: 'Practice settings',
  provider: 'Providers',
  staff: 'Staff',
  key: 'Keys',
  audit: 'Audit searches and exports',
};

// Object.keys widens the keys of any record to string.
export const AUDIT_CATEGORIES = Object.keys(AUDIT_CATEGORY_WORDING) as AuditCategory[];
