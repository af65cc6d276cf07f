import type { RecordGrant } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function GrantRow({ grant, onRevoke }: { grant: RecordGrant; onRevoke: () => void }) {
  const { t } = useTranslation();
  const { email, relationship, createdAt, practice } = grant;
  const date = useDateFormatter().formatInstant('shortDayWithYear', createdAt, practice.timeZone);
  return (
    <Card>
      <Text variant="label">{email}</Text>
      <Text>{t(`guardianship.relationships.${relationship}`)}</Text>
      <Text variant="small" color="muted">
        {t('guardianship.since', { practice: practice.name, date })}
      </Text>
      <Button
        variant="dangerSecondary"
        label={t('guardianship.revoke')}
        spokenLabel={t('guardianship.revokeSpoken', { email })}
        onPress={onRevoke}
      />
    </Card>
  );
}
