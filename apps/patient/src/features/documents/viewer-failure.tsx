import type { Practice } from '@portal/domain';
import type { PdfFailure } from '@portal/pdf-viewer';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { CallOfficeButton } from '../../layout/call-office-button';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { ScrollContent } from '../../ui/screen';

const FAILURES = {
  damaged: { icon: FileX, isRetryable: false },
  passwordProtected: { icon: Lock, isRetryable: false },
  viewerFailed: { icon: FileX, isRetryable: true },
  linkFailed: { icon: CloudAlert, isRetryable: true },
};

interface ViewerFailureProps {
  reason: PdfFailure | 'linkFailed';
  practice: Practice;
  onRetry: () => void;
}

export function ViewerFailure({ reason, practice, onRetry }: ViewerFailureProps) {
  const { t } = useTranslation();
  const { icon, isRetryable } = FAILURES[reason];
  return (
    <ScrollContent>
      <EmptyState
        icon={icon}
        title={t(`documents.failure.${reason}.title`)}
        message={t(`documents.failure.${reason}.message`)}
      >
        {isRetryable && <Button label={t('common.tryAgain')} onPress={onRetry} />}
        <CallOfficeButton practice={practice} />
      </EmptyState>
    </ScrollContent>
  );
}
