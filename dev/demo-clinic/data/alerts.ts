import type { NewBroadcast } from '@portal/domain';
import { type DemoPractice, HUDSON_ALLERGY, RIVERSIDE } from './practices';

interface DemoAlert extends NewBroadcast {
  practice: DemoPractice;
  daysAgo: number;
}

export const ALERTS: DemoAlert[] = [
  {
    practice: RIVERSIDE,
    daysAgo: 12,
    severity: 'info',
    title: 'Walk-in flu shots on Saturdays',
    body: 'Come in any Saturday this month between 9 AM and noon. You need no appointment. Please bring your insurance card.',
  },
  {
    practice: HUDSON_ALLERGY,
    daysAgo: 3,
    severity: 'advisory',
    title: 'Poor air quality this week',
    body: 'Smoke may make asthma worse this week. Keep windows closed and carry your rescue inhaler. Call us if you need it more often than usual.',
  },
  {
    practice: RIVERSIDE,
    daysAgo: 1,
    severity: 'urgent',
    title: 'Measles exposure notice',
    body: 'A person with measles was in our waiting room last Monday between 9 and 11 AM.\n\nIf you were here then, please call us today. If you have a fever or a rash, call before you come in.',
  },
];
