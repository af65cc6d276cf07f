import * as v from 'valibot';

const itemEntries = { chartId: v.string(), id: v.string() };

/** The payload of a job about one item of a chart. It holds no content. */
export const ChartNoticeSchema = v.variant('kind', [
  v.object({
    kind: v.picklist(['appointment_reminder', 'preregistration_reminder', 'checkin_reminder']),
    ...itemEntries,
    sendAt: v.string(),
  }),
  v.object({
    kind: v.picklist([
      'appointment_confirmed',
      'appointment_declined',
      'appointment_moved',
      'appointment_cancelled',
      'appointment_change_refused',
      'delay_announced',
      'delay_cleared',
      'earlier_offer',
      'your_turn',
    ]),
    ...itemEntries,
  }),
  v.object({ kind: v.literal('message'), ...itemEntries, messageId: v.string() }),
  v.object({ kind: v.literal('document'), ...itemEntries }),
  v.object({ kind: v.literal('grant_ending'), ...itemEntries }),
]);
export type ChartNotice = v.InferOutput<typeof ChartNoticeSchema>;

export const ChartNoticeMailSchema = v.object({
  notice: ChartNoticeSchema,
  noticeId: v.string(),
  accountId: v.string(),
});
export type ChartNoticeMail = v.InferOutput<typeof ChartNoticeMailSchema>;
