import { defineStaffListCase } from './case-builders';

const reportCase = defineStaffListCase(
  () => ({ query: { from: '2027-02-01', to: '2027-02-28', interval: 'week' } }),
  { hasPatientData: false },
);

export const REPORT_CASES = {
  'GET /staff/reports': reportCase,
  'GET /staff/reports/export': reportCase,
};
