import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { radius, spacing, useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useSelectedPatient } from '../patients/selected-patient-context';

const APPEARANCES = {
  waiting: { icon: CircleCheck, color: 'success', background: 'successTint' },
  called: { icon: BellRing, color: 'onFill', background: 'primary' },
} as const;

export function CheckedInBanner({ stage }: { stage: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { firstName } = useSelectedPatient();
  const { icon, color, background } = APPEARANCES[stage];
  const title = t(`checkIn.${stage}`);
  // CallTakeover speaks the call, with the patient's name.
  useAnnouncement(stage === 'waiting' ? title : undefined);
  return (
    <Column role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={color} size={60} />
      <Heading variant="display" color={color} style={styles.centered}>
        {title}
      </Heading>
      <Text color={color} style={styles.centered}>
        {t(`checkIn.${stage}Hint`, { name: firstName })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', padding: spacing.xl, borderRadius: radius.card },
  centered: { textAlign: 'center' },
});
