import type { NewProvider, StaffProvider } from '@portal/domain';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { providers } from '../../db/schema/providers';
import { getProvider } from './queries';

export function addProvider(
  db: Database,
  scope: PracticeScope,
  provider: NewProvider,
): Promise<StaffProvider> {
  const id = createId('provider');
  return db.transaction(async (transaction) => {
    await transaction.insert(providers).values({ id, practiceId: scope.practiceId, ...provider });
    await recordChange(transaction, scope, 'provider.create', id);
    return getProvider(transaction, id);
  });
}
