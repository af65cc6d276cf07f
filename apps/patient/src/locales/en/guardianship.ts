import type { Relationship } from '@portal/domain';

export const guardianship = {
  title: 'Who has access',
  intro: 'These people can see your record in the app and act for you.',
  emptyTitle: 'Only you have access',
  empty: 'To give someone access in the app, ask the office for an invite code.',
  unavailableTitle: 'Ask the office',
  unavailable:
    "Only an adult patient can see who has access to their own record. The office can help with {{name}}'s.",
  relationships: {
    self: 'Another account in your name',
    child: 'Parent or guardian',
    dependent: 'Caregiver',
    other: 'Authorized person',
  } satisfies Record<Relationship, string>,
  since: '{{practice}}, since {{date}}',
  revoke: 'Remove access',
  revokeSpoken: 'Remove access for {{email}}',
  revokeTitle: 'Remove access?',
  revokeEffect:
    "{{email}} will lose access to {{name}}'s record at {{practice}} right away. To get it back, they need a new invite code from the office.",
  confirmRevoke: 'Yes, remove access',
  keep: 'Keep access',
  revoked: "{{email}} no longer has access to {{name}}'s record at {{practice}}.",
  endingTitle: "Your access to {{name}}'s record ends on {{date}}",
  ending:
    "{{practice}} ends a guardian's access on that birthday. Ask the office for an invite code for {{name}}'s own account, or whether you can keep access.",
} as const;
