import { InvalidRowError } from '../../errors';
import type { PatientRecord, PatientReference } from '../../records';
import { readRecordNumber, readSourceId } from '../values/identifiers';
import { findPersonName, readPersonName } from '../values/names';
import type { FieldValues } from '../values/text';
import { findRecordNumber, isCurrent, selectName, toValue } from './elements';
import type { FhirContext, Target } from './references';
import type { ResourceOf } from './schemas';

type Patient = ResourceOf<'Patient'>;

const LOWEST_RANK = Number.MAX_SAFE_INTEGER;

function getNameValues(patient: Patient, today: string): FieldValues {
  const name = selectName(patient.name, today);
  return {
    firstName: toValue('Patient.name.given', name?.given[0]),
    lastName: toValue('Patient.name.family', name?.family),
    fullName: toValue('Patient.name.text', name?.text),
  };
}

function getAddressValues(patient: Patient, today: string) {
  const addresses = patient.address.filter((address) => isCurrent(address, today));
  const address = addresses.find(({ use }) => use === 'home') ?? addresses[0];
  if (!address) return {};
  const [line1, ...otherLines] = address.line;
  return {
    line1: toValue('The street address', line1),
    line2: toValue('The second address line', line1 && otherLines.join(', ')),
    city: toValue('The city', address.city),
    region: toValue('The state', address.state),
    postalCode: toValue('The postal code', address.postalCode),
  };
}

function getContactValues(patient: Patient, today: string) {
  const contacts = patient.telecom
    .filter((contact) => contact.system && contact.value && isCurrent(contact, today))
    .sort((first, second) => (first.rank ?? LOWEST_RANK) - (second.rank ?? LOWEST_RANK));
  return {
    phone: toValue('The phone number', contacts.find(({ system }) => system !== 'email')?.value),
    email: toValue('The e-mail address', contacts.find(({ system }) => system === 'email')?.value),
  };
}

export function readPatient(
  patient: Patient,
  { dates, readDemographics, warnings }: FhirContext,
): PatientRecord {
  const values = {
    ...getAddressValues(patient, dates.today),
    ...getContactValues(patient, dates.today),
  };
  return {
    type: 'patient',
    sourceId: readSourceId(toValue('Patient.id', patient.id)),
    recordNumber: readRecordNumber(findRecordNumber(patient.identifier)),
    ...readPersonName(getNameValues(patient, dates.today)),
    dateOfBirth: dates.readBirthDate(toValue('Patient.birthDate', patient.birthDate)),
    deceased: patient.deceasedDateTime ? true : patient.deceasedBoolean,
    demographics: readDemographics(values, warnings),
  };
}

export function readPatientReference(
  { id, identifiers, resource }: Target,
  { dates }: FhirContext,
): PatientReference {
  const patient = resource?.resourceType === 'Patient' ? resource : undefined;
  const birthDate = toValue('Patient.birthDate', patient?.birthDate);
  const reference = {
    sourceId: readSourceId(toValue('Patient.id', id)),
    recordNumber: readRecordNumber(findRecordNumber(identifiers)),
    ...(patient && findPersonName(getNameValues(patient, dates.today))),
    dateOfBirth: birthDate && dates.readBirthDate(birthDate),
  };
  if (reference.sourceId || reference.recordNumber || (reference.lastName && birthDate)) {
    return reference;
  }
  throw new InvalidRowError('The reference to the patient has no id and no medical record number.');
}
