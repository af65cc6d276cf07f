export const STARTS_AT = '2027-03-14T13:00:00.000Z';

export function createAppointment(overrides = {}) {
  return {
    status: 'confirmed',
    startsAt: STARTS_AT,
    visitType: 'in_person',
    preregStatus: 'not_started',
    preferredWindows: [],
    checkedInAt: null,
    calledAt: null,
    cancelCause: null,
    updatedAt: STARTS_AT,
    practice: { subscribed: true, checkinWindowMinutes: 30 },
    ...overrides,
  };
}

/** Returns the time `offsetMs` after STARTS_AT. */
export function getTimeFromStart(offsetMs) {
  return new Date(Date.parse(STARTS_AT) + offsetMs);
}
