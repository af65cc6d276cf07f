import type { Language } from '@portal/domain';
import type { CodePurpose } from '../../db/schema/account';
import type { Mail } from '../../outbound/mailer';
import { ENGLISH_MAIL_WORDING, type MailWording } from './mail-wording-en';
import { SPANISH_MAIL_WORDING } from './mail-wording-es';

const MAIL_WORDING: Record<Language, MailWording> = {
  en: ENGLISH_MAIL_WORDING,
  es: SPANISH_MAIL_WORDING,
};

export type AccountMailKind = keyof MailWording['accountMails'];

export function isAccountMailKind(kind: unknown): boolean {
  return Object.hasOwn(ENGLISH_MAIL_WORDING.accountMails, String(kind));
}

export function buildAccountMail(to: string, language: Language, kind: AccountMailKind): Mail {
  const { accountMails, accountAdvice } = MAIL_WORDING[language];
  const { subject, text } = accountMails[kind];
  return { to, subject, text: `${text}\n\n${accountAdvice}` };
}

export function buildCodeMail(
  to: string,
  language: Language,
  purpose: CodePurpose,
  code: string,
): Mail {
  const { codeMails, codeAdvice } = MAIL_WORDING[language];
  const { subject, text } = codeMails[purpose];
  return { to, subject, text: [text, code, codeAdvice].join('\n\n') };
}
