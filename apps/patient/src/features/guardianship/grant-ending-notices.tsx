import type { Patient } from '@portal/domain';
import { CallOfficeButton } from '../../layout/call-office-button';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Notice } from '../../ui/notice';

/** One notice per practice, because each sets its own age limit. */
export function GrantEndingNotices({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const name = patient.firstName;
  return patient.practices.map((practice) => {
    const grant = patient.endingGrants?.find(({ practiceId }) => practiceId === practice.id);
    if (!grant) return null;
    const date = formatInstant('shortDayWithYear', grant.endsAt, practice.timeZone);
    return (
      <Notice
        key={practice.id}
        tone="warning"
        title={t('guardianship.endingTitle', { name, date })}
        message={t('guardianship.ending', { name, practice: practice.name })}
      >
        <CallOfficeButton practice={practice} />
      </Notice>
    );
  });
}
