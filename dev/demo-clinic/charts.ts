import { type ApiClient, readResponse } from '@portal/api-client';
import {
  ChartSchema,
  createPageSchema,
  GrantSchema,
  InviteSchema,
  type Relationship,
} from '@portal/domain';
import type { DemoContext } from './context';
import type { DemoChart } from './data/family';
import { ensurePractice } from './practices';

/** A stored chart, and a staff client of its practice. */
export interface ChartHandle {
  chartId: string;
  staff: ApiClient;
}

export async function ensureChart(context: DemoContext, chart: DemoChart): Promise<ChartHandle> {
  const { practice, firstName, lastName, dateOfBirth, recordNumber } = chart;
  const staff = await ensurePractice(context, practice);
  const { items } = await readResponse(
    createPageSchema(ChartSchema),
    staff.GET('/staff/patients', { params: { query: { q: recordNumber } } }),
  );
  const body = { firstName, lastName, dateOfBirth, recordNumber };
  const { id } =
    items.find((item) => item.recordNumber === recordNumber) ??
    (await readResponse(ChartSchema, staff.POST('/staff/patients', { body })));
  return { chartId: id, staff };
}

export async function hasGrant({ chartId, staff }: ChartHandle): Promise<boolean> {
  const { items } = await readResponse(
    createPageSchema(GrantSchema),
    staff.GET('/staff/patients/{id}/grants', { params: { path: { id: chartId } } }),
  );
  return items.length > 0;
}

export async function issueInviteCode(
  { chartId, staff }: ChartHandle,
  relationship?: Relationship,
): Promise<string> {
  const { code } = await readResponse(
    InviteSchema,
    staff.POST('/staff/patients/{id}/invites', {
      params: { path: { id: chartId } },
      body: { relationship },
    }),
  );
  return code;
}
