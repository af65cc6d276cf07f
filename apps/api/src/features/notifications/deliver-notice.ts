import {
  type Language,
  NOTICE_ROUTING,
  NOTICE_WORDING,
  type NoticeKind,
  SECOND_MS,
} from '@portal/domain';
import type { JobContext } from '../../jobs/job-context';
import type { Push, PushPriority } from '../../outbound/push-sender';
import { recordOutcomes } from './receipts';

interface Delivery {
  kind: NoticeKind;
  /** The item that a tap opens. */
  id: string;
  expiresAt: string;
  priority: PushPriority;
  recipients: { pushToken: string; patientId: string; language: Language }[];
}

/** Throws if a push failed, so that the job is retried for the devices that have no ticket. */
export async function deliverNotice(context: JobContext, delivery: Delivery): Promise<void> {
  const { logger, pushSender, now } = context;
  const { kind, id, expiresAt, priority, recipients } = delivery;
  const ttlSeconds = Math.ceil((Date.parse(expiresAt) - now.getTime()) / SECOND_MS);
  if (ttlSeconds <= 0) return;

  const { type, category } = NOTICE_ROUTING[kind];
  const pushes = recipients.map<Push>(({ pushToken, patientId, language }) => ({
    pushToken,
    ...NOTICE_WORDING[language][kind],
    data: { type, id, patientId },
    channelId: category ?? 'urgent',
    ttlSeconds,
  }));

  const outcomes = await pushSender.sendPushes(pushes, priority);
  await recordOutcomes(context, outcomes);

  const errorCodes = [...outcomes.values()].flatMap((outcome) =>
    outcome.status === 'failed' ? [outcome.errorCode] : [],
  );
  if (errorCodes.length > 0) {
    logger.warn({ errorCodes: [...new Set(errorCodes)] }, 'pushes were not accepted');
    throw new Error(`${errorCodes.length} of ${pushes.length} pushes failed`);
  }
}
