import type { DiscountCard, DiscountCardInput } from '@portal/domain';
import { desc, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { ChartScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { discountCards } from '../../db/schema/discount-card';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { ApiError } from '../../http/api-error';

const selectNewestCard = defineStatement((db) =>
  db
    .select()
    .from(discountCards)
    .where(isAnyOf(discountCards.chartId, bind('chartIds')))
    .orderBy(desc(discountCards.issuedAt), discountCards.chartId)
    .limit(1)
    .prepare('select_newest_discount_card'),
);

export async function getDiscountCard(
  db: Database,
  scope: PatientScope | ChartScope,
): Promise<DiscountCard> {
  const chartIds = 'chartIds' in scope ? scope.chartIds : [scope.chartId];
  const [card] = await selectNewestCard(db).execute({ chartIds });
  if (!card) throw new ApiError('not_found', 'The patient has no discount card.');
  return { ...card, patientId: scope.patientId };
}

/** Replaces the chart's card, if it has one. */
export async function issueDiscountCard(
  db: Database,
  scope: ChartScope,
  input: DiscountCardInput,
): Promise<DiscountCard> {
  assertSubscribed(scope);
  const { chartId, practiceId, patientId, now } = scope;
  const card = { ...input, practiceId, issuedAt: now.toISOString() };
  await db.transaction(async (transaction) => {
    await transaction
      .insert(discountCards)
      .values({ ...card, chartId })
      .onConflictDoUpdate({ target: discountCards.chartId, set: card });
    await recordChange(transaction, scope, 'discountCard.issue', chartId);
  });
  return { ...card, patientId };
}

/** Idempotent, and allowed after a license has lapsed. */
export function removeDiscountCard(db: Database, scope: ChartScope): Promise<void> {
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(discountCards)
      .where(eq(discountCards.chartId, scope.chartId));
    if (rowCount) await recordChange(transaction, scope, 'discountCard.remove', scope.chartId);
  });
}
