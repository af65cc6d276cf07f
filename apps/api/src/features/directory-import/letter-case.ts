import { nameCase } from '@foundernest/namecase';
import { toNameCase } from '../imports/readers/values/names';

/** With these rules on, the surnames Ma and Li would be read as a degree and a numeral. */
const SURNAME_OPTIONS = { lazy: false, postnominal: false, roman: false };
/** No rule of `nameCase`, which is slow for millions of calls, applies to these. */
const PLAIN_SURNAME = /^(?!MA?C)[A-Z]+$/;
/** A word without a vowel is an initialism, such as NW or LLC, unless it is a contraction. */
const INITIALISM =
  /^([b-df-hj-np-tv-xz]+|ne|se|us|usa|po|apo|fpo|afb|pa|do|od|va|ny|nyu|ucla|ucsf|mri|ems|er)$/i;
const CONTRACTION =
  /^(bldg|blvd|ct|ctr|dr|fl|flr|ft|hts|jr|ln|ltd|mc|mt|pl|plz|rd|rm|rt|sq|sr|st|trl)$/i;
const MIXED_CASE_CREDENTIALS = ['AuD', 'DrPH', 'EdD', 'MEd', 'PharmD', 'PhD', 'PsyD', 'RPh'];

export function formatSurname(surname: string): string {
  if (PLAIN_SURNAME.test(surname)) return surname.charAt(0) + surname.slice(1).toLowerCase();
  // `nameCase` lowercases particles, even where one is the whole surname, as in Le or Das.
  return nameCase(surname, SURNAME_OPTIONS).replace(/^.|[ -].(?=[^ -]*$)/g, (initial) =>
    initial.toUpperCase(),
  );
}

/** Formats a street or an organization: "7410 NW 19TH DR" gives "7410 NW 19th Dr". */
export function formatTitle(text: string): string {
  return toNameCase(text)
    .replace(/[\p{L}']+/gu, (word) =>
      INITIALISM.test(word) && !CONTRACTION.test(word) ? word.toUpperCase() : word,
    )
    .replace(/\d(st|nd|rd|th)\b| (and|at|for|of|the)(?= )/gi, (match) => match.toLowerCase());
}

/** "M. D., PH.D." gives "MD" and "PhD". */
export function splitCredentials(text: string): string[] {
  return text
    .toUpperCase()
    .replace(/\b([A-Z]|PH|PSY|PHARM)\.? (?=[A-Z]\b(?!\.[A-Z]))/g, '$1.')
    .replaceAll('.', '')
    .split(/[ ,;/]+/)
    .filter((credential) => credential !== '')
    .map(
      (credential) =>
        MIXED_CASE_CREDENTIALS.find((known) => known.toUpperCase() === credential) ?? credential,
    );
}
