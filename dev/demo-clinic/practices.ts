import { type ApiClient, assertSuccess, readResponse } from '@portal/api-client';
import {
  createPageSchema,
  PracticeSettingsSchema,
  type Provider,
  ProviderSchema,
} from '@portal/domain';
import { authorizeOperator } from '../../apps/api/src/access/operator-access';
import type { Database } from '../../apps/api/src/db/database';
import { addKey } from '../../apps/api/src/features/practices/keys';
import { addPractice } from '../../apps/api/src/features/practices/practices';
import { addStaffMember } from '../../apps/api/src/features/practices/staff-members';
import { createBearerClient } from './clients';
import type { DemoContext } from './context';
import { DEMO_PASSWORD } from './data/accounts';
import { type DemoPractice, PRACTICES, RIVERSIDE, RIVERSIDE_AVAILABILITY } from './data/practices';
import { ensureRecord } from './records';

/** Returns a manager key of the new practice. */
async function addPracticeWithStaff(
  db: Database,
  practice: DemoPractice,
  now: Date,
): Promise<string> {
  const { id } = await addPractice(db, { ...practice, requireTwoStep: false }, now);
  const scope = await authorizeOperator(db, id, now);
  for (const member of practice.staff) await addStaffMember(db, scope, member, DEMO_PASSWORD);
  const { key } = await addKey(db, scope, { name: 'Demo clinic loader', role: 'manager' });
  return key;
}

/** Adds the practice if it is missing, and returns a client of its staff API. */
export async function ensurePractice(
  context: DemoContext,
  practice: DemoPractice,
): Promise<ApiClient> {
  const key = await ensureRecord(context.db, `practice-key:${practice.name}`, (transaction) =>
    addPracticeWithStaff(transaction, practice, context.now),
  );
  return createBearerClient(context, key);
}

export async function ensureProvider(
  staff: ApiClient,
  practice: DemoPractice,
  providerName: string,
): Promise<Provider> {
  const body = practice.providers.find(({ name }) => name === providerName);
  if (!body) throw new Error(`providerName "${providerName}" is not listed for ${practice.name}`);
  const { items } = await readResponse(
    createPageSchema(ProviderSchema),
    staff.GET('/staff/providers', { params: { query: { q: providerName } } }),
  );
  return (
    items.find(({ name }) => name === providerName) ??
    readResponse(ProviderSchema, staff.POST('/staff/providers', { body }))
  );
}

export async function loadDirectory(context: DemoContext): Promise<void> {
  for (const practice of PRACTICES) {
    const staff = await ensurePractice(context, practice);
    for (const { name } of practice.providers) await ensureProvider(staff, practice, name);
  }
}

export async function loadOfficeHours(context: DemoContext): Promise<void> {
  const staff = await ensurePractice(context, RIVERSIDE);
  const settings = await readResponse(PracticeSettingsSchema, staff.GET('/staff/practice'));
  const body = { ...settings, ...RIVERSIDE_AVAILABILITY, expectedVersion: settings.version };
  await assertSuccess(staff.PUT('/staff/practice', { body }));
}
