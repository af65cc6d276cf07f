import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@portal/domain';
import { QueryFallback } from '../../layout/query-fallback';
import { describeError } from '../../locales/describe-error';
import { useTranslation } from '../../locales/language-context';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { SwitchRow } from '../../ui/switch-row';
import { Heading, Text } from '../../ui/text';
import { useNotificationPrefs, useSaveNotificationPref } from './queries';

interface CategorySwitchProps {
  category: NotificationCategory;
  savedValue: boolean;
}

function CategorySwitch({ category, savedValue }: CategorySwitchProps) {
  const { t } = useTranslation();
  const mutation = useSaveNotificationPref(category);
  const label = t(`notifications.labels.${category}`);
  return (
    <>
      <SwitchRow
        label={label}
        description={t(`notifications.descriptions.${category}`)}
        value={mutation.isPending ? mutation.variables : savedValue}
        onValueChange={(isEnabled) => mutation.mutate(isEnabled)}
      />
      {mutation.isError && (
        <Notice
          tone="urgent"
          title={t('notifications.saveFailed')}
          message={describeError(t, mutation.error)}
          isAnnounced
        />
      )}
    </>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const query = useNotificationPrefs();
  const prefs = query.data;
  return (
    <Card>
      <Heading>{t('notifications.title')}</Heading>
      <Text color="muted">{t('notifications.urgentAlwaysNotify')}</Text>
      {prefs ? (
        NOTIFICATION_CATEGORIES.map((category) => (
          <CategorySwitch key={category} category={category} savedValue={prefs[category]} />
        ))
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}
