import * as v from 'valibot';
import { CountrySchema, EmailSchema } from '../fields/contact';
import { InstantSchema, TimeZoneSchema } from '../fields/dates';
import { createIntegerSchema } from '../fields/numbers';
import { createRequiredTextSchema, createTextSchema, NameSchema } from '../fields/text';
import { VersionCheckSchema } from '../http/versioning';
import { ADULT_AGE } from '../patients/adult-age';
import { TwoStepStatusSchema } from '../two-step/schemas';

export const PracticeSchema = v.object({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  city: v.string(),
  phone: v.string(),
  timeZone: v.string(),
  country: v.string(),
  subscribed: v.boolean(),
  checkinWindowMinutes: v.number(),
  officeHours: v.pipe(v.string(), v.description('Such as "Mon–Fri, 8 AM–5 PM". May be empty.')),
  replyTime: v.pipe(v.string(), v.description('Such as "1 business day". May be empty.')),
});
export type Practice = v.InferOutput<typeof PracticeSchema>;

export const NewPracticeSchema = v.object({
  name: NameSchema,
  address: NameSchema,
  city: NameSchema,
  phone: createRequiredTextSchema(40),
  timeZone: TimeZoneSchema,
  country: v.optional(CountrySchema, 'US'),
  subscribed: v.optional(v.boolean(), true),
  requireTwoStep: v.optional(v.boolean()),
});
export type NewPractice = v.InferOutput<typeof NewPracticeSchema>;

export const PracticeSettingsSchema = v.object({
  ...PracticeSchema.entries,
  childAccessEndAge: v.number(),
  requireTwoStep: v.boolean(),
  version: v.number(),
});
export type PracticeSettings = v.InferOutput<typeof PracticeSettingsSchema>;

const MAX_CHECKIN_WINDOW_MINUTES = 24 * 60;
/** An ended grant needs a new invite, so a mistyped single digit must not be accepted. */
const MIN_CHILD_ACCESS_END_AGE = 10;

export const PracticeUpdateSchema = v.object({
  ...v.omit(NewPracticeSchema, ['country', 'subscribed']).entries,
  officeHours: v.optional(createTextSchema(120), ''),
  replyTime: v.optional(createTextSchema(60), ''),
  checkinWindowMinutes: createIntegerSchema(1, MAX_CHECKIN_WINDOW_MINUTES),
  childAccessEndAge: createIntegerSchema(MIN_CHILD_ACCESS_END_AGE, ADULT_AGE),
  ...VersionCheckSchema.entries,
});
export type PracticeUpdate = v.InferOutput<typeof PracticeUpdateSchema>;

export const STAFF_ROLES = ['desk', 'manager'] as const;
export const KEY_ROLES = [...STAFF_ROLES, 'import'] as const;
export type Role = (typeof KEY_ROLES)[number];

export const NewStaffMemberSchema = v.object({
  email: EmailSchema,
  name: NameSchema,
  role: v.picklist(STAFF_ROLES),
});
export type NewStaffMember = v.InferOutput<typeof NewStaffMemberSchema>;

export const TEMPORARY_PASSWORD_LIFETIME_DAYS = 7;

const MustChangePasswordSchema = v.pipe(
  v.boolean(),
  v.description('The password is temporary. It works, but the console requires a new one.'),
);

export const StaffMemberSchema = v.object({
  id: v.string(),
  email: v.string(),
  name: v.string(),
  role: v.picklist(STAFF_ROLES),
  active: v.boolean(),
  mustChangePassword: MustChangePasswordSchema,
  twoStepEnabled: v.boolean(),
  version: v.number(),
});
export type StaffMember = v.InferOutput<typeof StaffMemberSchema>;

export const StaffMemberUpdateSchema = v.object({
  name: NameSchema,
  role: v.picklist(STAFF_ROLES),
  active: v.boolean(),
  ...VersionCheckSchema.entries,
});
export type StaffMemberUpdate = v.InferOutput<typeof StaffMemberUpdateSchema>;

export const StaffCredentialsSchema = v.object({
  id: v.string(),
  email: v.string(),
  password: v.string(),
});
export type StaffCredentials = v.InferOutput<typeof StaffCredentialsSchema>;

export const PracticeKeySchema = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(KEY_ROLES),
  createdAt: InstantSchema,
});
export type PracticeKey = v.InferOutput<typeof PracticeKeySchema>;

export const IssuedPracticeKeySchema = v.object({ id: v.string(), key: v.string() });

export const NewPracticeKeySchema = v.object({
  name: v.optional(NameSchema, 'Practice system'),
  role: v.picklist(KEY_ROLES),
});
export type NewPracticeKey = v.InferOutput<typeof NewPracticeKeySchema>;

export const StaffProfileSchema = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(KEY_ROLES),
  mustChangePassword: MustChangePasswordSchema,
  twoStep: TwoStepStatusSchema,
  practice: PracticeSchema,
});
export type StaffProfile = v.InferOutput<typeof StaffProfileSchema>;
