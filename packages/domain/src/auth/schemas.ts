import * as v from 'valibot';
import { EmailSchema } from '../fields/contact';
import { failWith } from '../fields/field-errors';
import { createRequiredTextSchema, StorableStringSchema } from '../fields/text';
import { LanguageSchema } from '../languages/language';
import { InviteCodeSchema } from '../patients/invite-code';
import { TwoStepCodeSchema } from '../two-step/code';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

export const PasswordSchema = v.pipe(
  StorableStringSchema,
  v.nonEmpty(failWith('required')),
  v.maxCodePoints(MAX_PASSWORD_LENGTH, failWith('too_long')),
);

export const NewPasswordSchema = v.pipe(
  PasswordSchema,
  v.minCodePoints(MIN_PASSWORD_LENGTH, failWith('too_short')),
);

export const SignInSchema = v.object({
  email: EmailSchema,
  password: PasswordSchema,
  code: v.optional(TwoStepCodeSchema),
});
export type SignIn = v.InferOutput<typeof SignInSchema>;

export const EmailCodeSchema = v.pipe(
  InviteCodeSchema,
  v.description('A mailed code, in any letter case, with or without its dash.'),
);

export const SignUpSchema = v.object({
  email: EmailSchema,
  password: NewPasswordSchema,
  inviteCode: InviteCodeSchema,
  /** Only for an address that another account holds unverified. */
  emailCode: v.optional(EmailCodeSchema),
});
export type SignUp = v.InferOutput<typeof SignUpSchema>;

export const SignUpCodeRequestSchema = v.object({
  ...v.pick(SignUpSchema, ['email', 'inviteCode']).entries,
  language: v.optional(v.pipe(LanguageSchema, v.description('The language of the mailed code.'))),
});
export type SignUpCodeRequest = v.InferOutput<typeof SignUpCodeRequestSchema>;

export const PasswordChangeSchema = v.object({
  currentPassword: PasswordSchema,
  newPassword: NewPasswordSchema,
});
export type PasswordChange = v.InferOutput<typeof PasswordChangeSchema>;

export const RefreshTokenBodySchema = v.object({ refresh_token: createRequiredTextSchema(2048) });
export const RevocationTokenBodySchema = v.object({
  revocation_token: createRequiredTextSchema(2048),
});

export const SessionSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  revocation_token: v.pipe(v.string(), v.description('Can only end this session.')),
  user: v.object({ id: v.string(), email: v.string() }),
});
export type Session = v.InferOutput<typeof SessionSchema>;
