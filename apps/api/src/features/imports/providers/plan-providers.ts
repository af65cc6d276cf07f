import { createId } from '../../../db/ids';
import { providers } from '../../../db/schema/providers';
import { InvalidRowError } from '../errors';
import { createSeparateListingCheck, pickOnlyMatch } from '../matching';
import { filterRecordRows, type ImportContext, type Planner, type WriteStep } from '../planner';
import type { ProviderRecord, RecordRow } from '../records';
import type { Outcome } from '../report';
import {
  buildSourceValueSteps,
  claimValues,
  hasValues,
  pickChanges,
  rememberValues,
} from '../source-values';
import { buildAuditSteps, buildInsertSteps, buildUpdateSteps } from '../write-steps';
import {
  loadProviderIndex,
  SEVERAL_PROVIDERS,
  type TrackedProvider,
  UNKNOWN_PROVIDER,
} from './provider-index';

export const UNKNOWN_SPECIALTY = 'Specialty not listed';

function createProvider({ name }: ProviderRecord): TrackedProvider {
  if (!name) throw new InvalidRowError(UNKNOWN_PROVIDER);
  return {
    id: createId('provider'),
    isNew: true,
    sourceId: null,
    imported: null,
    current: { name, specialty: UNKNOWN_SPECIALTY, npi: null, active: true },
    version: 1,
  };
}

/** A role describes one job, so it neither renames nor deactivates. The first specialty applies. */
function toProviderValues(record: ProviderRecord, { claim }: TrackedProvider) {
  const { name, npi, active, roleSourceId } = record;
  const specialty = record.specialty === '' ? undefined : record.specialty;
  if (roleSourceId === undefined) return { name, npi, active, specialty };
  return { npi, specialty: claim?.values.specialty ?? specialty };
}

function mergeProvider(provider: TrackedProvider, row: RecordRow<ProviderRecord>): Outcome {
  const { record, revision } = row;
  const incoming = claimValues(provider, row, toProviderValues(record, provider));
  // A first import neither renames nor reactivates a provider whom staff entered.
  const baseline = { name: incoming.name, active: true, ...provider.imported };
  const changes = pickChanges(incoming, baseline, provider.current);
  rememberValues(provider, incoming, { sourceId: record.sourceId, revision });

  const roleSourceIds = provider.imported?.roleSourceIds ?? [];
  if (record.roleSourceId && !roleSourceIds.includes(record.roleSourceId)) {
    rememberValues(provider, { roleSourceIds: [...roleSourceIds, record.roleSourceId] });
  }
  if (!hasValues(changes)) return 'unchanged';
  Object.assign(provider.current, changes);
  provider.isChanged = true;
  return 'updated';
}

function buildProviderSteps(
  { scope }: ImportContext,
  allProviders: TrackedProvider[],
): WriteStep[] {
  const { practiceId } = scope;
  const newProviders = allProviders.filter(({ isNew }) => isNew);
  const changedProviders = allProviders.filter(({ isNew, isChanged }) => !isNew && isChanged);
  const toRow = ({ id, version, current }: TrackedProvider) => ({ id, version, ...current });
  return [
    ...buildInsertSteps(providers, newProviders, (provider) => ({
      ...toRow(provider),
      practiceId,
      subscribed: true,
    })),
    ...buildSourceValueSteps(practiceId, 'providers', allProviders),
    ...buildAuditSteps(scope, [...newProviders, ...changedProviders], ({ id, isNew }) => ({
      action: isNew ? 'provider.create' : 'provider.update',
      subjectId: id,
    })),
    ...buildUpdateSteps(providers, 'id', changedProviders, toRow),
  ];
}

export const planProviders: Planner = async (context, allRows, report) => {
  const rows = filterRecordRows(allRows, 'provider');
  const index = await loadProviderIndex(context);
  const isListedSeparately = createSeparateListingCheck(rows);
  // A role may precede its practitioner in the file.
  const rolesLast = [
    ...rows.filter(({ record }) => record.roleSourceId === undefined),
    ...rows.filter(({ record }) => record.roleSourceId !== undefined),
  ];

  await report.planRows(rolesLast, (row) => {
    const { record } = row;
    const namesakes = index.listNamesakes(record);
    const candidates = namesakes.filter((provider) => !isListedSeparately(provider, record));
    const match = index.findByIdentifier(record) ?? pickOnlyMatch(candidates, SEVERAL_PROVIDERS);
    const provider = match ?? createProvider(record);
    const outcome = mergeProvider(provider, row);
    index.addProvider(provider);
    return match ? outcome : 'created';
  });
  return buildProviderSteps(context, [...index.providers]);
};
