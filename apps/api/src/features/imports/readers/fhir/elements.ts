import type { Period } from '@medplum/fhirtypes';
import { cleanText, type SourceValue } from '../values/text';
import type { Concept, HumanName, Identifier } from './schemas';

const NPI_SYSTEMS = ['http://hl7.org/fhir/sid/us-npi', 'urn:oid:2.16.840.1.113883.4.6'];
/** Social security, driver's license and passport numbers, by URI or OID. */
const GOVERNMENT_SYSTEM = /\bssn\b|passport|driver|2\.16\.840\.1\.113883\.4\.(1|3|330)(\.|$)/i;
const GOVERNMENT_TYPES = ['SS', 'SB', 'DL', 'PPN'];
const RECORD_NUMBER_NAME = /\bmrns?\b|medical.?record/i;

export function toValue(label: string, text: string | undefined): SourceValue | undefined {
  return text === undefined ? undefined : { label, text: cleanText(text) };
}

export function hasCode(concept: Concept | undefined, codes: string[]): boolean {
  return concept?.coding.some(({ code = '' }) => codes.includes(code)) ?? false;
}

export function getConceptText(concept: Concept | undefined): string | undefined {
  return concept?.text ?? concept?.coding.find(({ display }) => display)?.display;
}

/** `period.end` is inclusive, and may be only a year or a month. */
export function isCurrent(
  { use, period }: { use?: string; period?: Period },
  today: string,
): boolean {
  const end = period?.end?.slice(0, today.length) ?? today;
  return use !== 'old' && end >= today.slice(0, end.length);
}

export function selectName(names: HumanName[], today: string): HumanName | undefined {
  const fullNames = names.filter(({ family, text }) => family ?? text);
  const currentNames = fullNames.filter((name) => name.use !== 'maiden' && isCurrent(name, today));
  return (
    currentNames.find(({ use }) => use === 'official') ??
    currentNames.find(({ use = 'usual' }) => use === 'usual') ??
    currentNames[0] ??
    fullNames[0]
  );
}

export function formatName(name: HumanName | undefined): string | undefined {
  if (!name?.family) return name?.text;
  return [...name.prefix, name.given[0], name.family].filter(Boolean).join(' ');
}

export function listStorableIdentifiers(identifiers: Identifier[]): Identifier[] {
  return identifiers.filter(
    ({ use, type, system = '', value }) =>
      value && use !== 'old' && !hasCode(type, GOVERNMENT_TYPES) && !GOVERNMENT_SYSTEM.test(system),
  );
}

/** An untyped identifier of an unknown system could be a national number, so it is not used. */
export function findRecordNumber(identifiers: Identifier[]): SourceValue | undefined {
  const candidates = listStorableIdentifiers(identifiers);
  const identifier =
    candidates.find(({ type }) => hasCode(type, ['MR'])) ??
    candidates.find(({ type, system }) =>
      RECORD_NUMBER_NAME.test([getConceptText(type), system].join(' ')),
    );
  return toValue('The record number', identifier?.value);
}

export function findNpi(identifiers: Identifier[]): SourceValue | undefined {
  const identifier = identifiers.find(
    ({ type, system = '' }) => NPI_SYSTEMS.includes(system) || hasCode(type, ['NPI']),
  );
  return toValue('Practitioner.identifier', identifier?.value);
}
