import type { Broadcast } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from '../../locales/language-context';
import { UnreadLabel } from '../../ui/badge';
import { PressableCard } from '../../ui/card';
import { SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SeverityBadge } from './severity-badge';
import { useBroadcastLabels } from './use-broadcast-labels';

export const BroadcastRow = memo(function BroadcastRow({ broadcast }: { broadcast: Broadcast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publisher, publishedTime } = useBroadcastLabels(broadcast);
  const { id, title, body, severity, readAt } = broadcast;
  const isUnread = readAt === null;
  const spokenParts = [
    isUnread && t('alerts.unread'),
    t(`alerts.severity.${severity}`),
    title,
    publisher,
    publishedTime,
  ];

  return (
    <PressableCard
      spokenLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Alert', { broadcastId: id })}
    >
      <SplitRow>
        <SeverityBadge severity={severity} />
        {isUnread && <UnreadLabel label={t('alerts.unread')} />}
      </SplitRow>
      <Text variant="heading">{title}</Text>
      <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text>
      <Text variant="small" color="muted">{`${publisher} · ${publishedTime}`}</Text>
    </PressableCard>
  );
});
