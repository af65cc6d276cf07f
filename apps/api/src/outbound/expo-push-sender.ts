import { DAY_MS, SECOND_MS } from '@portal/domain';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { findErrorCode } from '../db/errors';
import { createPushRateLimiter } from './push-rate-limit';
import type {
  Push,
  PushFailure,
  PushOutcome,
  PushPriority,
  PushReceipt,
  PushSender,
} from './push-sender';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** The maximum of FCM, through which Expo delivers to Android. */
const MAX_TTL_SECONDS = (28 * DAY_MS) / SECOND_MS;
const INVALID_TOKEN_FAILURE: PushFailure = { status: 'unregistered', errorCode: 'InvalidToken' };

const HttpErrorSchema = v.object({ statusCode: v.number() });
/** Expo refuses a whole request that mixes projects, and lists the tokens of each project. */
const MixedProjectsErrorSchema = v.object({
  code: v.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: v.record(v.string(), v.array(v.string())),
});

type OutcomeEntry = [pushToken: string, outcome: PushOutcome];

function hasValidToken({ pushToken }: Push): boolean {
  return Expo.isExpoPushToken(pushToken);
}

function toExpoMessage({ pushToken, ttlSeconds, ...content }: Push): ExpoPushMessage {
  const ttl = Math.min(ttlSeconds, MAX_TTL_SECONDS);
  // Android defers a push of normal priority while the device sleeps.
  return { ...content, to: pushToken, ttl, priority: 'high', sound: 'default' };
}

function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'UnknownError';
  return { status: errorCode === 'DeviceNotRegistered' ? 'unregistered' : 'failed', errorCode };
}

function listRequestFailures(pushes: Push[], error: unknown): OutcomeEntry[] {
  // fetch reports a network error as the cause of a TypeError.
  const errorCode = v.is(HttpErrorSchema, error)
    ? `HTTP ${error.statusCode}`
    : (findErrorCode(error instanceof TypeError ? error.cause : error) ?? 'UnknownError');
  return pushes.map(({ pushToken }) => [pushToken, { status: 'failed', errorCode }]);
}

/** `accessToken` is required when the Expo project has enhanced push security enabled. */
export function createExpoPushSender(db: Database, accessToken?: string): PushSender {
  const expo = new Expo({
    accessToken,
    httpAgent: new Agent({ headersTimeout: REQUEST_TIMEOUT_MS, bodyTimeout: REQUEST_TIMEOUT_MS }),
    // The workers bound concurrency. The SDK's own queue would ignore priorities.
    maxConcurrentRequests: Infinity,
  });
  const sendWithinLimit = createPushRateLimiter(db);

  async function sendRequest(pushes: Push[], priority: PushPriority): Promise<OutcomeEntry[]> {
    const tickets = await sendWithinLimit(pushes.length, priority, () =>
      expo.sendPushNotificationsAsync(pushes.map(toExpoMessage)),
    );
    return pushes.map(({ pushToken }, index) => {
      const ticket = tickets[index];
      if (!ticket) throw new Error(`Expo returned no ticket at index ${index}`);
      return [
        pushToken,
        ticket.status === 'ok' ? { status: 'accepted', ticketId: ticket.id } : toFailure(ticket),
      ];
    });
  }

  async function sendBatch(pushes: Push[], priority: PushPriority): Promise<OutcomeEntry[]> {
    try {
      return await sendRequest(pushes, priority);
    } catch (error) {
      if (!v.is(MixedProjectsErrorSchema, error)) return listRequestFailures(pushes, error);
      const requests = Object.values(error.details).map((tokens) => {
        const projectPushes = pushes.filter(({ pushToken }) => tokens.includes(pushToken));
        return sendRequest(projectPushes, priority).catch((projectError: unknown) =>
          listRequestFailures(projectPushes, projectError),
        );
      });
      return (await Promise.all(requests)).flat();
    }
  }

  return {
    async sendPushes(pushes, priority) {
      const outcomes = pushes
        .filter((push) => !hasValidToken(push))
        .map<OutcomeEntry>(({ pushToken }) => [pushToken, INVALID_TOKEN_FAILURE]);
      const validPushes = pushes.filter(hasValidToken);
      const batchSize = Expo.pushNotificationChunkSizeLimit;
      for (let offset = 0; offset < validPushes.length; offset += batchSize) {
        outcomes.push(
          ...(await sendBatch(validPushes.slice(offset, offset + batchSize), priority)),
        );
      }
      return new Map(outcomes);
    },

    async fetchReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const ids of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const response = await expo.getPushNotificationReceiptsAsync(ids);
        for (const [id, receipt] of Object.entries(response)) {
          receipts.set(id, receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt));
        }
      }
      return receipts;
    },
  };
}
