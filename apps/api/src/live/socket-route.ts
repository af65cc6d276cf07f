import { BEARER_PROTOCOL_PREFIX, LIVE_PROTOCOL } from '@portal/domain';
import type * as v from 'valibot';
import type { AccessPolicy, Caller } from '../access/policy';
import type { ActorContext } from '../access/scopes';
import type { Database } from '../db/database';
import type { Route } from '../http/route';
import { parseInput } from '../http/validation';
import { getAccessTopic, type Topic } from './topics';

interface SocketRouteDefinition<Params, Scope> {
  path: string;
  summary: string;
  params: v.GenericSchema<unknown, Params>;
  access: AccessPolicy<Scope, { params: NoInfer<Params> }>;
  getTopic: (request: NoInfer<{ params: Params; scope: Scope }>) => Topic;
}

export interface SocketRoute extends Omit<Route, 'execute'> {
  /** Returns the topics that the caller may follow, or throws. */
  authorize: (db: Database, caller: Caller, rawParams: unknown) => Promise<Topic[]>;
}

export function defineSocketRoute<Params, Scope extends ActorContext>({
  access,
  getTopic,
  ...description
}: SocketRouteDefinition<Params, Scope>): SocketRoute {
  return {
    ...description,
    method: 'GET',
    status: 101,
    audience: access.audience,
    description:
      `A WebSocket. Offer the subprotocols \`${LIVE_PROTOCOL}\` and ` +
      `\`${BEARER_PROTOCOL_PREFIX}<token>\`. Each frame is \`{event, id}\`; fetch the item over HTTP.`,
    async authorize(db, caller, rawParams) {
      const params = parseInput(description.params, rawParams);
      const scope = await access.authorize(db, caller, { params });
      return [getTopic({ params, scope }), getAccessTopic(scope.actor.id)];
    },
  };
}
