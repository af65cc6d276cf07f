import { InvalidRowError } from '../errors';
import type { DemographicValues, RowOrigin } from '../records';
import type { Outcome } from '../report';
import { claimValues, hasValues, isSameValue, pickChanges, rememberValues } from '../source-values';
import type { ChartValues, TrackedChart } from './chart-index';

/** The fields of a group are only meaningful together. */
const FIELD_GROUPS: (keyof DemographicValues)[][] = [
  ['line1', 'line2', 'city', 'region', 'postalCode'],
  ['phone'],
  ['email'],
  ['insurer', 'memberId', 'groupNumber', 'policyHolder', 'holderRelationship'],
];

/** True if the patient replaced `value` with the current one, so a file that has it is stale. */
function isCorrectedValue(chart: TrackedChart, field: keyof DemographicValues, value?: string) {
  return (chart.patientCorrections ?? []).some(
    (change) =>
      change.field === field &&
      isSameValue(change.before, value) &&
      isSameValue(change.after, chart.current[field]),
  );
}

/**
 * Returns the values against which `incoming` counts as changed. A field's first imported value
 * may be older than what was entered here, so it changes no group that a person has edited.
 */
function getBaseline(chart: TrackedChart, incoming: Partial<ChartValues>) {
  const { current, imported } = chart;
  const isEdited = (field: keyof DemographicValues) =>
    !isSameValue(current[field], imported?.[field] ?? '') &&
    !isSameValue(current[field], incoming[field]);
  const baseline = { ...imported };
  for (const field of FIELD_GROUPS.filter((group) => group.some(isEdited)).flat()) {
    baseline[field] ??= incoming[field];
  }
  const isStale = (field: keyof DemographicValues) =>
    !isSameValue(incoming[field], baseline[field]) &&
    isCorrectedValue(chart, field, incoming[field]);
  for (const field of FIELD_GROUPS.filter((group) => group.some(isStale)).flat()) {
    baseline[field] = incoming[field];
  }
  return baseline;
}

/** Applies to `chart` the values that have changed in the source since the last import. */
export function mergeChart(
  chart: TrackedChart,
  row: RowOrigin,
  values: Partial<ChartValues>,
  { sourceId, unmarkDeceased }: { sourceId?: string; unmarkDeceased?: boolean } = {},
): Outcome {
  const incoming = claimValues(chart, row, values);
  const differences = pickChanges(incoming, chart.current);
  const changes = hasValues(differences)
    ? pickChanges(differences, getBaseline(chart, incoming))
    : differences;
  if (changes.deceased === false && !unmarkDeceased) {
    throw new InvalidRowError(
      'The patient is marked as deceased, so the file may be out of date. If the mark is wrong, import again and choose to remove deceased marks.',
    );
  }
  rememberValues(chart, incoming, { sourceId, revision: row.revision });
  if (chart.isNew && chart.current.deceased) return 'skipped';
  if (!hasValues(changes)) return 'unchanged';
  Object.assign(chart.current, changes);
  chart.changes = { ...chart.changes, ...changes };
  return 'updated';
}
