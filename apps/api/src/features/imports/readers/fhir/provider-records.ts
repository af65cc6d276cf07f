import { InvalidRowError } from '../../errors';
import type { ProviderRecord, ProviderReference } from '../../records';
import { readNpi, readSourceId } from '../values/identifiers';
import { readProviderName, readSpecialty } from '../values/names';
import { findNpi, formatName, getConceptText, selectName, toValue } from './elements';
import type { FhirContext, Target } from './references';
import type { ResourceOf } from './schemas';

export function readProviderReference(
  { id, identifiers, display, resource, resourceType }: Target,
  { dates, warnings }: FhirContext,
): ProviderReference {
  const names = resource?.resourceType === 'Practitioner' ? resource.name : [];
  const name = formatName(selectName(names, dates.today)) ?? display;
  const sourceId = readSourceId(toValue('Practitioner.id', id));
  const reference = {
    ...(resourceType === 'PractitionerRole' ? { roleSourceId: sourceId } : { sourceId }),
    npi: readNpi(findNpi(identifiers), warnings),
    name: readProviderName(toValue('Practitioner.name', name)),
  };
  if (Object.values(reference).some(Boolean)) return reference;
  throw new InvalidRowError('The practitioner has no id, NPI or name.');
}

export function readPractitioner(
  resource: ResourceOf<'Practitioner'>,
  context: FhirContext,
): ProviderRecord {
  const target = { id: resource.id, identifiers: resource.identifier, resource };
  const reference = readProviderReference(target, context);
  if (!reference.name) throw new InvalidRowError('Practitioner.name is missing.');
  return { type: 'provider', ...reference, active: resource.active };
}

/** An inactive role is skipped, because its practitioner may hold another. */
export function readPractitionerRole(
  role: ResourceOf<'PractitionerRole'>,
  context: FhirContext,
): ProviderRecord | undefined {
  if (role.active === false || !role.practitioner) return undefined;
  const specialty = role.specialty.map(getConceptText).find(Boolean);
  return {
    type: 'provider',
    ...readProviderReference(context.resolveReference(role.practitioner), context),
    roleSourceId: readSourceId(toValue('PractitionerRole.id', role.id)),
    specialty: readSpecialty(toValue('PractitionerRole.specialty', specialty)),
  };
}
