import { type DemoChart, type DemoVisit, MAYA } from './family';
import { RIVERSIDE } from './practices';

export const CHECK_IN_VISIT: DemoVisit = {
  chart: MAYA,
  providerName: 'Dr. Amara Osei',
  reason: 'Ear infection follow-up',
};

export const PREREGISTRATION_VISIT: DemoVisit = {
  chart: MAYA,
  providerName: 'Dr. Priya Raman',
  reason: 'Hearing and vision screening',
};

export interface DeskVisit extends DemoVisit {
  /** What the front desk has already done, if the visit has started. */
  staffAction?: 'checkin' | 'complete';
}

function defineChart(
  firstName: string,
  lastName: string,
  dateOfBirth: string,
  recordNumber: string,
): DemoChart {
  return { practice: RIVERSIDE, firstName, lastName, dateOfBirth, recordNumber };
}

/** Today's visits at Riverside, in order. */
export const DESK_VISITS: DeskVisit[] = [
  {
    chart: defineChart('Walter', 'Brandt', '1949-03-02', 'R-2001'),
    providerName: 'Dr. Wei Zhang',
    reason: 'Medication review',
    staffAction: 'complete',
  },
  {
    chart: defineChart('Aaliyah', 'Coleman', '1991-07-19', 'R-2002'),
    providerName: 'Dr. José Álvarez',
    reason: 'Migraines',
    staffAction: 'checkin',
  },
  {
    chart: defineChart('Minh', 'Trần', '1984-11-30', 'R-2003'),
    providerName: 'Dr. Hannah Lindqvist',
    reason: 'Lab results',
    staffAction: 'checkin',
  },
  {
    chart: defineChart('Oliver', 'Kowalski', '2022-02-14', 'R-2004'),
    providerName: 'Dr. Priya Raman',
    reason: 'Fever and cough',
  },
  {
    chart: defineChart('Fatima', 'Siddiqui', '1976-05-08', 'R-2005'),
    providerName: 'Renée Thibault, NP',
    reason: 'Blood pressure check',
  },
  {
    chart: defineChart('Seán', 'O’Connell', '1962-09-23', 'R-2006'),
    providerName: 'Dr. Hannah Lindqvist',
    reason: 'Diabetes follow-up',
  },
  {
    chart: defineChart('Gloria', 'Washington', '1941-12-05', 'R-2007'),
    providerName: 'Dr. Wei Zhang',
    reason: 'Dizziness',
  },
  {
    chart: defineChart('Noah', 'Goldberg', '2016-08-27', 'R-2008'),
    providerName: 'Dr. Priya Raman',
    reason: 'Sports physical',
  },
  {
    chart: defineChart('María José', 'Núñez', '1998-01-16', 'R-2009'),
    providerName: 'Dr. José Álvarez',
    reason: 'Annual physical',
  },
  {
    chart: defineChart('Dmitri', 'Volkov', '1970-04-11', 'R-2010'),
    providerName: 'Renée Thibault, NP',
    reason: 'Lower back pain',
  },
  {
    chart: defineChart('Hana', 'Sato', '2024-06-03', 'R-2011'),
    providerName: 'Dr. Priya Raman',
    reason: 'Vaccinations',
  },
  {
    chart: defineChart('Kwame', 'Mensah', '1987-10-09', 'R-2012'),
    providerName: 'Dr. José Álvarez',
    reason: 'Sprained ankle',
  },
];
