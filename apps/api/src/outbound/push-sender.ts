import type { AndroidChannelId, PushData } from '@portal/domain';

export interface Push {
  pushToken: string;
  title: string;
  body: string;
  data: PushData;
  channelId: AndroidChannelId;
  /** How long the push service keeps the push for a device that is offline. */
  ttlSeconds: number;
}

/** Decides which pushes wait when the rate limit is reached. */
export type PushPriority = 'immediate' | 'standard' | 'bulk';

export interface PushFailure {
  /** `unregistered` means that the token can receive no more pushes. */
  status: 'unregistered' | 'failed';
  errorCode: string;
}

export type PushOutcome = { status: 'accepted'; ticketId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Returns the outcome by push token. */
  sendPushes(pushes: Push[], priority: PushPriority): Promise<Map<string, PushOutcome>>;
  /** Returns the receipt by ticket id, and omits those that are not ready. */
  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}
