import { SECOND_MS } from '@portal/domain';
import type { Task } from 'graphile-worker';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import type { Clock } from '../clock';
import { AccountMailSchema, sendAccountMail } from '../features/account/account-mail';
import { EmailCodeJobSchema, sendEmailCode } from '../features/account/email-codes';
import {
  BroadcastBatchSchema,
  BroadcastMailSchema,
  enqueueBroadcastMails,
  sendBroadcastBatch,
  sendBroadcastMail,
} from '../features/notifications/broadcast-notices';
import {
  ChartNoticeMailSchema,
  ChartNoticeSchema,
} from '../features/notifications/chart-notice-schema';
import { sendChartNotice, sendChartNoticeMail } from '../features/notifications/chart-notices';
import { checkReceipts, ReceiptBatchSchema } from '../features/notifications/receipts';
import type { JobContext } from './job-context';
import { JOB_TIMEOUT_SECONDS, type TaskName } from './queue';

type TaskServices = Omit<JobContext, 'jobId' | 'now'> & { clock: Clock };

function createTask<Payload>(
  { clock, ...services }: TaskServices,
  payloadSchema: v.GenericSchema<unknown, Payload>,
  runJob: (context: JobContext, payload: Payload) => Promise<void>,
): Task {
  return async (payload, { job }) => {
    const logger = services.logger.child({ task: job.task_identifier, jobId: job.id });
    const context = { ...services, logger, jobId: job.id, now: clock.now() };
    try {
      await pTimeout(runJob(context, v.parse(payloadSchema, payload)), {
        milliseconds: JOB_TIMEOUT_SECONDS * SECOND_MS,
      });
    } catch (error) {
      logger.warn({ err: error, attempt: job.attempts }, 'job failed');
      // graphile-worker stores the message, and the original one may quote push tokens.
      throw new Error(`Job ${job.id} failed: see the log entries with this jobId`, {
        cause: error,
      });
    }
  };
}

export function createTasks(services: TaskServices): Record<TaskName, Task> {
  return {
    send_chart_notice: createTask(services, ChartNoticeSchema, sendChartNotice),
    send_chart_notice_mail: createTask(services, ChartNoticeMailSchema, sendChartNoticeMail),
    send_broadcast_batch: createTask(services, BroadcastBatchSchema, sendBroadcastBatch),
    send_account_mail: createTask(services, AccountMailSchema, sendAccountMail),
    send_email_code: createTask(services, EmailCodeJobSchema, sendEmailCode),
    enqueue_broadcast_mails: createTask(services, BroadcastBatchSchema, enqueueBroadcastMails),
    send_broadcast_mail: createTask(services, BroadcastMailSchema, sendBroadcastMail),
    check_receipts: createTask(services, ReceiptBatchSchema, checkReceipts),
  };
}
