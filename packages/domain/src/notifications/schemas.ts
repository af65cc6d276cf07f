import * as v from 'valibot';

const MAX_PUSH_TOKEN_LENGTH = 512;

/** The `data` of every push. `id` is the thread's for `message`, the appointment's for `your_turn`. */
export const PushDataSchema = v.object({
  type: v.picklist([
    'appointment',
    'preregistration',
    'checkin',
    'your_turn',
    'message',
    'document',
    'broadcast',
    'grant',
  ]),
  id: v.string(),
  patientId: v.string(),
});
export type PushData = v.InferOutput<typeof PushDataSchema>;

export const DeviceRegistrationSchema = v.object({
  pushToken: v.pipe(v.string(), v.maxLength(MAX_PUSH_TOKEN_LENGTH), v.regex(/^[!-~]+$/)),
  platform: v.optional(v.picklist(['ios', 'android', 'web'])),
});
export type DeviceRegistration = v.InferOutput<typeof DeviceRegistrationSchema>;

export const NOTIFICATION_CATEGORIES = [
  'appointments',
  'preregistration',
  'checkin',
  'messages',
  'alerts',
  'documents',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const NotificationPrefsSchema = v.object(
  v.entriesFromList(NOTIFICATION_CATEGORIES, v.boolean()),
);
export type NotificationPrefs = v.InferOutput<typeof NotificationPrefsSchema>;

/** An omitted toggle keeps its value. */
export const NotificationPrefsChangeSchema = v.partial(NotificationPrefsSchema);
export type NotificationPrefsChange = v.InferOutput<typeof NotificationPrefsChangeSchema>;

/** The app must create each one: Android drops a push whose `channelId` the device lacks. */
export const ANDROID_CHANNEL_IDS = [...NOTIFICATION_CATEGORIES, 'urgent'] as const;
export type AndroidChannelId = (typeof ANDROID_CHANNEL_IDS)[number];
