import * as v from 'valibot';
import { ImportProgressSchema } from '../imports/progress';

export const LIVE_PROTOCOL = 'portal.v1';

/** Browsers cannot set WebSocket headers and URLs get logged, so the token is a subprotocol. */
export const BEARER_PROTOCOL_PREFIX = 'bearer.';

/** The server closes a socket that lost access with this base plus the HTTP status, as in 4401. */
export const CLOSE_CODE_BASE = 4000;

/** A hint that an item changed. It holds no content: the client fetches the item over HTTP. */
export const LiveEventSchema = v.object({
  event: v.picklist([
    'message',
    'thread',
    'appointment',
    'delay',
    'preregistration',
    'importProgress',
  ]),
  id: v.string(),
  progress: v.optional(ImportProgressSchema),
});
export type LiveEvent = v.InferOutput<typeof LiveEventSchema>;
