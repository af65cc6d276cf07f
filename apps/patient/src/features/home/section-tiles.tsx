import type { Home } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { CountBadge } from '../../ui/badge';
import { PressableCard } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Row, SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

/** The width that the longest label needs at the default text size. */
const MIN_TILE_WIDTH = 150;

interface TileProps {
  icon: IconSource;
  label: string;
  screen: 'Appointments' | 'Messages' | 'Alerts' | 'Documents' | 'Providers' | 'DiscountCard';
  unreadCount?: number;
}

function Tile({ icon, label, screen, unreadCount }: TileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const fitsTwoColumns = width - 3 * spacing.lg >= 2 * MIN_TILE_WIDTH * fontScale;
  return (
    <PressableCard
      spokenLabel={
        unreadCount === undefined ? label : t('home.unreadSpoken', { label, unreadCount })
      }
      onPress={() => navigation.navigate(screen)}
      style={[styles.tile, { flexBasis: fitsTwoColumns ? '40%' : '100%' }]}
    >
      <SplitRow>
        <Icon source={icon} color="primary" size={28} />
        <CountBadge count={unreadCount ?? 0} />
      </SplitRow>
      <Text variant="label">{label}</Text>
    </PressableCard>
  );
}

export const SectionTiles = memo(function SectionTiles({
  unread,
}: {
  unread: Home['unread'] | undefined;
}) {
  const { t } = useTranslation();
  return (
    <Row style={styles.grid}>
      <Tile icon={Calendar} label={t('appointments.title')} screen="Appointments" />
      <Tile
        icon={MessageCircle}
        label={t('messages.title')}
        screen="Messages"
        unreadCount={unread?.messages}
      />
      <Tile icon={Bell} label={t('alerts.title')} screen="Alerts" unreadCount={unread?.alerts} />
      <Tile
        icon={FileText}
        label={t('documents.title')}
        screen="Documents"
        unreadCount={unread?.documents}
      />
      <Tile icon={Stethoscope} label={t('providers.title')} screen="Providers" />
      <Tile icon={Pill} label={t('discountCard.title')} screen="DiscountCard" />
    </Row>
  );
});

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  tile: { flexGrow: 1 },
});
