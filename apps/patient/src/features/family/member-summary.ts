import { type Appointment, evaluateAction, type Family } from '@portal/domain';
import { getVisitStage } from '../appointments/visit-stage';

export interface MemberSummary {
  unreadCount: number;
  nextVisit: Appointment | undefined;
  /** What the next visit needs from the user right now. */
  prompt: 'checkIn' | 'called' | undefined;
}

function findPrompt(visit: Appointment, now: Date): MemberSummary['prompt'] {
  if (evaluateAction('checkIn', visit, now).allowed) return 'checkIn';
  return getVisitStage(visit, now) === 'called' ? 'called' : undefined;
}

export function findMemberSummary(
  family: Family | undefined,
  patientId: string,
  now: Date,
): MemberSummary | undefined {
  const member = family?.members.find((candidate) => candidate.patientId === patientId);
  if (!family || !member) return undefined;
  const { messages, alerts, documents } = member.unread;
  const nextVisit = family.visits.find(({ id }) => id === member.nextVisitId);
  return {
    unreadCount: messages + alerts + documents,
    nextVisit,
    prompt: nextVisit && findPrompt(nextVisit, now),
  };
}
