export const VALID_CARD = {
  bin: '004821',
  pcn: 'RXSAVE',
  group: 'RFC200',
  memberId: '0730418826',
  helpText: 'Pharmacy help desk: 800-555-0123.',
};

export function issueCard(clinic, chartId, overrides = {}) {
  return clinic.staff.put(`/staff/patients/${chartId}/discount-card`, {
    ...VALID_CARD,
    ...overrides,
  });
}
