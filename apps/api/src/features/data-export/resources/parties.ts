import type { Organization, Patient, Practitioner } from '@medplum/fhirtypes';
import type { Appointment, Chart, Demographics, Practice } from '@portal/domain';
import { buildIdentity, buildReference } from '../references';
import type { Identified } from '../serialize-bundle';

function buildContactPoints(system: 'phone' | 'email', value: string) {
  return value ? [{ system, value }] : [];
}

export function buildOrganization(practice: Practice): Identified<Organization> {
  return {
    ...buildIdentity('Organization', practice.id),
    name: practice.name,
    telecom: buildContactPoints('phone', practice.phone),
    address: [{ line: [practice.address], city: practice.city, country: practice.country }],
  };
}

/** Omits the record number and the deceased mark, which only staff see. */
export function buildPatient(chart: Chart, demographics: Demographics): Identified<Patient> {
  const { line1, line2, city, region, postalCode } = demographics.address;
  return {
    ...buildIdentity('Patient', chart.id),
    name: [{ family: chart.lastName, given: [chart.firstName] }],
    birthDate: chart.dateOfBirth,
    telecom: [
      ...buildContactPoints('phone', demographics.phone),
      ...buildContactPoints('email', demographics.email),
    ],
    address: [{ line: [line1, line2], city, state: region, postalCode }],
    managingOrganization: buildReference('Organization', demographics.practiceId),
  };
}

export function buildPractitioner({ providerId, provider }: Appointment): Identified<Practitioner> {
  return {
    ...buildIdentity('Practitioner', providerId),
    name: [{ text: provider.name }],
  };
}
