import * as v from 'valibot';
import { EmailCodeSchema, NewPasswordSchema, PasswordSchema } from '../auth/schemas';
import { EmailSchema } from '../fields/contact';
import { IdSchema } from '../fields/text';

export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const AccountProfileSchema = v.object({ email: v.string(), isEmailVerified: v.boolean() });
export type AccountProfile = v.InferOutput<typeof AccountProfileSchema>;

export const EmailChangeSchema = v.object({
  newEmail: EmailSchema,
  currentPassword: PasswordSchema,
});
export type EmailChange = v.InferOutput<typeof EmailChangeSchema>;

export const EmailConfirmationSchema = v.object({ email: EmailSchema, code: EmailCodeSchema });
export type EmailConfirmation = v.InferOutput<typeof EmailConfirmationSchema>;

export const PasswordResetRequestSchema = v.object({ email: EmailSchema });
export type PasswordResetRequest = v.InferOutput<typeof PasswordResetRequestSchema>;

export const PasswordResetSchema = v.object({
  ...EmailConfirmationSchema.entries,
  newPassword: NewPasswordSchema,
});
export type PasswordReset = v.InferOutput<typeof PasswordResetSchema>;

export const SignedInDeviceSchema = v.object({
  id: v.pipe(v.string(), v.description('The id of the session.')),
  name: v.nullable(v.string()),
  signedInAt: v.string(),
  lastUsedAt: v.pipe(v.string(), v.description('Accurate to 15 minutes.')),
  isCurrent: v.boolean(),
});
export type SignedInDevice = v.InferOutput<typeof SignedInDeviceSchema>;

export const RemoteSignOutSchema = v.object({
  currentPassword: PasswordSchema,
  sessionId: v.optional(v.pipe(IdSchema, v.description('Omit it to end every other session.'))),
});
export type RemoteSignOut = v.InferOutput<typeof RemoteSignOutSchema>;

export const ReauthenticationSchema = v.object({ currentPassword: PasswordSchema });
export type Reauthentication = v.InferOutput<typeof ReauthenticationSchema>;
