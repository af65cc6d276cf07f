import { MAX_NAME_LENGTH } from '@portal/domain';
import { InvalidRowError } from '../../errors';
import { type FieldValues, readText, type SourceValue } from './text';

export interface PersonName {
  firstName: string;
  lastName: string;
}

const ABBREVIATION = /^(ii|iii|iv|md|np|rn|dds|dmd|dpm|fnp|aprn|ent|ob|gyn|obgyn|gi)$/;
const TITLE = /^(mr|mrs|ms|miss|mx|dr)\.? /i;
const GENERATION_SUFFIX = /,? (jr\.?|sr\.?|ii|iii|iv)(?=,|$)/i;
const MIDDLE_INITIALS = /(?<=\p{L}{2})( \p{L}\.?)+$/u;
const SURNAME_PARTICLE = /^(al|bin|da|de|del|della|den|der|di|dos|du|el|la|le|st\.?|ter|van|von)$/i;
/** One character of family name, then the given name, without a space. */
const EAST_ASIAN_NAME = /^([\p{sc=Han}\p{sc=Hangul}])([\p{sc=Han}\p{sc=Hangul}]{1,2})$/u;
/** Do and Pa are also names, so they match only in uppercase, and not as one of the first two words. */
const CREDENTIALS =
  /,? (M\.?D\.?|D\.O\.|Ph\.?D\.?|PA-C|[FD]?NP(-B?C)?|APRN|RN|CNM|DDS|DMD|DPM|MPH|LCSW|(?<=\S \S+ )(DO|PA))(?=[, ]|$)/g;
const ORGANIZATION_WORD =
  /\b(associates|care|center|centre|clinic|corporation|group|health|healthcare|hospice|hospital|inc|llc|medical|medicine|pharmacy|practice|services)\b/i;

export function isOrganizationName(name: string): boolean {
  return ORGANIZATION_WORD.test(name);
}

/** Gives all-uppercase or all-lowercase text ordinary letter case, and keeps mixed case. */
export function toNameCase(text: string): string {
  if (text !== text.toUpperCase() && text !== text.toLowerCase()) return text;
  return text.toLowerCase().replace(/[\p{L}\p{M}]+('s\b)?/gu, (word) => {
    if (ABBREVIATION.test(word)) return word.toUpperCase();
    return word.replace(/^.|(?<=^mc)./gu, (letter) => letter.toUpperCase());
  });
}

function splitGivenAndFamily(name: string): (string | undefined)[] {
  const familyFirst = name.includes(',') ? name.split(',') : EAST_ASIAN_NAME.exec(name)?.slice(1);
  if (familyFirst) return [familyFirst[1]?.trim().replace(TITLE, ''), familyFirst[0]?.trim()];
  const words = name.replace(TITLE, '').split(' ');
  const familyIndex = words.findIndex(
    (word, index) => index === words.length - 1 || (index > 0 && SURNAME_PARTICLE.test(word)),
  );
  return [words.slice(0, familyIndex).join(' '), words.slice(familyIndex).join(' ')];
}

/** Splits "Last, First" or "First Last". */
function splitFullName(fullName: string): Partial<PersonName> {
  const suffix = GENERATION_SUFFIX.exec(fullName)?.[1];
  const [given, family] = splitGivenAndFamily(fullName.replace(GENERATION_SUFFIX, ''));
  return {
    firstName: given?.replace(MIDDLE_INITIALS, ''),
    lastName: family && suffix ? `${family} ${suffix}` : family,
  };
}

export function findPersonName(values: FieldValues): PersonName | undefined {
  const parts = {
    firstName: readText(values.firstName, MAX_NAME_LENGTH),
    lastName: readText(values.lastName, MAX_NAME_LENGTH),
  };
  const { firstName, lastName } =
    parts.firstName && parts.lastName
      ? parts
      : splitFullName(readText(values.fullName, MAX_NAME_LENGTH) ?? '');
  if (!firstName || !lastName) return undefined;
  return { firstName: toNameCase(firstName), lastName: toNameCase(lastName) };
}

export function readPersonName(values: FieldValues): PersonName {
  const name = findPersonName(values);
  if (name) return name;
  const emptyPart = [values.firstName, values.lastName].find((value) => value?.text === '');
  throw new InvalidRowError(
    emptyPart ? `${emptyPart.label} is empty.` : 'The patient needs both a first and a last name.',
  );
}

/** Returns the name in display order: "SMITH MD, JOHN" gives "John Smith, MD". */
export function readProviderName(value: SourceValue | undefined): string | undefined {
  const text = readText(value, MAX_NAME_LENGTH);
  if (!value || !text) return undefined;
  const credentials = Array.from(text.matchAll(CREDENTIALS), (match) => match[1]);
  const name = toNameCase(text.replace(CREDENTIALS, ''));
  const suffix = GENERATION_SUFFIX.exec(name)?.[1];
  const [head = '', ...tail] = name.replace(GENERATION_SUFFIX, '').split(/ ?, ?/);
  const hasOtherCredential = head.includes(' ') && /^\S*[A-Z]\.?$/.test(tail[0] ?? '');
  const given = hasOtherCredential ? undefined : tail.shift();
  const displayName = [given, head, suffix].filter(Boolean).join(' ');
  const fullText = [displayName, ...tail, ...credentials].filter(Boolean).join(', ');
  return readText({ label: value.label, text: fullText }, MAX_NAME_LENGTH);
}

export function readSpecialty(value: SourceValue | undefined): string | undefined {
  const text = readText(value, MAX_NAME_LENGTH);
  return text && toNameCase(text);
}
