import type { PatientDocument } from '@portal/domain';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Text } from '../../ui/text';

/** The practice that sent the document, and the day. */
export function DocumentOrigin({ document: { practice, sentAt } }: { document: PatientDocument }) {
  const day = useDateFormatter().formatDay(sentAt, practice.timeZone, 'shortDay');
  return <Text variant="small" color="muted">{`${practice.name} · ${day}`}</Text>;
}
