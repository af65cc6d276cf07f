import { type Chart, toWallTime } from '@portal/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { charts } from '../../db/schema/patients';
import { foldText } from '../../db/text-search';
import { ApiError, InvalidInputError } from '../../http/api-error';

/** Compares the birth date and the name, without regard to letter case or accents. */
export function isSamePerson(
  person: Pick<Chart, 'firstName' | 'lastName' | 'dateOfBirth'>,
): SQL<boolean> {
  return sql<boolean>`${and(
    eq(charts.dateOfBirth, person.dateOfBirth),
    eq(foldText(charts.firstName), foldText(person.firstName)),
    eq(foldText(charts.lastName), foldText(person.lastName)),
  )}`;
}

export function assertBirthDateReached(dateOfBirth: string, timeZone: string, now: Date): void {
  if (dateOfBirth > toWallTime(now, timeZone).date) {
    throw new InvalidInputError([{ field: 'dateOfBirth', code: 'future_date' }]);
  }
}

export function createRecordNumberError(): ApiError {
  return new ApiError('record_number_taken', 'recordNumber belongs to another patient.');
}
