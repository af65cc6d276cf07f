import { Badge } from '@mantine/core';
import type { Severity } from '@portal/domain';

export const SEVERITY_DISPLAY = {
  info: { label: 'Information', color: 'teal', hint: 'News, such as changed hours.' },
  advisory: {
    label: 'Advisory',
    color: 'yellow',
    hint: 'Health advice that patients should act on.',
  },
  urgent: {
    label: 'Urgent',
    color: 'red',
    hint: 'Notifies everyone, even people who turned alerts off.',
  },
} satisfies Record<Severity, { label: string; color: string; hint: string }>;

export function SeverityBadge({ severity }: { severity: Severity }) {
  const { label, color } = SEVERITY_DISPLAY[severity];
  return <Badge color={color}>{label}</Badge>;
}
