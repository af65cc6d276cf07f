import { assertSuccess } from '@portal/api-client';
import { type DemoContext, getRelativeInstant } from './context';
import { ALERTS } from './data/alerts';
import { ensurePractice } from './practices';

export async function loadAlerts(context: DemoContext): Promise<void> {
  for (const [index, { practice, daysAgo, ...body }] of ALERTS.entries()) {
    const staff = await ensurePractice(context, practice);
    const params = { header: { 'idempotency-key': `demo-alert-${index}` } };
    const publishedAt = getRelativeInstant(context, -daysAgo, '15:30', practice.timeZone);
    await context.runAt(publishedAt, () =>
      assertSuccess(staff.POST('/staff/broadcasts', { params, body })),
    );
  }
}
