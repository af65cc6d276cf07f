import type { DiscountCard, DiscountCardChange } from '@portal/domain';
import { desc, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { ChartScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { discountCards } from '../../db/schema/discount-card';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import { lockChart } from '../patients/charts';

const selectNewestCard = defineStatement((db) =>
  db
    .select()
    .from(discountCards)
    .where(isAnyOf(discountCards.chartId, bind('chartIds')))
    .orderBy(desc(discountCards.issuedAt), discountCards.chartId)
    .limit(1)
    .prepare('select_newest_discount_card'),
);

export async function findDiscountCard(
  db: Database,
  scope: PatientScope | ChartScope,
): Promise<DiscountCard | undefined> {
  const chartIds = 'chartIds' in scope ? scope.chartIds : [scope.chartId];
  const [card] = await selectNewestCard(db).execute({ chartIds });
  return card && { ...card, patientId: scope.patientId };
}

export async function getDiscountCard(
  db: Database,
  scope: PatientScope | ChartScope,
): Promise<DiscountCard> {
  const card = await findDiscountCard(db, scope);
  if (!card) throw new ApiError('not_found', 'The patient has no discount card.');
  return card;
}

/** `expectedIssuedAt` is null to expect no card, and undefined to accept any. */
async function assertCardUnchanged(
  transaction: Database,
  scope: ChartScope,
  expectedIssuedAt: string | null | undefined,
): Promise<void> {
  await lockChart(transaction, scope);
  if (expectedIssuedAt === undefined) return;
  const [card] = await selectNewestCard(transaction).execute({ chartIds: [scope.chartId] });
  if ((card?.issuedAt ?? null) !== expectedIssuedAt) {
    throw new ApiError('version_conflict', 'The card changed after expectedIssuedAt.');
  }
}

/** Replaces the chart's card, if it has one. */
export async function issueDiscountCard(
  db: Database,
  scope: ChartScope,
  { expectedIssuedAt, ...input }: DiscountCardChange,
): Promise<DiscountCard> {
  assertSubscribed(scope);
  const { chartId, practiceId, patientId, now } = scope;
  const card = { ...input, practiceId, issuedAt: now.toISOString() };
  await db.transaction(async (transaction) => {
    await assertCardUnchanged(transaction, scope, expectedIssuedAt);
    await transaction
      .insert(discountCards)
      .values({ ...card, chartId })
      .onConflictDoUpdate({ target: discountCards.chartId, set: card });
    await recordChange(transaction, scope, 'discountCard.issue', chartId);
  });
  return { ...card, patientId };
}

/** Idempotent without `expectedIssuedAt`, and allowed after a license has lapsed. */
export function removeDiscountCard(
  db: Database,
  scope: ChartScope,
  expectedIssuedAt: string | undefined,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await assertCardUnchanged(transaction, scope, expectedIssuedAt);
    const { rowCount } = await transaction
      .delete(discountCards)
      .where(eq(discountCards.chartId, scope.chartId));
    if (rowCount) await recordChange(transaction, scope, 'discountCard.remove', scope.chartId);
  });
}
