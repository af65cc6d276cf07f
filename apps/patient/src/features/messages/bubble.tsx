import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from '../../locales/language-context';
import { Icon, type IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

const TAIL_RADIUS = 4;

const VARIANTS = {
  patient: { side: 'outgoing', textColor: 'onFill', captionColor: 'muted' },
  failed: { side: 'outgoing', textColor: 'text', captionColor: 'urgent' },
  staff: { side: 'incoming', textColor: 'text', captionColor: 'muted' },
  retracted: { side: 'incoming', textColor: 'muted', captionColor: 'muted' },
  yourTurn: { side: 'incoming', textColor: 'success', captionColor: 'muted' },
} as const;

interface BubbleProps {
  variant: keyof typeof VARIANTS;
  body: string;
  caption: string;
  captionIcon?: IconSource;
}

export function Bubble({ variant, body, caption, captionIcon }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { side, textColor, captionColor } = VARIANTS[variant];
  return (
    <Column gap="xs" style={styles[side]}>
      <Column gap="xs" style={[styles.bubble, styles[`${side}Tail`], styles[variant]]}>
        {variant === 'yourTurn' && (
          <Row gap="sm">
            <Icon source={BellRing} color={textColor} />
            <Text variant="title" color={textColor}>
              {t('messages.yourTurn')}
            </Text>
          </Row>
        )}
        {/* Selectable text would consume the tap that retries a failed message on Android. */}
        <Text color={textColor} selectable={variant !== 'failed'}>
          {body}
        </Text>
      </Column>
      <Row gap="xs">
        {captionIcon && <Icon source={captionIcon} color={captionColor} size={16} />}
        <Text variant="small" color={captionColor}>
          {caption}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  incoming: { alignItems: 'flex-start' },
  outgoing: { alignItems: 'flex-end' },
  incomingTail: { borderBottomLeftRadius: TAIL_RADIUS },
  outgoingTail: { borderBottomRightRadius: TAIL_RADIUS },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  patient: { borderColor: colors.primary, backgroundColor: colors.primary },
  failed: { borderColor: colors.urgent, backgroundColor: colors.card },
  staff: { borderColor: colors.divider, backgroundColor: colors.card },
  retracted: { borderColor: colors.fieldBorder, borderStyle: 'dashed' },
  yourTurn: {
    width: '100%',
    maxWidth: '100%',
    paddingVertical: spacing.lg,
    borderColor: colors.success,
    backgroundColor: colors.successTint,
  },
}));
