import type { Language } from '@portal/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { AccountScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { accounts } from '../../db/schema/auth';

/** The app sends its language on every launch, so an unchanged value writes no row. */
export async function setAccountLanguage(
  db: Database,
  scope: AccountScope,
  language: Language,
): Promise<void> {
  await db
    .update(accounts)
    .set({ language })
    .where(and(eq(accounts.id, scope.actor.id), ne(accounts.language, language)));
}
