import { assertSuccess, readResponse } from '@portal/api-client';
import { createPageSchema, type NewMessage, StaffThreadSchema } from '@portal/domain';
import { ensureChart } from './charts';
import { runAsGuardian, runAsStaffMember } from './clients';
import { type DemoContext, getRelativeInstant } from './context';
import { CONVERSATIONS, type DemoConversation, type DemoMessage } from './data/conversations';
import type { DemoChart } from './data/family';

interface Participant {
  sendMessage: (body: NewMessage) => Promise<void>;
  markRead: (sequence: number) => Promise<void>;
}

async function getThreadId(context: DemoContext, chart: DemoChart): Promise<string> {
  const { chartId, staff } = await ensureChart(context, chart);
  const { items } = await readResponse(
    createPageSchema(StaffThreadSchema),
    staff.GET('/staff/threads', { params: { query: { patientId: chartId } } }),
  );
  const [thread] = items;
  if (!thread) throw new Error(`Chart ${chart.recordNumber} has no thread`);
  return thread.id;
}

function createParticipants(
  context: DemoContext,
  threadId: string,
  staffEmail: string,
): Record<DemoMessage['sender'], Participant> {
  const params = { path: { id: threadId } };
  return {
    patient: {
      sendMessage: (body) =>
        runAsGuardian(context, (guardian) =>
          assertSuccess(guardian.POST('/threads/{id}/messages', { params, body })),
        ),
      markRead: (sequence) =>
        runAsGuardian(context, (guardian) =>
          assertSuccess(guardian.POST('/threads/{id}/read', { params, body: { sequence } })),
        ),
    },
    staff: {
      sendMessage: (body) =>
        runAsStaffMember(context, staffEmail, (staff) =>
          assertSuccess(staff.POST('/staff/threads/{id}/messages', { params, body })),
        ),
      markRead: (sequence) =>
        runAsStaffMember(context, staffEmail, (staff) =>
          assertSuccess(staff.POST('/staff/threads/{id}/read', { params, body: { sequence } })),
        ),
    },
  };
}

async function loadConversation(
  context: DemoContext,
  { chart, staffMember, messages }: DemoConversation,
): Promise<void> {
  const threadId = await getThreadId(context, chart);
  const participants = createParticipants(context, threadId, staffMember.email);
  for (const [index, { sender, body, daysAgo, time, isUnread }] of messages.entries()) {
    const sequence = index + 1;
    const recipient = sender === 'patient' ? 'staff' : 'patient';
    const sentAt = getRelativeInstant(context, -daysAgo, time, chart.practice.timeZone);
    await context.runAt(sentAt, async () => {
      // The id is deterministic, so the API treats a repeated load as a resend.
      await participants[sender].sendMessage({ id: `demo-${threadId}-${sequence}`, body });
      if (!isUnread) await participants[recipient].markRead(sequence);
    });
  }
}

export async function loadConversations(context: DemoContext): Promise<void> {
  for (const conversation of CONVERSATIONS) await loadConversation(context, conversation);
}
