import type { ActorKind } from '@portal/domain';

export const audit = {
  title: 'Who viewed this record',
  intro:
    "These are the times that someone else opened {{name}}'s record, or saw it in a list such as the day's schedule. If one looks wrong, call the office.",
  emptyTitle: 'No one else has viewed it',
  viewers: {
    patient: 'Another person with access',
    staff: 'A staff member',
    key: "The office's computer system",
    operator: "The app's support team",
    system: 'An automatic process',
  } satisfies Record<ActorKind, string>,
  staffAt: 'Staff at {{practice}}',
  recordAt: 'Viewed the record kept by {{practice}}',
} as const;
