import { addMilliseconds } from '@portal/domain';

/** The mock API's time: a Monday, 9:00 AM in New York. */
export const NOW = '2027-02-01T14:00:00.000Z';

export const PRACTICE = {
  id: 'prac_1',
  name: 'Riverside Family Clinic',
  address: '120 River Road',
  city: 'Albany',
  phone: '(212) 555-0100',
  timeZone: 'America/New_York',
  country: 'US',
  subscribed: true,
  checkinWindowMinutes: 30,
  officeHours: '',
  replyTime: '',
};

export const MAYA = {
  id: 'pt_maya',
  firstName: 'Maya',
  lastName: 'Reyes',
  dateOfBirth: '2018-01-01',
  relationship: 'child',
  practiceIds: [PRACTICE.id],
  practices: [PRACTICE],
};

export const LEO = { ...MAYA, id: 'pt_leo', firstName: 'Leo', dateOfBirth: '2021-09-09' };

export const EMPTY_HOME = {
  nextAppointment: null,
  unread: { messages: 0, alerts: 0, documents: 0 },
};

/** A confirmed visit of Maya's that starts `startsInMs` after NOW. */
export function buildAppointment(startsInMs, overrides = {}) {
  return {
    id: 'apt_1',
    patientId: MAYA.id,
    providerId: 'pr_1',
    practiceId: PRACTICE.id,
    startsAt: addMilliseconds(NOW, startsInMs),
    durationMinutes: 20,
    visitType: 'in_person',
    reason: 'Annual checkup',
    preferredWindows: [],
    requestedChange: null,
    status: 'confirmed',
    preregStatus: 'not_started',
    checkedInAt: null,
    calledAt: null,
    cancelCause: null,
    cancelReason: null,
    refusedChange: null,
    staffNote: null,
    version: 1,
    updatedAt: NOW,
    provider: { name: 'Dr. Amara Osei', specialty: 'Pediatrics' },
    practice: PRACTICE,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
