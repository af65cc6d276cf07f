import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { radius, spacing, type Tone, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS: Record<Tone, IconSource> = {
  muted: Info,
  primary: Info,
  success: CircleCheck,
  warning: CircleAlert,
  urgent: TriangleAlert,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconSource;
  /** For the outcome of an action: screen readers speak it when it appears. */
  isAnnounced?: boolean;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon, isAnnounced, children }: NoticeProps) {
  const colors = useColors();
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Column style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row style={styles.summary}>
        <Icon source={icon ?? DEFAULT_ICONS[tone]} color={tone} size={24} />
        <Column gap="xs" fills role={isAnnounced ? 'alert' : undefined}>
          {title !== undefined && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text color={tone}>{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  summary: { alignItems: 'flex-start' },
});
