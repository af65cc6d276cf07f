import { EMAIL_CODE_LIFETIME_MINUTES } from '@portal/domain';
import type { CodePurpose } from '../../db/schema/account';
import type { Mail } from '../../outbound/mailer';

type Wording = Omit<Mail, 'to'>;

export const ACCOUNT_MAIL_WORDING = {
  account_deleted: {
    subject: 'Your portal account was deleted',
    text: 'Your patient portal account was deleted. Your practice keeps its own records.',
  },
  email_changed: {
    subject: 'Your portal e-mail address was changed',
    text: 'Your patient portal account now uses a different e-mail address.',
  },
  password_changed: {
    subject: 'Your portal password was changed',
    text: 'The password of your patient portal account was changed.',
  },
  recovery_code_used: {
    subject: 'A portal recovery code was used',
    text: 'Someone signed in to your patient portal account with one of your recovery codes.',
  },
  recovery_codes_replaced: {
    subject: 'Your portal recovery codes were replaced',
    text: 'Your patient portal account has new recovery codes. The old ones no longer work.',
  },
  sign_up_repeated: {
    subject: 'You already have a portal account',
    text: 'Someone tried to create a patient portal account with this address, which already has one. Sign in, or choose "Forgot password". Then enter your invite code under "Add patient".',
  },
  two_step_disabled: {
    subject: 'Two-step sign-in was turned off',
    text: 'Signing in to your patient portal account no longer needs a code.',
  },
  two_step_enabled: {
    subject: 'Two-step sign-in was turned on',
    text: 'Signing in to your patient portal account now needs a code from an authenticator app.',
  },
} satisfies Record<string, Wording>;
export type AccountMailKind = keyof typeof ACCOUNT_MAIL_WORDING;

const CODE_MAIL_WORDING: Record<CodePurpose, Wording> = {
  verify_email: {
    subject: 'Confirm your e-mail address',
    text: 'Enter this code in the patient portal to confirm your e-mail address:',
  },
  reset_password: {
    subject: 'Reset your portal password',
    text: 'Enter this code in the patient portal to choose a new password:',
  },
  claim_email: {
    subject: 'Finish creating your portal account',
    text: 'Enter this code in the patient portal to create an account with this address:',
  },
};

export function buildAccountMail(to: string, kind: AccountMailKind): Mail {
  const { subject, text } = ACCOUNT_MAIL_WORDING[kind];
  return { to, subject, text: `${text}\n\nIf you did not expect this, call your practice.` };
}

export function buildCodeMail(to: string, purpose: CodePurpose, code: string): Mail {
  const { subject, text } = CODE_MAIL_WORDING[purpose];
  const advice = `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it, even with your practice. If you did not ask for it, ignore this message.`;
  return { to, subject, text: [text, code, advice].join('\n\n') };
}
