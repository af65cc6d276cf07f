import { Readable } from 'node:stream';
import { MAX_PAGE_SIZE, type Page, type PageQuery, type PatientDocument } from '@portal/domain';
import { recordChanges } from '../../access/audit';
import { assertChartsStillHeld, selectChart } from '../../access/patient-access';
import type { ChartScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { listAppointments } from '../appointments/queries';
import { findDiscountCard } from '../discount-card/cards';
import { findDocumentFile, listDocuments } from '../documents/queries';
import { listMessages } from '../messages/message-queries';
import { getChart } from '../patients/charts';
import { getPractice } from '../practices/practices';
import { getDemographics } from '../preregistration/demographics';
import { buildAppointment } from './resources/appointment';
import { buildCommunication } from './resources/communication';
import { buildCardCoverage, buildInsuranceCoverage } from './resources/coverage';
import { buildDocumentReference } from './resources/document-reference';
import { buildOrganization, buildPatient, buildPractitioner } from './resources/parties';
import { createStreamedData, type ExportEntry, serializeBundle } from './serialize-bundle';

// The export reads through the queries behind the app's screens, so their visibility rules apply.

type Entries = AsyncGenerator<ExportEntry>;

/** Holds no database connection between pages, and throws once a grant has been revoked. */
async function* readItems<Item>(
  db: Database,
  scope: PatientScope,
  readPage: (query: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: MAX_PAGE_SIZE });
    await assertChartsStillHeld(db, scope);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}

async function* readChartEntries(
  db: Database,
  scope: PatientScope,
  chartScope: ChartScope,
): Entries {
  const chart = await getChart(db, chartScope);
  const demographics = await getDemographics(db, chartScope);
  await assertChartsStillHeld(db, scope);
  yield { resource: buildPatient(chart, demographics) };
  yield { resource: buildOrganization(await getPractice(db, chartScope.practiceId)) };

  const insurance = buildInsuranceCoverage(chart.id, demographics);
  if (insurance) yield { resource: insurance };

  const messages = readItems(db, scope, (page) =>
    listMessages(db, chartScope, chart.threadId, { ...page, afterSequence: 0 }),
  );
  for await (const message of messages) {
    if (message.kind !== 'retracted') yield { resource: buildCommunication(chartScope, message) };
  }
}

async function* readAppointmentEntries(db: Database, scope: PatientScope): Entries {
  const exportedProviderIds = new Set<string>();
  const visits = readItems(db, scope, (page) =>
    listAppointments(db, scope, { ...page, patientId: scope.patientId, period: 'all' }),
  );
  for await (const visit of visits) {
    if (!exportedProviderIds.has(visit.providerId)) yield { resource: buildPractitioner(visit) };
    exportedProviderIds.add(visit.providerId);
    yield { resource: buildAppointment(selectChart(scope, visit.practiceId).chartId, visit) };
  }
}

/** Returns undefined for a PDF that was retracted after it was listed. */
async function readDocumentEntry(
  db: Database,
  scope: PatientScope,
  document: PatientDocument,
): Promise<ExportEntry | undefined> {
  const chartScope = selectChart(scope, document.practiceId);
  const { chartId } = chartScope;
  if (document.kind !== 'pdf') return { resource: buildDocumentReference(chartId, document) };

  await assertChartsStillHeld(db, scope);
  const file = await findDocumentFile(db, chartScope, document.id);
  if (!file) return undefined;
  const streamedData = createStreamedData(file.chunks);
  const pdf = { size: file.byteCount, data: streamedData.placeholder };
  return { resource: buildDocumentReference(chartId, document, pdf), streamedData };
}

async function* readEntries(db: Database, scope: PatientScope): Entries {
  const card = await findDiscountCard(db, scope);
  for (const chartScope of scope.charts) yield* readChartEntries(db, scope, chartScope);
  if (card) {
    yield { resource: buildCardCoverage(selectChart(scope, card.practiceId).chartId, card) };
  }
  yield* readAppointmentEntries(db, scope);
  for await (const document of readItems(db, scope, (page) => listDocuments(db, scope, page))) {
    const entry = await readDocumentEntry(db, scope, document);
    if (entry) yield entry;
  }
}

/** Returns a FHIR R4 Bundle that is produced only as fast as the client reads it. */
export async function exportPatient(
  { db, floodLimiter, patientAppUrl }: Pick<Services, 'db' | 'floodLimiter' | 'patientAppUrl'>,
  scope: PatientScope,
): Promise<Readable> {
  await floodLimiter.countRequest('dataExport', scope.actor.id);
  const downloads = scope.charts.map((chart) => ({ scope: chart, subjectId: chart.chartId }));
  await recordChanges(db, 'dataExport.download', downloads);
  // This URL only makes the entries' identities absolute. Nothing is served under it.
  const baseUrl = new URL('/fhir', patientAppUrl).href;
  const json = serializeBundle(readEntries(db, scope), { baseUrl, timestamp: scope.now });
  return Readable.from(json, { objectMode: false });
}
