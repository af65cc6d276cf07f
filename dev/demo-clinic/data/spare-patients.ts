/** Patients without an account or any history. The list repeats once all have been claimed. */
export const SPARE_PATIENTS = [
  { firstName: 'Jordan', lastName: 'Ellis', dateOfBirth: '1989-02-17' },
  { firstName: 'Nora', lastName: 'Ellis', dateOfBirth: '2020-10-06' },
  { firstName: 'Arthur', lastName: 'Okafor', dateOfBirth: '1956-06-29' },
  { firstName: 'Camille', lastName: 'Laurent', dateOfBirth: '1994-12-01' },
  { firstName: 'Theo', lastName: 'Laurent', dateOfBirth: '2023-03-22' },
  { firstName: 'Yusuf', lastName: 'Demir', dateOfBirth: '1978-08-13' },
];
