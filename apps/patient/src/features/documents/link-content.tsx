import { parseHttpsUrl, type PatientDocument } from '@portal/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from '../../locales/language-context';
import { useHasNetwork } from '../../session/connectivity';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useDocumentReadMark } from './use-document-read-mark';
import { ViewerFailure } from './viewer-failure';
import { ViewerLayout } from './viewer-layout';

export function LinkContent({ document }: { document: PatientDocument }) {
  const { t } = useTranslation();
  const { LinkFrame, externalTarget, openExternally } = useServices().documentViewer;
  const hasNetwork = useHasNetwork();
  const initialUrl = parseHttpsUrl(document.url ?? '');
  const [currentUrl, setCurrentUrl] = useState(initialUrl);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const isLoading = status === 'loading' && hasNetwork;
  useDocumentReadMark(document, status === 'loaded');

  const controls = currentUrl && (
    <>
      <Text variant="small" color="muted">
        {t('documents.linkHelp', { host: currentUrl.host })}
      </Text>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t(`documents.openIn.${externalTarget}`)}
        onPress={() => openExternally(currentUrl.href)}
      />
    </>
  );

  if (initialUrl && (isLoading || status === 'loaded')) {
    return (
      <ViewerLayout document={document} isLoading={isLoading} controls={controls}>
        <LinkFrame
          title={document.title}
          url={initialUrl.href}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          onNavigate={(url) => setCurrentUrl(parseHttpsUrl(url) ?? currentUrl)}
        />
      </ViewerLayout>
    );
  }
  return (
    <ViewerLayout document={document} controls={controls}>
      <ViewerFailure
        reason="linkFailed"
        practice={document.practice}
        onRetry={() => setStatus('loading')}
      />
    </ViewerLayout>
  );
}
