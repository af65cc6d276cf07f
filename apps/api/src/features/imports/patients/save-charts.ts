import { type AuditAction, DEMOGRAPHIC_FIELDS } from '@portal/domain';
import { and, inArray, isNull } from 'drizzle-orm';
import { createId } from '../../../db/ids';
import { threads } from '../../../db/schema/messages';
import { charts, invites } from '../../../db/schema/patients';
import { demographics } from '../../../db/schema/preregistration';
import { splitIntoBatches } from '../batches';
import type { ImportContext, WriteStep } from '../planner';
import type { DemographicValues } from '../records';
import { buildSourceValueSteps } from '../source-values';
import {
  buildAnalyzeSteps,
  buildAuditSteps,
  buildInsertSteps,
  buildUpdateSteps,
} from '../write-steps';
import type { ChartValues, TrackedChart } from './chart-index';

type Scope = ImportContext['scope'];

/** An import never changes a birth date. */
const IDENTITY_FIELDS = ['firstName', 'lastName', 'recordNumber'] as const;

function toChartRow({ id, version, current }: TrackedChart) {
  const { firstName, lastName, deceased } = current;
  return { id, version, firstName, lastName, deceased, recordNumber: current.recordNumber || null };
}

function toDemographicsRow({ id, demographicsVersion, current }: TrackedChart, updatedAt: string) {
  const values: DemographicValues = {};
  for (const field of DEMOGRAPHIC_FIELDS) values[field] = current[field];
  return { chartId: id, version: demographicsVersion, updatedAt, ...values };
}

function buildChartAuditSteps(scope: Scope, action: AuditAction, auditedCharts: TrackedChart[]) {
  return buildAuditSteps(scope, auditedCharts, ({ id }) => ({
    action,
    chartId: id,
    subjectId: id,
  }));
}

function buildCreationSteps(scope: Scope, newCharts: TrackedChart[]): WriteStep[] {
  const { practiceId } = scope;
  const now = scope.now.toISOString();
  return [
    ...buildInsertSteps(charts, newCharts, (chart) => ({
      practiceId,
      dateOfBirth: chart.current.dateOfBirth,
      createdAt: now,
      ...toChartRow(chart),
    })),
    ...buildAnalyzeSteps(charts, newCharts.length),
    ...buildInsertSteps(demographics, newCharts, (chart) => toDemographicsRow(chart, now)),
    ...buildInsertSteps(threads, newCharts, (chart) => ({
      id: createId('thread'),
      chartId: chart.id,
      practiceId,
    })),
    ...buildChartAuditSteps(scope, 'chart.create', newCharts),
  ];
}

function buildInviteDeletionSteps(deceasedCharts: TrackedChart[]): WriteStep[] {
  return splitIntoBatches(deceasedCharts.map(({ id }) => id)).map(
    (ids) => (transaction) =>
      transaction.delete(invites).where(and(inArray(invites.chartId, ids), isNull(invites.usedAt))),
  );
}

function buildChangeSteps(scope: Scope, changedCharts: TrackedChart[]): WriteStep[] {
  const now = scope.now.toISOString();
  const filterChanged = (fields: readonly (keyof ChartValues)[]) =>
    changedCharts.filter(({ changes }) => fields.some((field) => changes?.[field] !== undefined));
  const withDemographics = filterChanged(DEMOGRAPHIC_FIELDS);
  const markedCharts = changedCharts.filter(({ changes }) => changes?.deceased === true);
  const unmarkedCharts = changedCharts.filter(({ changes }) => changes?.deceased === false);
  return [
    ...buildChartAuditSteps(scope, 'chart.update', filterChanged(IDENTITY_FIELDS)),
    ...buildChartAuditSteps(scope, 'demographics.update', withDemographics),
    ...buildChartAuditSteps(scope, 'chart.markDeceased', markedCharts),
    ...buildChartAuditSteps(scope, 'chart.unmarkDeceased', unmarkedCharts),
    ...buildInviteDeletionSteps(markedCharts),
    ...buildUpdateSteps(demographics, 'chartId', withDemographics, (chart) =>
      toDemographicsRow(chart, now),
    ),
    ...buildUpdateSteps(charts, 'id', filterChanged([...IDENTITY_FIELDS, 'deceased']), toChartRow),
  ];
}

/** Updates come last, so that their row locks are held briefly. */
export function buildChartSteps({ scope }: ImportContext, allCharts: TrackedChart[]): WriteStep[] {
  // In id order, inserts into the six indexes on the chart's id touch few pages.
  const newCharts = allCharts
    .filter(({ isNew, current }) => isNew && !current.deceased)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const storedCharts = allCharts.filter(({ isNew }) => !isNew);
  const changedCharts = storedCharts.filter(({ changes }) => changes);
  return [
    ...buildCreationSteps(scope, newCharts),
    ...buildSourceValueSteps(scope.practiceId, 'patients', [...newCharts, ...storedCharts]),
    ...buildChangeSteps(scope, changedCharts),
  ];
}
