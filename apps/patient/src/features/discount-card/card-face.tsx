import type { DiscountCard } from '@portal/domain';
import Pill from 'lucide-react-native/icons/pill';
import { View } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { spellOutCharacters } from '../../locales/spell-out';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { createThemedStyles, MONOSPACE_FONT, radius } from '../../ui/theme';

const FIELD_NAMES = ['bin', 'pcn', 'group', 'memberId'] as const;
/** Values start at twice the body size. Above this scale, a 10-digit ID wraps on most phones. */
const MAX_VALUE_FONT_SCALE = 1.3;

function CardField({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const displayedValue = value || t('discountCard.noValue');
  const spokenValue = spellOutCharacters(value) || displayedValue;
  return (
    <View
      accessible
      role="group"
      aria-label={t('discountCard.fieldSpoken', { label, value: spokenValue })}
    >
      <Text color="onFill">{label}</Text>
      <Text
        selectable
        color="onFill"
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={styles.value}
      >
        {displayedValue}
      </Text>
    </View>
  );
}

export function CardFace({ card, holderName }: { card: DiscountCard; holderName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.face}>
      <Row>
        <Column fills>
          <Heading color="onFill">{holderName}</Heading>
        </Column>
        <Icon source={Pill} color="onFill" size={28} />
      </Row>
      {FIELD_NAMES.map((name) => (
        <CardField key={name} label={t(`discountCard.fields.${name}`)} value={card[name]} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { padding: 20, borderRadius: radius.card, backgroundColor: colors.primary },
  value: {
    fontFamily: MONOSPACE_FONT,
    fontSize: 34,
    lineHeight: 42,
    fontWeight: '700',
    letterSpacing: 1,
  },
}));
