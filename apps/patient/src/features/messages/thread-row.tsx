import { localizeMessageBody, type Thread } from '@portal/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { UnreadDot } from '../../ui/badge';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { OutboxEntry } from './outbox/outbox-store';

const UNSENT_ICONS = { pending: Clock, failed: CircleAlert };

interface ThreadRowProps {
  thread: Thread;
  unsentEntries: OutboxEntry[];
  onPress: () => void;
}

export function ThreadRow({ thread, unsentEntries, onPress }: ThreadRowProps) {
  const { t, language } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { practice, lastMessage, lastMessageAt, unreadCount } = thread;
  const isUnread = unreadCount > 0;

  const unsentEntry = unsentEntries.find(({ state }) => state === 'failed') ?? unsentEntries.at(-1);
  const lastBody = lastMessage && localizeMessageBody(lastMessage, language);
  const preview = (unsentEntry?.body ?? lastBody)?.replace(/\s+/g, ' ');
  const time = lastMessageAt && formatDayAndTime(lastMessageAt, practice.timeZone);
  const status = unsentEntry ? t(`messages.state.${unsentEntry.state}`) : time;
  const statusColor = unsentEntry?.state === 'failed' ? 'urgent' : 'muted';
  const unreadText = isUnread && t('messages.unreadSpoken', { unreadCount });

  return (
    <PressableCard
      spokenLabel={[practice.name, unreadText, status, preview].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row>
        <Column gap="xs" fills>
          <Text variant="heading">{practice.name}</Text>
          <Text variant={isUnread ? 'label' : 'body'} numberOfLines={2}>
            {preview}
          </Text>
          <Row gap="xs">
            {unsentEntry && (
              <Icon source={UNSENT_ICONS[unsentEntry.state]} color={statusColor} size={16} />
            )}
            <Text variant="small" color={statusColor}>
              {status}
            </Text>
          </Row>
        </Column>
        {isUnread && <UnreadDot />}
      </Row>
    </PressableCard>
  );
}
