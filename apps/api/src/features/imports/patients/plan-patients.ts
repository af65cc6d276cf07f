import { createId } from '../../../db/ids';
import { iterateWithoutBlocking } from '../batches';
import { InvalidRowError } from '../errors';
import { createSeparateListingCheck, pickOnlyMatch } from '../matching';
import { filterRecordRows, type ImportContext, type Planner } from '../planner';
import type { CoverageRecord, PatientRecord, RecordRow } from '../records';
import type { ImportReport } from '../report';
import {
  type ChartIndex,
  type ChartValues,
  getNumberKey,
  getPersonKey,
  SEVERAL_PATIENTS,
  type TrackedChart,
} from './chart-index';
import { loadChartIndex } from './load-charts';
import { mergeChart } from './merge-chart';
import { buildChartSteps } from './save-charts';

type PatientRow = RecordRow<PatientRecord>;

function getIdentifier({ recordNumber, sourceId }: PatientRecord): string | undefined {
  return recordNumber ?? sourceId;
}

function createChart(record: PatientRecord): TrackedChart {
  const current = {
    firstName: record.firstName,
    lastName: record.lastName,
    dateOfBirth: record.dateOfBirth,
    recordNumber: record.recordNumber ?? '',
    deceased: record.deceased ?? false,
    line1: '',
    line2: '',
    city: '',
    region: '',
    postalCode: '',
    phone: '',
    email: '',
    insurer: '',
    memberId: '',
    groupNumber: '',
    policyHolder: '',
    holderRelationship: '',
    ...record.demographics,
  };
  return {
    id: createId('chart'),
    isNew: true,
    sourceId: null,
    imported: null,
    current,
    version: 1,
    demographicsVersion: 1,
  };
}

function toChartValues(record: PatientRecord, chart: TrackedChart): Partial<ChartValues> {
  const { firstName, lastName, dateOfBirth, deceased } = record;
  const numberKey = getNumberKey(record.recordNumber);
  // Another spelling of a known number is no change, so 7 never replaces 007.
  const knownSpelling = [chart.current.recordNumber, chart.imported?.recordNumber].find(
    (known) => known && getNumberKey(known) === numberKey,
  );
  const recordNumber = knownSpelling ?? record.recordNumber;
  return { firstName, lastName, dateOfBirth, deceased, recordNumber, ...record.demographics };
}

/** Returns the person keys that the file gives to several people with different identifiers. */
async function findSharedPersonKeys(rows: PatientRow[]) {
  const identifiersByKey = new Map<string | undefined, string | undefined>();
  const sharedKeys = new Set<string | undefined>();
  for await (const { record } of iterateWithoutBlocking(rows)) {
    const key = getPersonKey(record);
    if (!identifiersByKey.has(key)) identifiersByKey.set(key, getIdentifier(record));
    else if (identifiersByKey.get(key) !== getIdentifier(record)) sharedKeys.add(key);
  }
  return sharedKeys;
}

async function planPatientRows(
  { unmarkDeceased }: ImportContext,
  index: ChartIndex,
  rows: PatientRow[],
  report: ImportReport,
) {
  const identifiedRows = rows.filter(({ record }) => getIdentifier(record));
  const otherRows = rows.filter(({ record }) => !getIdentifier(record));
  const sharedPersonKeys = await findSharedPersonKeys(identifiedRows);
  const isListedSeparately = createSeparateListingCheck(rows);

  function findByName(record: PatientRecord): TrackedChart | undefined {
    const namesakes = index.listNamesakes(record);
    const candidates = namesakes.filter((chart) => !isListedSeparately(chart, record));
    const chart = pickOnlyMatch(candidates, SEVERAL_PATIENTS);
    if (chart && sharedPersonKeys.has(getPersonKey(record))) {
      throw new InvalidRowError(
        'Several people in the file have this name and birth date. Give the existing patient their record number.',
      );
    }
    return chart;
  }

  // Identified rows go first, so that the result does not depend on the order of the file.
  await report.planRows([...identifiedRows, ...otherRows], (row) => {
    const { record } = row;
    const match = index.findByIdentifier(record) ?? findByName(record);
    // A deceased person is indexed too, although never saved, so that no other row adds them.
    const chart = match ?? createChart(record);
    const wasDeceased = chart.current.deceased;
    const values = toChartValues(record, chart);
    const outcome = mergeChart(chart, row, values, { sourceId: record.sourceId, unmarkDeceased });
    if (wasDeceased && !chart.current.deceased) {
      report.addNotableChange(row.row, 'The deceased mark is removed, and notifications resume.');
    }
    if (chart.hasSourceChanged) index.addChart(chart);
    return match || record.deceased ? outcome : 'created';
  });
}

async function planCoverageRows(
  index: ChartIndex,
  rows: RecordRow<CoverageRecord>[],
  report: ImportReport,
) {
  const getOrder = ({ record }: RecordRow<CoverageRecord>) => record.order ?? Number.MAX_VALUE;
  const primaryFirst = rows.toSorted((first, second) => getOrder(first) - getOrder(second));
  const coveredCharts = new Set<TrackedChart>();
  await report.planRows(primaryFirst, (row) => {
    const chart = index.getChart(row.record.patient);
    if (coveredCharts.has(chart)) return 'skipped';
    coveredCharts.add(chart);
    return mergeChart(chart, row, row.record.demographics);
  });
}

export const planPatients: Planner = async (context, rows, report) => {
  const patientRows = filterRecordRows(rows, 'patient');
  const coverageRows = filterRecordRows(rows, 'coverage');
  const index = await loadChartIndex(context, [
    ...patientRows.map(({ record }) => record),
    ...coverageRows.map(({ record }) => record.patient),
  ]);
  await planPatientRows(context, index, patientRows, report);
  await planCoverageRows(index, coverageRows, report);
  return buildChartSteps(context, [...index.charts]);
};
