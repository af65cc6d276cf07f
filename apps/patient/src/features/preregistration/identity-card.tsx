import { getFullName } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Card } from '../../ui/card';
import { SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';

function ReadOnlyField({ label, value }: { label: string; value: string }) {
  return (
    <SplitRow accessible>
      <Text color="muted">{label}</Text>
      <Text variant="label">{value}</Text>
    </SplitRow>
  );
}

export function IdentityCard() {
  const { t } = useTranslation();
  const { formatPlainDate } = useDateFormatter();
  const patient = useSelectedPatient();
  return (
    <Card>
      <ReadOnlyField label={t('preregistration.name')} value={getFullName(patient)} />
      <ReadOnlyField
        label={t('preregistration.dateOfBirth')}
        value={formatPlainDate(patient.dateOfBirth)}
      />
      <Text variant="small" color="muted">
        {t('preregistration.readOnlyHint')}
      </Text>
    </Card>
  );
}
