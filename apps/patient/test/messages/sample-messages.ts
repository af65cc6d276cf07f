import { buildSession } from '../support/auth-stand-in';
import { MAYA, NOW, PRACTICE } from '../support/sample-data';

export const THREAD = {
  id: 'thr_1',
  patientId: MAYA.id,
  practiceId: PRACTICE.id,
  lastMessageAt: null,
  lastMessage: null,
  unreadCount: 0,
  shared: false,
  practice: PRACTICE,
};

export const OWN_SENDER = {
  sender: 'patient',
  senderAccountId: buildSession().user.id,
  staffName: null,
};

/** An unread staff reply. */
export function buildMessage(sequence, overrides = {}) {
  return {
    id: `msg_${sequence}`,
    threadId: THREAD.id,
    sequence,
    sender: 'staff',
    senderAccountId: null,
    staffName: 'Dana Whitfield',
    kind: 'text',
    body: `Reply ${sequence}`,
    sentAt: NOW,
    state: 'sent',
    possibleEmergency: false,
    ...overrides,
  };
}
