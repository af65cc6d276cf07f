import type { DemographicsInput, NewChart, Relationship } from '@portal/domain';
import { GUARDIAN } from './accounts';
import { type DemoPractice, HUDSON_ALLERGY, RIVERSIDE } from './practices';

/** `recordNumber` identifies the chart within its practice. */
export interface DemoChart extends Omit<NewChart, 'allowDuplicate'> {
  practice: DemoPractice;
}

/** `reason` identifies the visit within its chart. */
export interface DemoVisit {
  chart: DemoChart;
  providerName: string;
  reason: string;
}

export interface FamilyChart extends DemoChart {
  relationship: Relationship;
  demographics: DemographicsInput;
}

const HOUSEHOLD = {
  address: {
    line1: '27 Linden Avenue',
    line2: '',
    city: 'Albany',
    region: 'NY',
    postalCode: '12203',
  },
  phone: '518-555-0142',
  email: GUARDIAN.email,
};

const FAMILY_PLAN = {
  insurer: 'Empire Valley Health',
  groupNumber: '48210',
  policyHolder: GUARDIAN.name,
  holderRelationship: 'Parent',
};

export const MAYA: FamilyChart = {
  practice: RIVERSIDE,
  firstName: 'Maya',
  lastName: 'Reyes',
  dateOfBirth: '2018-04-12',
  recordNumber: 'R-1001',
  relationship: 'child',
  demographics: { ...HOUSEHOLD, ...FAMILY_PLAN, memberId: 'EVH-204817-02' },
};

export const MAYA_AT_HUDSON_ALLERGY: FamilyChart = {
  ...MAYA,
  practice: HUDSON_ALLERGY,
  recordNumber: 'H-310',
};

export const LEO: FamilyChart = {
  practice: RIVERSIDE,
  firstName: 'Leo',
  lastName: 'Reyes',
  dateOfBirth: '2022-09-03',
  recordNumber: 'R-1002',
  relationship: 'child',
  demographics: { ...HOUSEHOLD, ...FAMILY_PLAN, memberId: 'EVH-204817-03' },
};

export const RAMON: FamilyChart = {
  practice: RIVERSIDE,
  firstName: 'Ramón',
  lastName: 'Reyes',
  dateOfBirth: '1951-11-21',
  recordNumber: 'R-1003',
  relationship: 'dependent',
  demographics: {
    ...HOUSEHOLD,
    insurer: 'Evergreen Senior Plan',
    memberId: 'ESP-7730419',
    groupNumber: '1100',
    policyHolder: 'Ramón Reyes',
    holderRelationship: 'Self',
  },
};

/** In the order in which the guardian adds them. */
export const FAMILY_CHARTS = [MAYA, LEO, RAMON, MAYA_AT_HUDSON_ALLERGY];

/** Earlier than every past visit and message. */
export const SIGN_UP_DAYS_AGO = 180;

export const PAST_VISITS: (DemoVisit & { daysAgo: number; time: string })[] = [
  {
    chart: MAYA,
    providerName: 'Dr. Amara Osei',
    reason: 'Annual checkup',
    daysAgo: 154,
    time: '09:20',
  },
  { chart: LEO, providerName: 'Dr. Priya Raman', reason: 'Flu shot', daysAgo: 84, time: '15:40' },
  {
    chart: MAYA_AT_HUDSON_ALLERGY,
    providerName: 'Dr. Zoë Marchetti',
    reason: 'Allergy testing',
    daysAgo: 42,
    time: '14:00',
  },
  {
    chart: RAMON,
    providerName: 'Dr. Wei Zhang',
    reason: 'Blood pressure check',
    daysAgo: 28,
    time: '11:00',
  },
  {
    chart: MAYA,
    providerName: 'Dr. Amara Osei',
    reason: 'Earache and fever',
    daysAgo: 14,
    time: '08:40',
  },
];

export const PENDING_REQUEST: DemoVisit & { preferredDaysAhead: number[] } = {
  chart: LEO,
  providerName: 'Dr. Priya Raman',
  reason: 'Checkup and forms for preschool',
  preferredDaysAhead: [7, 14],
};
