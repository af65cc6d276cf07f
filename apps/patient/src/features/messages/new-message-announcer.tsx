import { localizeMessageBody, type Message, type Practice } from '@portal/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { getSenderName, isOwnMessage } from './delivered-message';

function Announcement({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text role="alert" style={styles.visuallyHidden}>
      {text}
    </Text>
  );
}

interface NewMessageAnnouncerProps {
  /** Newest first. */
  messages: Message[];
  practice: Practice;
}

/** Speaks the newest incoming message, unless it was already there at the first render. */
export function NewMessageAnnouncer({ messages, practice }: NewMessageAnnouncerProps) {
  const { t, language } = useTranslation();
  const [initialSequence] = useState(messages[0]?.sequence ?? 0);
  const incoming = messages.find((message) => !isOwnMessage(message));
  if (!incoming || incoming.sequence <= initialSequence) return null;

  const sender = getSenderName(t, incoming, practice);
  const body = localizeMessageBody(incoming, language);
  const text = t('messages.newMessageSpoken', { sender, body });
  return <Announcement key={incoming.id} text={text} />;
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
