import { type ApiClient, assertSuccess, createApiClient, readResponse } from '@portal/api-client';
import {
  createDayPartWindow,
  createPageSchema,
  PatientSchema,
  PreregistrationSchema,
} from '@portal/domain';
import { ensureChart, hasGrant, issueInviteCode } from './charts';
import { runAsGuardian } from './clients';
import { type DemoContext, getRelativeDate, getRelativeInstant } from './context';
import { DEMO_PASSWORD, GUARDIAN } from './data/accounts';
import {
  type DemoChart,
  FAMILY_CHARTS,
  type FamilyChart,
  PAST_VISITS,
  PENDING_REQUEST,
  SIGN_UP_DAYS_AGO,
} from './data/family';
import { ensureProvider } from './practices';
import { applyStaffAction, bookVisit, listOccurrences } from './visits';

/** The first chart's invite creates the guardian's account. */
async function ensureGrant(context: DemoContext, chart: FamilyChart): Promise<void> {
  const handle = await ensureChart(context, chart);
  if (await hasGrant(handle)) return;
  const inviteCode = await issueInviteCode(handle, chart.relationship);
  if (chart === FAMILY_CHARTS[0]) {
    const anonymous = createApiClient({ baseUrl: context.apiUrl });
    const body = { email: GUARDIAN.email, password: DEMO_PASSWORD, inviteCode };
    await assertSuccess(anonymous.POST('/auth/signup', { body }));
  } else {
    await runAsGuardian(context, (guardian) =>
      assertSuccess(guardian.POST('/patients', { body: { inviteCode } })),
    );
  }
}

/** Returns the ids by which the patient API addresses `chart`. */
async function getChartIds(guardian: ApiClient, chart: DemoChart) {
  const { items } = await readResponse(createPageSchema(PatientSchema), guardian.GET('/patients'));
  const patient = items.find(({ firstName }) => firstName === chart.firstName);
  const practice = patient?.practices.find(({ name }) => name === chart.practice.name);
  if (!patient || !practice) throw new Error(`The guardian has no grant for ${chart.recordNumber}`);
  return { patientId: patient.id, practiceId: practice.id };
}

async function saveDemographics(guardian: ApiClient, chart: FamilyChart): Promise<void> {
  const { patientId, practiceId } = await getChartIds(guardian, chart);
  await assertSuccess(
    guardian.PUT('/demographics/{patientId}', {
      params: { path: { patientId }, query: { practiceId } },
      body: chart.demographics,
    }),
  );
}

async function reviewDemographics(context: DemoContext, chart: DemoChart): Promise<void> {
  const { chartId, staff } = await ensureChart(context, chart);
  const { items } = await readResponse(
    createPageSchema(PreregistrationSchema),
    staff.GET('/staff/preregistrations'),
  );
  for (const { id } of items.filter(({ patientId }) => patientId === chartId)) {
    await assertSuccess(
      staff.POST('/staff/preregistrations/{id}/review', { params: { path: { id } } }),
    );
  }
}

export async function loadFamily(context: DemoContext): Promise<void> {
  for (const [index, chart] of FAMILY_CHARTS.entries()) {
    const dayOffset = index - SIGN_UP_DAYS_AGO;
    const addedAt = getRelativeInstant(context, dayOffset, '12:00', chart.practice.timeZone);
    await context.runAt(addedAt, async () => {
      await ensureGrant(context, chart);
      await runAsGuardian(context, (guardian) => saveDemographics(guardian, chart));
      await reviewDemographics(context, chart);
    });
  }
}

export async function loadPastVisits(context: DemoContext): Promise<void> {
  for (const visit of PAST_VISITS) {
    const { chart, daysAgo, time } = visit;
    const handle = await ensureChart(context, chart);
    const startsAt = getRelativeInstant(context, -daysAgo, time, chart.practice.timeZone);
    await context.runAt(startsAt, async () => {
      const [existing] = await listOccurrences(handle, visit);
      const { id, status } = existing ?? (await bookVisit(handle, visit, startsAt));
      if (status === 'confirmed') await applyStaffAction(handle, id, 'complete');
    });
  }
}

export async function loadPendingRequest(context: DemoContext): Promise<void> {
  const { chart, providerName, reason, preferredDaysAhead } = PENDING_REQUEST;
  const handle = await ensureChart(context, chart);
  if ((await listOccurrences(handle, PENDING_REQUEST)).length > 0) return;

  const { timeZone } = chart.practice;
  const { id: providerId } = await ensureProvider(handle.staff, chart.practice, providerName);
  const preferredWindows = preferredDaysAhead.map((dayOffset) =>
    createDayPartWindow(getRelativeDate(context, dayOffset, timeZone), 'morning', timeZone),
  );
  await runAsGuardian(context, async (guardian) => {
    const { patientId } = await getChartIds(guardian, chart);
    await assertSuccess(
      guardian.POST('/appointments', {
        body: { patientId, providerId, reason, visitType: 'in_person', preferredWindows },
      }),
    );
  });
}
