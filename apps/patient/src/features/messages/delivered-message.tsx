import { localizeMessageBody, type Message, type Practice } from '@portal/domain';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Bubble } from './bubble';

const STATE_ICONS = { sent: Check, read: CheckCheck };
const STAFF_VARIANTS = { text: 'staff', your_turn: 'yourTurn', retracted: 'retracted' } as const;

/** The API names no account but the caller's own. */
export function isOwnMessage(message: Message): boolean {
  return message.senderAccountId !== null;
}

export function getSenderName(t: TFunction, message: Message, practice: Practice): string {
  if (message.sender === 'staff') return message.staffName ?? practice.name;
  return t(isOwnMessage(message) ? 'messages.you' : 'messages.otherAccount');
}

interface DeliveredMessageProps {
  message: Message;
  practice: Practice;
  time: string;
}

export function DeliveredMessage({ message, practice, time }: DeliveredMessageProps) {
  const { t, language } = useTranslation();
  const { kind, state } = message;
  const body = localizeMessageBody(message, language);
  const sender = getSenderName(t, message, practice);
  const isFromStaff = message.sender === 'staff';
  const status = isFromStaff ? time : t(`messages.state.${state}`, { time });
  const caption = isOwnMessage(message) ? status : t('messages.caption', { sender, status });
  return (
    <View accessible role="group" aria-label={t('messages.spoken', { sender, body, status })}>
      <Bubble
        variant={isFromStaff ? STAFF_VARIANTS[kind] : 'patient'}
        body={body}
        caption={caption}
        captionIcon={isFromStaff ? undefined : STATE_ICONS[state]}
      />
    </View>
  );
}
