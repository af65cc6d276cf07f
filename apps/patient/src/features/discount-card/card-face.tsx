import type { DiscountCard } from '@portal/domain';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spellOutCharacters } from '../../locales/spell-out';
import { Icon } from '../../ui/icon';
import { Column, SplitRow } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { createThemedStyles, MONOSPACE_FONT, radius } from '../../ui/theme';

const FIELD_NAMES = ['bin', 'pcn', 'group', 'memberId'] as const;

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
      <Text selectable color="onFill" style={styles.value}>
        {displayedValue}
      </Text>
    </View>
  );
}

export function CardFace({ card, holderName }: { card: DiscountCard; holderName: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={useStyles().face}>
      <SplitRow>
        <Heading color="onFill">{holderName}</Heading>
        <Icon source={Pill} color="onFill" size={28} />
      </SplitRow>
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
