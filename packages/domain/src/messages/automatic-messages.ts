import type { Language } from '../languages/language';
import { type Message, RETRACTED_MESSAGE_BODY } from './schemas';

type AutomaticKind = Exclude<Message['kind'], 'text'>;

/** The API stores and returns the English text. */
export const AUTOMATIC_MESSAGE_WORDING: Record<Language, Record<AutomaticKind, string>> = {
  en: {
    your_turn: "It's your turn. Please come to the front desk.",
    retracted: RETRACTED_MESSAGE_BODY,
  },
  es: {
    your_turn: 'Es su turno. Por favor, pase a la recepción.',
    retracted: 'El consultorio eliminó este mensaje.',
  },
};

/** Translates the automatic part of `body`. Typed text, such as a staff note, is unchanged. */
export function localizeMessageBody(
  { kind, body }: Pick<Message, 'kind' | 'body'>,
  language: Language,
): string {
  if (kind === 'text') return body;
  return body.replace(
    AUTOMATIC_MESSAGE_WORDING.en[kind],
    AUTOMATIC_MESSAGE_WORDING[language][kind],
  );
}
