import type { PracticeSettings, PracticeUpdate } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { practices } from '../../db/schema/practices';
import { getOnlyRow } from '../../db/statements';
import { assertVersion } from '../../http/version-check';
import { rescheduleCheckInReminders } from '../notifications/check-in-reminders';
import { updateChildGrantEnds } from '../patients/child-grant-ends';
import { toAddressKeys } from './address-keys';
import { parsePhone, practiceColumns } from './practices';
import { assertDatabaseTimeZone } from './time-zone';

function selectSettings(db: Database, { practiceId }: PracticeScope) {
  const { childAccessEndAge, requireTwoStep, version } = practices;
  return db
    .select({ ...practiceColumns, childAccessEndAge, requireTwoStep, version })
    .from(practices)
    .where(eq(practices.id, practiceId));
}

export async function getSettings(db: Database, scope: PracticeScope): Promise<PracticeSettings> {
  return getOnlyRow(await selectSettings(db, scope));
}

/** Blocks other changes to the practice's settings and staff until the transaction ends. */
export async function lockPractice(
  transaction: Database,
  scope: PracticeScope,
): Promise<PracticeSettings> {
  return getOnlyRow(await selectSettings(transaction, scope).for('no key update'));
}

export function updateSettings(
  db: Database,
  scope: PracticeScope,
  { expectedVersion, ...settings }: PracticeUpdate,
): Promise<PracticeSettings> {
  return db.transaction(async (transaction) => {
    const previous = await lockPractice(transaction, scope);
    assertVersion(previous, { expectedVersion });
    const phone = parsePhone(settings.phone, previous.country);
    await assertDatabaseTimeZone(transaction, settings.timeZone);
    const { buildingKey } = toAddressKeys(settings);
    await transaction
      .update(practices)
      .set({ ...settings, phone, buildingKey, version: previous.version + 1 })
      .where(eq(practices.id, scope.practiceId));

    const hasChanged = (field: keyof typeof settings) => settings[field] !== previous[field];
    if (hasChanged('checkinWindowMinutes')) {
      await rescheduleCheckInReminders(transaction, scope, settings.checkinWindowMinutes);
    }
    if (hasChanged('childAccessEndAge') || hasChanged('timeZone')) {
      await updateChildGrantEnds(transaction, scope);
    }
    await recordChange(transaction, scope, 'practice.update', scope.practiceId);
    return getSettings(transaction, scope);
  });
}
