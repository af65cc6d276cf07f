import { formatInviteCode } from '@portal/domain';
import { DEMO_PASSWORD, DESK_MEMBER, GUARDIAN, MANAGER } from './demo-clinic/data/accounts';
import type { SpareInvite } from './demo-clinic/spare-invites';
import type { DevServer } from './servers';

const LABEL_WIDTH = 20;

function formatSection(title: string, rows: [label: string, value: string][]): string {
  const lines = rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  return [title, ...lines].join('\n');
}

export function formatSummary(servers: DevServer[], spareInvites: SpareInvite[]): string {
  const sections = [
    formatSection(
      'The patient portal is running.',
      servers.flatMap(({ links }) => Object.entries(links)),
    ),
    formatSection('Sign in to the patient app:', [
      ['Guardian', GUARDIAN.email],
      ['Password', DEMO_PASSWORD],
    ]),
    formatSection(
      'Or create an account with an invite code:',
      spareInvites.map(({ patientName, code }) => [patientName, formatInviteCode(code)]),
    ),
    formatSection('Sign in to the staff console:', [
      ['Front desk', DESK_MEMBER.email],
      ['Manager', MANAGER.email],
      ['Password', DEMO_PASSWORD],
    ]),
    'Press Ctrl-C to stop.',
  ];
  return `\n${sections.join('\n\n')}\n`;
}
