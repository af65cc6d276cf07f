export const discountCard = {
  title: 'Discount card',
  fields: { bin: 'BIN', pcn: 'PCN', group: 'Group', memberId: 'Member ID' },
  fieldSpoken: '{{label}}: {{value}}',
  noValue: 'None',
  howToUse: 'How to use',
  instructions:
    'Show this screen at a participating pharmacy. It works without a connection. This card is not insurance.',
  issuedBy: 'Issued by {{practice}}',
  emptyTitle: 'No card issued yet',
  empty: 'Ask the office about a prescription discount card for {{name}}.',
} as const;
