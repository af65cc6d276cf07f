import {
  MessageListQuerySchema,
  MessagePageSchema,
  MessageSchema,
  type NewMessage,
  type NewReply,
} from '@portal/domain';
import type * as v from 'valibot';
import type { AccessPolicy, ItemRequest } from '../../access/policy';
import type { ChartScope } from '../../access/scopes';
import { defineRoute, IdParamsSchema, type Route } from '../../http/route';
import { listMessages } from './message-queries';
import { sendMessage } from './send-message';

/** Patients and staff list and send messages in the same way, under their own policies. */
export function defineMessageRoutes(
  path: string,
  access: AccessPolicy<ChartScope, ItemRequest>,
  bodySchema: v.GenericSchema<unknown, NewMessage | NewReply>,
): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path,
      summary: "List a thread's messages, newest first",
      description: 'To catch up, set `afterSequence` to the newest sequence already received.',
      access,
      params: IdParamsSchema,
      query: MessageListQuerySchema,
      response: MessagePageSchema,
      handle: ({ db }, { scope, params, query }) => listMessages(db, scope, params.id, query),
    }),
    defineRoute({
      method: 'POST',
      path,
      summary: 'Send a message',
      access,
      params: IdParamsSchema,
      body: bodySchema,
      response: MessageSchema,
      status: 201,
      handle: (services, { scope, params, body }) => sendMessage(services, scope, params.id, body),
    }),
  ];
}
