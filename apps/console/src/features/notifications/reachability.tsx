import { Alert } from '@mantine/core';
import type { Reachability } from '@portal/domain';
import { BellOff } from 'lucide-react';
import cellClasses from '../../ui/cell.module.css';

const WORDING = {
  no_account: {
    label: 'No account',
    explanation: 'Nobody has an app account for this patient. Call instead, or issue an invite.',
  },
  deceased: {
    label: 'Deceased',
    explanation: 'An import marked this patient as deceased. No notifications or invites are sent.',
  },
  no_channel: {
    label: 'No reminders',
    explanation:
      'No account for this patient has notifications on a phone or a verified e-mail. Call instead, and ask them to verify their e-mail in the app.',
  },
};

interface ReachabilityProps {
  reachability: Reachability;
}

export function UnreachableMark({ reachability }: ReachabilityProps) {
  if (reachability === 'reachable') return null;
  const { label, explanation } = WORDING[reachability];
  return (
    <div className={cellClasses.mark} title={explanation}>
      <BellOff size={14} />
      {label}
    </div>
  );
}

export function UnreachableAlert({ reachability }: ReachabilityProps) {
  if (reachability === 'reachable') return null;
  return (
    <Alert role="note" color="yellow" icon={<BellOff />} title="Reminders and notices reach nobody">
      {WORDING[reachability].explanation}
    </Alert>
  );
}
