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
import { lockImports } from '../import-lock';
import type { ImportContext } from '../planner';
import { RowRejection } from '../report';
import { rememberValues } from '../source-values';
import { isMoveSettled } from './likely-moves';
import { loadVisits, type TrackedVisit, type VisitValues } from './load-visits';
import { changeVisit, createVisit, pickSourceChanges } from './merge-visit';
import { buildVisitSteps } from './save-visits';

function moveVisit(context: ImportContext, visit: TrackedVisit, values: VisitValues) {
  const { providerId, startsAt } = values;
  changeVisit(context, visit, { ...pickSourceChanges(visit, values), providerId, startsAt });
  return visit;
}

async function applyAnswer(
  transaction: Database,
  scope: ChartScope,
  { appointmentId, values }: { appointmentId: string; values: VisitValues },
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
  const origin = getOnlyRow(await loadVisits(context, [appointmentId]));
  assertVersion(origin, input);

  const visit =
    input.answer === 'move'
      ? moveVisit(context, origin, values)
      : createVisit(context, scope.chartId, values);
  rememberValues(visit, values);
  await reserveSlot(transaction, scope, visit.id, { ...visit.current, allowOverlap: true });
  for (const writeStep of buildVisitSteps(context, [visit])) await writeStep(transaction);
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
          values: sql<VisitValues>`${likelyMoves.sourceValues}`,
        });
      if (!move) throw createNotFoundError('id');
      if (input.answer !== 'dismiss') await applyAnswer(transaction, scope, move, input);
      await recordChange(transaction, scope, 'import.answerMove', move.appointmentId);
      return move;
    });
    publishAppointmentChange(live, { id: appointmentId, practiceId: scope.practiceId });
  } catch (error) {
    throw error instanceof RowRejection ? new ApiError('wrong_status', error.message) : error;
  }
}
