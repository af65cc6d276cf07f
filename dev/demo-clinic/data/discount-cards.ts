import type { DiscountCardInput } from '@portal/domain';
import { type DemoChart, MAYA, RAMON } from './family';

const PROGRAM = {
  bin: '004821',
  pcn: 'RXSAVE',
  group: 'RFC200',
  helpText: 'Pharmacists can call the help desk at 800-555-0123.',
};

/** Leo has no card, which shows the empty state. */
export const DISCOUNT_CARDS: (DiscountCardInput & { chart: DemoChart })[] = [
  { ...PROGRAM, chart: MAYA, memberId: '7730418826' },
  { ...PROGRAM, chart: RAMON, memberId: '0041927753' },
];
