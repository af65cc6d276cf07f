import { DEMOGRAPHIC_FIELDS, type FieldChange } from '@portal/domain';
import { and, eq, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { buildTextSet } from '../../../db/bulk';
import { importedRecords } from '../../../db/schema/imports';
import { charts } from '../../../db/schema/patients';
import { demographics, preregistrations } from '../../../db/schema/preregistration';
import { splitIntoBatches } from '../batches';
import type { ImportContext } from '../planner';
import type { PatientReference } from '../records';
import { isImportedKind, selectSourceColumns } from '../source-values';
import { ChartIndex, type ChartValues, type TrackedChart } from './chart-index';

/** Equal for at least those numbers for which `getNumberKey` is. */
function getNumberStem(recordNumber: SQLWrapper): SQL {
  return sql`ltrim(split_part(lower(${recordNumber}), '.', 1), '0')`;
}

async function listCandidateIds(
  { transaction, scope }: ImportContext,
  references: PatientReference[],
): Promise<string[]> {
  const birthDates = buildTextSet([...new Set(references.map(({ dateOfBirth }) => dateOfBirth))]);
  const numbers = buildTextSet(
    references.map(({ recordNumber, sourceId }) => recordNumber ?? sourceId),
  );
  const sourceIds = buildTextSet(references.map(({ sourceId }) => sourceId));
  const matchesChart = or(
    sql`${charts.dateOfBirth} in (select value::date from ${birthDates})`,
    sql`${getNumberStem(charts.recordNumber)} in (select ${getNumberStem(sql`value`)} from ${numbers})`,
  );
  const matchesSource = or(
    sql`${importedRecords.sourceId} in (select value from ${sourceIds})`,
    sql`${importedRecords.sourceValues} ->> 'dateOfBirth' in (select value from ${birthDates})`,
  );
  const { rows } = await transaction.execute<{ id: string }>(sql`
    select ${charts.id} from ${charts}
    where ${and(eq(charts.practiceId, scope.practiceId), matchesChart)}
    union
    select ${importedRecords.subjectId} from ${importedRecords}
    where ${and(isImportedKind(scope.practiceId, 'patients'), matchesSource)}`);
  return rows.map(({ id }) => id);
}

const chartFields = (['firstName', 'lastName', 'dateOfBirth', 'deceased'] as const).map(
  (field) => sql`${field}::text, ${charts[field]}`,
);
const demographicFields = DEMOGRAPHIC_FIELDS.map(
  (field) => sql`${field}::text, ${demographics[field]}`,
);
/** Parsed JSON shares its short strings, so it takes less memory than separate columns. */
const currentValues = sql<ChartValues>`json_build_object(
  'recordNumber', coalesce(${charts.recordNumber}, ''),
  ${sql.join([...chartFields, ...demographicFields], sql`, `)})`;

const patientCorrections = sql<FieldChange[] | null>`(
  select jsonb_agg(change)
  from ${preregistrations}, jsonb_array_elements(${preregistrations.changes}) as change
  where ${preregistrations.chartId} = ${charts.id})`;

/** Most imported values equal the current ones. Sharing their strings halves their memory. */
function shareEqualValues(chart: TrackedChart): TrackedChart {
  const { current, imported } = chart;
  for (const field of DEMOGRAPHIC_FIELDS) {
    if (imported?.[field] === current[field]) imported[field] = current[field];
  }
  return chart;
}

/** Loads every chart that one of `references` could match. */
export async function loadChartIndex(
  context: ImportContext,
  references: PatientReference[],
): Promise<ChartIndex> {
  const index = new ChartIndex();
  for (const ids of splitIntoBatches(await listCandidateIds(context, references))) {
    const batch = await context.transaction
      .select({
        id: charts.id,
        version: charts.version,
        demographicsVersion: demographics.version,
        current: currentValues,
        patientCorrections,
        ...selectSourceColumns<ChartValues>(),
      })
      .from(charts)
      .innerJoin(demographics, eq(demographics.chartId, charts.id))
      .leftJoin(importedRecords, eq(importedRecords.subjectId, charts.id))
      .where(sql`${charts.id} in (select value from ${buildTextSet(ids)})`);
    for (const chart of batch) index.addChart(shareEqualValues(chart));
  }
  index.classifySourceIds(references);
  return index;
}
