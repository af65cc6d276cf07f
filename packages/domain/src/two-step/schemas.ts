import * as v from 'valibot';
import { createRequiredTextSchema } from '../fields/text';
import { TwoStepCodeSchema } from './code';

export const TwoStepStatusSchema = v.object({
  enabled: v.boolean(),
  required: v.pipe(v.boolean(), v.description("The staff member's practice requires it.")),
  recoveryCodeCount: v.number(),
});
export type TwoStepStatus = v.InferOutput<typeof TwoStepStatusSchema>;

export const TwoStepSetupSchema = v.object({
  secret: v.pipe(v.string(), v.description('In base32, for typing into an authenticator.')),
  uri: v.pipe(v.string(), v.description('The `otpauth://` URI, for a QR code or a link.')),
  setupToken: v.pipe(v.string(), v.description('Valid for one hour, in this session only.')),
});
export type TwoStepSetup = v.InferOutput<typeof TwoStepSetupSchema>;

export const TwoStepCodeFormSchema = v.object({ code: TwoStepCodeSchema });

export const TwoStepConfirmationSchema = v.object({
  setupToken: createRequiredTextSchema(2048),
  code: TwoStepCodeSchema,
});
export type TwoStepConfirmation = v.InferOutput<typeof TwoStepConfirmationSchema>;

export const RecoveryCodesSchema = v.object({ recoveryCodes: v.array(v.string()) });
export type RecoveryCodes = v.InferOutput<typeof RecoveryCodesSchema>;
