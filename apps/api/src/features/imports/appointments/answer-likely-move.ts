import {
  exceedsBackdatingLimit,
  type LikelyMoveAnswer,
  MAX_BACKDATING_HOURS,
} from '@portal/domain';
import { and, eq, not, sql } from 'drizzle-orm';
import { recordChange } from '../../../access/audit';
import { assertSubscribed } from '../../../access/license';
import { createNotFoundError } from '../../../access/policy';
import type { ChartScope } from '../../../access/scopes';
import type { Database } from '../../../db/database';
import { likelyMoves } from '../../../db/schema/imports';
import { getOnlyRow } from '../../../db/statements';
import { ApiError } from '../../../http/api-error';
import { assertVersion } from '../../../http/version-check';
import type { Services } from '../../../services';
import { reserveSlot } from '../../appointments/provider-slots';
import { publishAppointmentChange } from '../../appointments/transition';
import { getPractice } from '../../practices/practices';
import { InvalidRowError } from '../errors';
import type { ImportContext } from '../planner';
import { lockImports } from '../run-import';
import { rememberValues } from '../source-values';
import { isMoveSettled } from './likely-moves';
import {
  type AppointmentValues,
  loadAppointments,
  type TrackedAppointment,
} from './load-appointments';
import { changeAppointment, createAppointment, pickSourceChanges } from './merge-appointment';
import { buildAppointmentSteps } from './save-appointments';

function moveAppointment(
  context: ImportContext,
  appointment: TrackedAppointment,
  values: AppointmentValues,
) {
  const { providerId, startsAt } = values;
  changeAppointment(context, appointment, {
    ...pickSourceChanges(appointment, values),
    providerId,
    startsAt,
  });
  return appointment;
}

async function applyAnswer(
  transaction: Database,
  scope: ChartScope,
  { appointmentId, values }: { appointmentId: string; values: AppointmentValues },
  input: LikelyMoveAnswer,
): Promise<void> {
  assertSubscribed(scope);
  if (exceedsBackdatingLimit(values.startsAt, scope.now)) {
    throw new ApiError('too_late', `startsAt is more than ${MAX_BACKDATING_HOURS} hours ago.`);
  }
  const context = {
    transaction,
    scope,
    practice: await getPractice(transaction, scope.practiceId),
  };
  const origin = getOnlyRow(await loadAppointments(context, [appointmentId]));
  assertVersion(origin, input);

  const appointment =
    input.answer === 'move'
      ? moveAppointment(context, origin, values)
      : createAppointment(context, scope.chartId, values);
  rememberValues(appointment, values);
  await reserveSlot(transaction, scope, appointment.id, {
    ...appointment.current,
    allowOverlap: true,
  });
  for (const writeStep of buildAppointmentSteps(context, [appointment]))
    await writeStep(transaction);
}

export async function answerLikelyMove(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  id: string,
  input: LikelyMoveAnswer,
): Promise<void> {
  try {
    const { appointmentId } = await db.transaction(async (transaction) => {
      await lockImports(transaction, scope.practiceId);
      const [move] = await transaction
        .delete(likelyMoves)
        .where(
          and(eq(likelyMoves.id, id), eq(likelyMoves.chartId, scope.chartId), not(isMoveSettled)),
        )
        .returning({
          appointmentId: likelyMoves.appointmentId,
          values: sql<AppointmentValues>`${likelyMoves.sourceValues}`,
        });
      if (!move) throw createNotFoundError('id');
      if (input.answer !== 'dismiss') await applyAnswer(transaction, scope, move, input);
      await recordChange(transaction, scope, 'import.answerMove', move.appointmentId);
      return move;
    });
    publishAppointmentChange(live, { id: appointmentId, practiceId: scope.practiceId });
  } catch (error) {
    throw error instanceof InvalidRowError ? new ApiError('wrong_status', error.message) : error;
  }
}
