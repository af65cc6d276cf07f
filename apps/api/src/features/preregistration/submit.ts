import type { Appointment, Demographics, DemographicsUpdate, FieldChange } from '@portal/domain';
import { assertSubscribed } from '../../access/license';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { preregistrations } from '../../db/schema/preregistration';
import type { Services } from '../../services';
import { applyTransition, publishAppointmentChange } from '../appointments/transition';
import { getDemographics, saveDemographics, type SchemaFactory } from './demographics';
import { hasUnreviewedSubmission, publishPreregistrationChange } from './review';

type SubmitServices = Pick<Services, 'db' | 'live'>;

async function insertSubmission(
  transaction: Database,
  { chartId, practiceId, now }: ChartScope,
  submission: { id: string; appointmentId: string | null; changes: FieldChange[] },
): Promise<void> {
  await transaction
    .insert(preregistrations)
    .values({ ...submission, chartId, practiceId, submittedAt: now.toISOString() });
}

export async function submitPreregistration(
  { db, live }: SubmitServices,
  scope: ChartScope,
  appointmentId: string,
  input: DemographicsUpdate,
): Promise<Appointment> {
  const id = createId('preregistration');
  const appointment = await db.transaction(async (transaction) => {
    const changes = await saveDemographics(transaction, scope, input);
    const submitted = await applyTransition(transaction, scope, appointmentId, {
      action: 'preregister',
      getChanges: () => ({ preregStatus: 'submitted' }),
    });
    const isRepeat =
      changes.length === 0 && (await hasUnreviewedSubmission(transaction, scope, appointmentId));
    if (!isRepeat) await insertSubmission(transaction, scope, { id, appointmentId, changes });
    return submitted;
  });
  publishAppointmentChange(live, appointment);
  publishPreregistrationChange(live, scope, id);
  return appointment;
}

/** A correction outside a preregistration. Staff review its changes in the same list. */
export async function correctDemographics(
  { db, live }: SubmitServices,
  scope: ChartScope,
  input: DemographicsUpdate,
  createSchema?: SchemaFactory,
): Promise<Demographics> {
  assertSubscribed(scope);
  const id = createId('preregistration');
  const saved = await db.transaction(async (transaction) => {
    const changes = await saveDemographics(transaction, scope, input, createSchema);
    if (changes.length > 0) {
      await insertSubmission(transaction, scope, { id, appointmentId: null, changes });
    }
    return getDemographics(transaction, scope);
  });
  publishPreregistrationChange(live, scope, id);
  return saved;
}
