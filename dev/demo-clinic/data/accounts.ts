import type { NewStaffMember } from '@portal/domain';

export const DEMO_PASSWORD = 'riverside-demo';

export const GUARDIAN = { name: 'Elena Reyes', email: 'elena@example.com' };

export const DESK_MEMBER: NewStaffMember = {
  name: 'Dana Whitfield',
  email: 'desk@example.com',
  role: 'desk',
};

export const MANAGER: NewStaffMember = {
  name: 'Marcus Bell',
  email: 'manager@example.com',
  role: 'manager',
};

export const ALLERGY_DESK_MEMBER: NewStaffMember = {
  name: 'Noor Haddad',
  email: 'allergy-desk@example.com',
  role: 'desk',
};
