import { getFullName, type Patient, type Practice, type SharedDetails } from '@portal/domain';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { type Control, useController } from 'react-hook-form';
import { FormTextField } from '../../../forms/form-text-field';
import { useTranslation } from '../../../locales/language-context';
import { ChoiceChip } from '../../../ui/choice-chip';
import { Column } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useDemographics } from '../../preregistration/queries';
import type { ChoiceValues, Section } from './form-values';

function describeSection(t: TFunction, section: Section, details: SharedDetails): string {
  const { line1, line2, city, region, postalCode } = details.address ?? {};
  const { insurer, groupNumber, policyHolder } = details.insurance ?? {};
  const partsBySection = {
    address: [line1, line2, city, region, postalCode],
    insurance: [
      insurer,
      groupNumber && t('family.details.group', { groupNumber }),
      policyHolder && t('family.details.holder', { policyHolder }),
    ],
  };
  return partsBySection[section].filter(Boolean).join(', ') || t(`family.details.none.${section}`);
}

function StoredSection(props: { section: Section; patient: Patient; practice: Practice }) {
  const { section, patient, practice } = props;
  const { t } = useTranslation();
  const { data } = useDemographics({ patientId: patient.id, practiceId: practice.id });
  if (!data) return null;
  const details = describeSection(t, section, { address: data.address, insurance: data });
  return (
    <Text variant="small" color="muted">
      {t('family.details.onFile', { practice: practice.name, name: patient.firstName, details })}
    </Text>
  );
}

interface SectionProps {
  control: Control<ChoiceValues, unknown, ChoiceValues>;
  section: Section;
  details: SharedDetails;
}

function PatientChoice({
  control,
  section,
  details,
  patient,
  index,
}: SectionProps & { patient: Patient; index: number }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `choices.${index}.${section}` });
  const isChosen = field.value;
  const needsMemberId = isChosen && section === 'insurance' && Boolean(details.insurance?.insurer);
  return (
    <>
      <ChoiceChip
        role="checkbox"
        icon={Plus}
        label={getFullName(patient)}
        isSelected={isChosen}
        onPress={() => field.onChange(!isChosen)}
      />
      {isChosen &&
        patient.practices.map((practice) => (
          <StoredSection
            key={practice.id}
            section={section}
            patient={patient}
            practice={practice}
          />
        ))}
      {needsMemberId && (
        <FormTextField
          control={control}
          name={`choices.${index}.memberId`}
          label={t('family.details.memberId', { name: patient.firstName })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
    </>
  );
}

export function SectionChoices({ patients, ...props }: SectionProps & { patients: Patient[] }) {
  const { t } = useTranslation();
  const { section, details } = props;
  if (!details[section]) return null;
  const label = t(`family.details.${section}`);
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Text variant="label">{describeSection(t, section, details)}</Text>
      <Text color="muted">{label}</Text>
      {patients.map((patient, index) => (
        <PatientChoice key={patient.id} {...props} patient={patient} index={index} />
      ))}
    </Column>
  );
}
