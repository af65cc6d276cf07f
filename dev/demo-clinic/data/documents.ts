import type { PdfPage } from '../create-pdf';
import { type DemoChart, LEO, MAYA, MAYA_AT_HUDSON_ALLERGY, RAMON } from './family';

export interface DemoDocument {
  chart: DemoChart;
  title: string;
  daysAgo: number;
  isUnread?: boolean;
  content:
    | { kind: 'note'; body: string }
    | { kind: 'link'; url: string }
    | { kind: 'pdf'; pages: PdfPage[] };
}

export const DOCUMENTS: DemoDocument[] = [
  {
    chart: MAYA,
    title: 'Healthy sleep',
    daysAgo: 12,
    content: { kind: 'link', url: 'https://medlineplus.gov/healthysleep.html' },
  },
  {
    chart: MAYA_AT_HUDSON_ALLERGY,
    title: 'Getting ready for pollen season',
    daysAgo: 3,
    isUnread: true,
    content: {
      kind: 'pdf',
      pages: [
        {
          heading: 'Getting ready for pollen season',
          lines: [
            '1. Check the pollen forecast each morning.',
            '2. Keep windows closed on dry, windy days.',
            '3. Change clothes after playing outside.',
            '4. Wash hair before bed.',
            '5. Dry laundry indoors.',
          ],
        },
        {
          heading: 'Before your next visit',
          lines: [
            '1. Write down the days with symptoms.',
            '2. Bring every medicine in its box.',
            '3. Bring any forms that the school needs.',
          ],
        },
      ],
    },
  },
  {
    chart: MAYA,
    title: 'School health form is ready',
    daysAgo: 1,
    isUnread: true,
    content: {
      kind: 'note',
      body: 'Maya’s school health form is signed. You can pick it up at the front desk on weekdays from 8 AM to 5 PM.',
    },
  },
  {
    chart: LEO,
    title: 'What to bring to a checkup',
    daysAgo: 6,
    content: {
      kind: 'note',
      body: 'Please bring Leo’s vaccination card, your insurance card and a list of your questions.',
    },
  },
  {
    chart: RAMON,
    title: 'Measuring blood pressure at home',
    daysAgo: 8,
    content: {
      kind: 'pdf',
      pages: [
        {
          heading: 'Measuring blood pressure at home',
          lines: [
            '1. Sit quietly for five minutes first.',
            '2. Rest your arm on a table, level with your heart.',
            '3. Take two readings, one minute apart.',
            '4. Write both down and bring them to your visit.',
          ],
        },
      ],
    },
  },
];
