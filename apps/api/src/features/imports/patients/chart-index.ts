import type { FieldChange } from '@portal/domain';
import { InvalidRowError } from '../errors';
import { pickOnlyMatch, splitNameWords } from '../matching';
import { MultiMap } from '../multi-map';
import type { DemographicValues, PatientReference } from '../records';
import type { TrackedRecord } from '../source-values';

export interface ChartValues extends Required<DemographicValues> {
  firstName: string;
  lastName: string;
  dateOfBirth: string;
  /** Empty for a chart without one. */
  recordNumber: string;
  deceased: boolean;
}

export interface TrackedChart extends TrackedRecord<ChartValues> {
  current: ChartValues;
  /** The part of `current` that this import changes. */
  changes?: Partial<ChartValues>;
  patientCorrections?: FieldChange[] | null;
  version: number;
  demographicsVersion: number;
}

export const SEVERAL_PATIENTS = 'This matches several patients. Check their record numbers.';

/** A file's patient IDs are record numbers if this many, and this share, equal one exactly. */
const MIN_EXACT_ID_COUNT = 3;
const MIN_EXACT_ID_SHARE = 0.9;

/** Ignores what a spreadsheet does to a number: it drops leading zeros, and may append `.0`. */
export function getNumberKey(recordNumber = ''): string {
  return recordNumber.replace(/^0*(\d+)(\.0+)?$/, '$1').toLowerCase();
}

function getNameKey(name = ''): string {
  return splitNameWords(name).join('');
}

export function getPersonKey({ firstName, lastName, dateOfBirth }: PatientReference) {
  return dateOfBirth && `${dateOfBirth} ${getNameKey(lastName)} ${getNameKey(firstName)}`;
}

function assertSamePerson({ current }: TrackedChart, reference: PatientReference): void {
  const { dateOfBirth, firstName, lastName } = reference;
  const identifier = reference.recordNumber ? 'record number' : 'patient ID';
  if (dateOfBirth) {
    if (dateOfBirth === current.dateOfBirth) return;
    throw new InvalidRowError(
      `The ${identifier} belongs to a patient with a different birth date.`,
    );
  }
  const hasOtherName =
    lastName !== undefined &&
    getNameKey(lastName) !== getNameKey(current.lastName) &&
    getNameKey(firstName) !== getNameKey(current.firstName);
  if (hasOtherName) {
    throw new InvalidRowError(`The ${identifier} belongs to a patient with a different name.`);
  }
}

/** Requires both names, because relatives often have consecutive numbers. */
function isIdentityConfirmed(
  { current }: TrackedChart,
  { firstName, lastName, dateOfBirth }: PatientReference,
): boolean {
  if (lastName === undefined) return dateOfBirth === current.dateOfBirth;
  return (
    getNameKey(lastName) === getNameKey(current.lastName) &&
    getNameKey(firstName) === getNameKey(current.firstName)
  );
}

/** The stored charts that a file may refer to, and those that its rows add. */
export class ChartIndex {
  readonly charts = new Set<TrackedChart>();
  private readonly bySourceId = new MultiMap<TrackedChart>();
  private readonly byNumber = new MultiMap<TrackedChart>();
  private readonly byPerson = new MultiMap<TrackedChart>();
  private areIdsRecordNumbers = false;

  /** Call it again after a change to the chart's identifiers. */
  addChart(chart: TrackedChart): void {
    this.charts.add(chart);
    this.bySourceId.add(chart.sourceId, chart);
    this.byNumber.add(getNumberKey(chart.current.recordNumber), chart);
    this.byPerson.add(getPersonKey(chart.current), chart);
    // After a correction by staff, the source still has the earlier name or birth date.
    if (chart.imported && !chart.isNew) this.byPerson.add(getPersonKey(chart.imported), chart);
  }

  /** Decides whether the file's patient IDs are record numbers. Call it once the charts are added. */
  classifySourceIds(references: PatientReference[]): void {
    const ids = [...new Set(references.flatMap(({ sourceId }) => sourceId ?? []))];
    const exactIds = ids.filter((id) =>
      this.byNumber
        .get(getNumberKey(id))
        .some(({ current, sourceId }) => current.recordNumber === id && sourceId === null),
    );
    this.areIdsRecordNumbers =
      exactIds.length >= Math.max(MIN_EXACT_ID_COUNT, MIN_EXACT_ID_SHARE * ids.length);
  }

  findByIdentifier(reference: PatientReference): TrackedChart | undefined {
    const matches = [...this.listByNumber(reference), ...this.bySourceId.get(reference.sourceId)];
    const chart = pickOnlyMatch(matches, SEVERAL_PATIENTS);
    if (chart) assertSamePerson(chart, reference);
    return chart;
  }

  /** Lists the charts with this name and birth date, except those with another record number. */
  listNamesakes(reference: PatientReference): TrackedChart[] {
    const numberKey = getNumberKey(reference.recordNumber);
    return this.byPerson.get(getPersonKey(reference)).filter(({ current, imported }) => {
      if (!numberKey || !current.recordNumber) return true;
      return numberKey === getNumberKey(imported?.recordNumber);
    });
  }

  getChart(reference: PatientReference): TrackedChart {
    const chart =
      this.findByIdentifier(reference) ??
      pickOnlyMatch(this.listNamesakes(reference), SEVERAL_PATIENTS) ??
      this.findBySourceIdAsNumber(reference);
    if (chart) return chart;
    throw new InvalidRowError(
      'No patient matches. Import the patients first. Deceased patients are not added.',
    );
  }

  /** A schedule's "Patient ID" may be the record number, but digits can also be equal by chance. */
  private findBySourceIdAsNumber({ sourceId, ...person }: PatientReference) {
    if (!sourceId || person.recordNumber) return undefined;
    const chart = this.findByIdentifier({ ...person, recordNumber: sourceId });
    if (chart?.sourceId !== null) return undefined;
    const hasLetters = /\D/.test(sourceId);
    if (hasLetters || isIdentityConfirmed(chart, person)) return chart;
    const hasSamePadding = sourceId.startsWith('0') && sourceId === chart.current.recordNumber;
    if (!person.lastName && (hasSamePadding || this.areIdsRecordNumbers)) return chart;
    throw new InvalidRowError('No patient has this ID. If it is a record number, map it as one.');
  }

  /** Among numbers such as 7 and 007, the birth date decides first, then the exact spelling. */
  private listByNumber({ recordNumber, dateOfBirth }: PatientReference): readonly TrackedChart[] {
    const matches = this.byNumber.get(getNumberKey(recordNumber));
    const sameBirthDate = matches.filter(({ current }) => current.dateOfBirth === dateOfBirth);
    const candidates = sameBirthDate.length > 0 ? sameBirthDate : matches;
    const exactMatch = candidates.find(({ current }) => current.recordNumber === recordNumber);
    return exactMatch ? [exactMatch] : candidates;
  }
}
