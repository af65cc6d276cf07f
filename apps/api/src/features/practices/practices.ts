import { type NewPractice, normalizePhone, type Practice } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { authorizeOperator } from '../../access/operator-access';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { practices } from '../../db/schema/practices';
import { getOnlyRow } from '../../db/statements';
import { InvalidInputError } from '../../http/api-error';
import { toAddressKeys } from './address-keys';
import { assertDatabaseTimeZone } from './time-zone';

/** The fields of a practice that patients see. */
export const practiceColumns = {
  id: practices.id,
  name: practices.name,
  address: practices.address,
  city: practices.city,
  phone: practices.phone,
  timeZone: practices.timeZone,
  country: practices.country,
  subscribed: practices.subscribed,
  checkinWindowMinutes: practices.checkinWindowMinutes,
  officeHours: practices.officeHours,
  replyTime: practices.replyTime,
};

export async function getPractice(db: Database, practiceId: string): Promise<Practice> {
  return getOnlyRow(
    await db.select(practiceColumns).from(practices).where(eq(practices.id, practiceId)),
  );
}

export function parsePhone(input: string, country: string): string {
  const phone = normalizePhone(input, country);
  if (!phone) throw new InvalidInputError([{ field: 'phone', code: 'invalid_phone' }]);
  return phone;
}

export async function addPractice(
  db: Database,
  practice: NewPractice,
  now: Date,
): Promise<{ id: string }> {
  const phone = parsePhone(practice.phone, practice.country);
  await assertDatabaseTimeZone(db, practice.timeZone);
  const { buildingKey } = toAddressKeys(practice);
  const id = createId('practice');
  await db.transaction(async (transaction) => {
    await transaction.insert(practices).values({ ...practice, id, phone, buildingKey });
    const scope = await authorizeOperator(transaction, id, now);
    await recordChange(transaction, scope, 'practice.create', id);
  });
  return { id };
}

export function setLicense(
  db: Database,
  scope: PracticeScope,
  subscribed: boolean,
): Promise<Practice> {
  const { practiceId } = scope;
  return db.transaction(async (transaction) => {
    await transaction.update(practices).set({ subscribed }).where(eq(practices.id, practiceId));
    await recordChange(transaction, scope, 'practice.setLicense', practiceId);
    return getPractice(transaction, practiceId);
  });
}
