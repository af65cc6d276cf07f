import { iterateWithoutBlocking } from '../../batches';
import type { RowContext } from '../row-reader';
import { findNpi, findRecordNumber } from './elements';
import type { Entry } from './parse-entries';
import type { Identifier, Reference, Resource } from './schemas';

/** What a reference says about its target, with the resource if the file holds it. */
export interface Target {
  resourceType?: string;
  id?: string;
  identifiers: Identifier[];
  display?: string;
  resource?: Resource;
}

export interface FhirContext extends RowContext {
  resolveReference: (reference: Reference) => Target;
}

/** Resources by every key that can refer to them. An identifier that several share holds null. */
export type ResourceIndex = Map<string, Resource | null>;

const LITERAL_REFERENCE = /(?:^|\/)([A-Z][A-Za-z]+)\/([^/?]+)(?:\/_history\/[^/]+)?$/;
const CONDITIONAL_REFERENCE = /^([A-Z][A-Za-z]+)\?(.*)$/;

function getIdentifierKey({ system = '', value = '' }: Identifier, resourceType = ''): string {
  return `${resourceType}?${system}|${value}`;
}

export async function indexResources(entries: Entry[]): Promise<ResourceIndex> {
  const index: ResourceIndex = new Map();
  for await (const { fullUrl, resource } of iterateWithoutBlocking(entries)) {
    if (!resource) continue;
    if (fullUrl) index.set(fullUrl, resource);
    if (resource.id) index.set(`${resource.resourceType}/${resource.id}`, resource);
    for (const identifier of resource.identifier.filter(({ value }) => value)) {
      const key = getIdentifierKey(identifier, resource.resourceType);
      index.set(key, index.has(key) ? null : resource);
    }
  }
  return index;
}

function parseReference({ reference = '', type, identifier, display }: Reference): Target {
  const [, searchedType, query] = CONDITIONAL_REFERENCE.exec(reference) ?? [];
  if (searchedType) {
    const token = new URLSearchParams(query).get('identifier') ?? '';
    const [value, system] = token.split('|').reverse();
    return { resourceType: searchedType, identifiers: [{ system, value }], display };
  }
  const [, resourceType = type, id = /^urn:uuid:(.+)/.exec(reference)?.[1]] =
    LITERAL_REFERENCE.exec(reference) ?? [];
  const identifiers = identifier ? [identifier] : [];
  return { resourceType: resourceType ?? inferType(identifiers), id, identifiers, display };
}

function inferType(identifiers: Identifier[]): string | undefined {
  if (findNpi(identifiers)) return 'Practitioner';
  return findRecordNumber(identifiers) && 'Patient';
}

export function resolveReference(
  reference: Reference,
  index: ResourceIndex,
  contained: Resource[] = [],
): Target {
  const target = parseReference(reference);
  const url = reference.reference ?? '';
  const isContained = url.startsWith('#');
  const keys = [
    url,
    [target.resourceType, target.id].join('/'),
    ...target.identifiers.map((identifier) => getIdentifierKey(identifier, target.resourceType)),
  ];
  const resource = isContained
    ? contained.find(({ id }) => id === url.slice(1))
    : keys.map((key) => index.get(key)).find(Boolean);
  if (!resource) return target;
  return {
    resourceType: resource.resourceType,
    // The id of a contained resource is unique only within its container.
    id: isContained ? undefined : resource.id,
    identifiers: resource.identifier,
    display: target.display,
    resource,
  };
}
