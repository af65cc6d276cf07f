import { isDeepStrictEqual } from 'node:util';
import { createPatientDeniedError } from '../../access/patient-access';
import type { FamilyScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import type { Feed } from '../../live/socket-route';
import { getPracticeTopic } from '../../live/topics';
import { listQueueVisits } from './queries';

async function loadVisitsById(db: Database, scope: FamilyScope) {
  const visits = await listQueueVisits(db, scope);
  return new Map(visits.map((visit) => [visit.id, visit]));
}

/**
 * Follows the practices' hints and forwards none of them. Each one reloads the account's own
 * visits, and only those that differ produce an event, so not even the timing of others leaks.
 */
export async function openQueueFeed(
  db: Database,
  initialScope: FamilyScope,
): Promise<Feed<FamilyScope>> {
  const { charts, chartIds } = initialScope;
  if (charts.length === 0) throw createPatientDeniedError();
  let latestVisits = await loadVisitsById(db, initialScope);

  return {
    topics: [...new Set(charts.map(({ practiceId }) => getPracticeTopic(practiceId)))],
    hintKinds: ['appointment', 'delay'],
    async listEvents(scope) {
      if (!chartIds.every((id) => scope.chartIds.includes(id))) throw createPatientDeniedError();
      const previousVisits = latestVisits;
      latestVisits = await loadVisitsById(db, scope);
      return [...new Set([...previousVisits.keys(), ...latestVisits.keys()])]
        .filter((id) => !isDeepStrictEqual(previousVisits.get(id), latestVisits.get(id)))
        .map((id) => ({ event: 'appointment', id }));
    },
  };
}
