import { NOTICE_ROUTING, NOTICE_WORDING, type NoticeKind, SECOND_MS } from '@portal/domain';
import { and, eq, notExists, type SQL } from 'drizzle-orm';
import { devices, pushTickets } from '../../db/schema/notifications';
import type { JobContext } from '../../jobs/job-context';
import type { Push, PushPriority } from '../../outbound/push-sender';
import { recordOutcomes } from './receipts';
import { selectRecipients } from './recipients';

interface Delivery {
  kind: NoticeKind;
  /** The item that a tap opens. */
  id: string;
  expiresAt: string;
  priority: PushPriority;
  recipientFilter: SQL | undefined;
}

/** Throws if a push failed, so that the job is retried for the devices that have no ticket. */
export async function deliverNotice(context: JobContext, delivery: Delivery): Promise<void> {
  const { db, logger, pushSender, jobId, now } = context;
  const { kind, id, expiresAt, priority, recipientFilter } = delivery;
  const ttlSeconds = Math.ceil((Date.parse(expiresAt) - now.getTime()) / SECOND_MS);
  if (ttlSeconds <= 0) return;

  const hasNoTicket = notExists(
    db
      .select()
      .from(pushTickets)
      .where(and(eq(pushTickets.jobId, jobId), eq(pushTickets.pushToken, devices.pushToken))),
  );
  const recipients = await selectRecipients(db, kind, now, and(recipientFilter, hasNoTicket));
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
