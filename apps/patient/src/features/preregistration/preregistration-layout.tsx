import type { ReactNode } from 'react';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { ScrollContent } from '../../ui/screen';

export function PreregistrationLayout(props: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PatientScreen title={t('preregistration.title')} footer={props.footer}>
      <ScrollContent>{props.children}</ScrollContent>
    </PatientScreen>
  );
}
