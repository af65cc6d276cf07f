import type { ProviderUpdate, StaffProvider } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { providers } from '../../db/schema/providers';
import { assertVersion } from '../../http/version-check';
import { lockProvider } from '../appointments/provider-slots';
import { getProvider } from './queries';

export function updateProvider(
  db: Database,
  scope: PracticeScope,
  id: string,
  { expectedVersion, ...fields }: ProviderUpdate,
): Promise<StaffProvider> {
  return db.transaction(async (transaction) => {
    const provider = await lockProvider(transaction, scope, id);
    if (!provider) throw createNotFoundError('id');
    assertVersion(provider, { expectedVersion });
    await transaction
      .update(providers)
      .set({ ...fields, version: provider.version + 1 })
      .where(eq(providers.id, id));
    await recordChange(transaction, scope, 'provider.update', id);
    return getProvider(transaction, id);
  });
}
