import type { ResourceType } from '@medplum/fhirtypes';

/** `key` identifies the item within `resourceType`. A FHIR id cannot contain an underscore. */
export function buildIdentity<Type extends ResourceType>(resourceType: Type, key: string) {
  return { resourceType, id: key.replaceAll('_', '-') };
}

export function buildReference(resourceType: ResourceType, key: string, display?: string) {
  return { reference: `${resourceType}/${buildIdentity(resourceType, key).id}`, display };
}
