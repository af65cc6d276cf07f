import { EMAIL_CODE_LIFETIME_MINUTES } from '@portal/domain';

export const ENGLISH_MAIL_WORDING = {
  accountMails: {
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
  },
  accountAdvice: 'If you did not expect this, call your practice.',
  codeMails: {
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
  },
  codeAdvice: `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it, even with your practice. If you did not ask for it, ignore this message.`,
};
export type MailWording = typeof ENGLISH_MAIL_WORDING;
