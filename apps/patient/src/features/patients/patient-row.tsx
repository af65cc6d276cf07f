import { getFullName, type Patient } from '@portal/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import type { MemberSummary } from '../family/member-summary';

interface PatientRowProps {
  patient: Patient;
  summary: MemberSummary | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function PatientRow({ patient, summary, isSelected, onPress }: PatientRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDayAndTime, formatPlainDate } = useDateFormatter();
  const name = getFullName(patient);
  const birthText = t('patients.born', { date: formatPlainDate(patient.dateOfBirth) });

  function describeNextVisit({ nextVisit }: MemberSummary): string {
    if (!nextVisit) return t('family.noVisit');
    const { startsAt, practice } = nextVisit;
    if (startsAt === null) return t('appointments.waitingForTime');
    return t('family.nextVisit', { time: formatDayAndTime(startsAt, practice.timeZone) });
  }

  const { unreadCount = 0, prompt } = summary ?? {};
  const visitText = summary && describeNextVisit(summary);
  const unreadText = unreadCount > 0 ? t('family.unread', { count: unreadCount }) : undefined;
  const promptText = prompt && t(`family.prompts.${prompt}`);
  const selectedText = isSelected && t('patients.selected');
  const spokenParts = [name, birthText, selectedText, visitText, promptText, unreadText];
  return (
    <PressableCard
      spokenLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={isSelected && { borderColor: colors.primary }}
    >
      <Row>
        <Avatar names={[patient.firstName, patient.lastName]} />
        <Column gap="xs" fills>
          <Text variant="heading">{name}</Text>
          <Text color="muted">{birthText}</Text>
        </Column>
        {isSelected && <Icon source={CircleCheck} color="primary" size={26} />}
      </Row>
      {visitText && <Text variant="smallLabel">{visitText}</Text>}
      {(promptText ?? unreadText) && (
        <Row gap="xs" style={styles.badges}>
          {promptText && <Badge label={promptText} tone="warning" />}
          {unreadText && <Badge label={unreadText} tone="primary" />}
        </Row>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' } });
