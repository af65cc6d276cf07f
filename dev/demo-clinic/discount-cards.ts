import { assertSuccess } from '@portal/api-client';
import { ensureChart } from './charts';
import type { DemoContext } from './context';
import { DISCOUNT_CARDS } from './data/discount-cards';

export async function loadDiscountCards(context: DemoContext): Promise<void> {
  for (const { chart, ...body } of DISCOUNT_CARDS) {
    const { chartId, staff } = await ensureChart(context, chart);
    const params = { path: { id: chartId } };
    await assertSuccess(staff.PUT('/staff/patients/{id}/discount-card', { params, body }));
  }
}
