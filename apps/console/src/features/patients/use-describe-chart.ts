import type { Chart } from '@portal/domain';
import { useDateFormatter } from '../../wording/use-date-formatter';

/** Describes what tells namesakes apart: "Born Jan 1, 2018 · Record 4471". */
export function useDescribeChart(): (chart: Chart) => string {
  const { formatPlainDate } = useDateFormatter();
  return ({ dateOfBirth, recordNumber, deceased }) =>
    [
      `Born ${formatPlainDate(dateOfBirth)}`,
      recordNumber && `Record ${recordNumber}`,
      deceased && 'Deceased',
    ]
      .filter(Boolean)
      .join(' · ');
}
