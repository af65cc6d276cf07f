import { MAX_NAME_LENGTH } from '@portal/domain';
import { InvalidRowError } from '../../imports/readers/errors';
import { readText } from '../../imports/readers/values/text';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns `text`, or rejects the row with a reason that names `label`. */
export function requireText(label: string, text: string): string {
  if (!readText({ label, text }, MAX_NAME_LENGTH)) throw new InvalidRowError(`${label} is empty.`);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new InvalidRowError(`${label} has an undecodable character. Save the file as UTF-8.`);
  }
  return text;
}
