import { BEARER_PROTOCOL_PREFIX, LIVE_PROTOCOL, type LiveEvent } from '@portal/domain';
import type * as v from 'valibot';
import type { AccessPolicy, Caller } from '../access/policy';
import type { ActorContext } from '../access/scopes';
import type { Database } from '../db/database';
import type { Route } from '../http/route';
import { parseInput } from '../http/validation';
import { getAccessTopic, type Topic } from './topics';

interface HintFilter {
  topics: Topic[];
  /** Defaults to every kind. */
  hintKinds?: LiveEvent['event'][];
}

/** What one socket follows. */
export interface Feed<Scope> extends HintFilter {
  /** Returns the events to send in place of a batch of hints. By default the hints are sent. */
  listEvents?: (scope: Scope) => Promise<LiveEvent[]>;
}

export interface Subscription extends HintFilter {
  /** Repeats the access check, and returns the events to send for `hints`. */
  resolveEvents: (hints: LiveEvent[]) => Promise<LiveEvent[]>;
}

interface SocketRouteDefinition<Params, Scope> {
  path: string;
  summary: string;
  params: v.GenericSchema<unknown, Params>;
  access: AccessPolicy<Scope, { params: NoInfer<Params> }>;
  openFeed: (
    request: NoInfer<{ params: Params; scope: Scope }>,
    db: Database,
  ) => Feed<NoInfer<Scope>> | Promise<Feed<NoInfer<Scope>>>;
}

export interface SocketRoute extends Omit<Route, 'execute'> {
  /** Throws if the caller has no access. `getCaller` returns the caller with the current time. */
  subscribe: (db: Database, getCaller: () => Caller, rawParams: unknown) => Promise<Subscription>;
}

export function defineSocketRoute<Params, Scope extends ActorContext>({
  access,
  openFeed,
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
    async subscribe(db, getCaller, rawParams) {
      const params = parseInput(description.params, rawParams);
      const authorizeCaller = () => access.authorize(db, getCaller(), { params });
      const scope = await authorizeCaller();
      const { topics, hintKinds, listEvents } = await openFeed({ params, scope }, db);
      return {
        topics: [...topics, getAccessTopic(scope.actor.id)],
        hintKinds,
        async resolveEvents(hints) {
          const currentScope = await authorizeCaller();
          return listEvents ? listEvents(currentScope) : hints;
        },
      };
    },
  };
}
