import type { PatientDocument } from '@portal/domain';
import { MAX_ZOOM, MIN_ZOOM, type PdfView } from '@portal/pdf-viewer';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { QueryFallback } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import { useServices } from '../../session/services-context';
import { IconButton } from '../../ui/icon-button';
import { ScrollContent } from '../../ui/screen';
import { Row, SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePdfBytes } from './queries';
import { useDocumentReadMark } from './use-document-read-mark';
import { usePdfViewer } from './use-pdf-viewer';
import { ViewerFailure } from './viewer-failure';
import { ViewerLayout } from './viewer-layout';

const ZOOM_FACTOR = 1.5;

function PdfControls({ view, onZoom }: { view: PdfView; onZoom: (factor: number) => void }) {
  const { t } = useTranslation();
  const { pageNumber, pageCount, zoom } = view;
  return (
    <SplitRow>
      <Text variant="label">{t('documents.pagePosition', { pageNumber, pageCount })}</Text>
      <Row>
        <IconButton
          icon={ZoomOut}
          variant="primary"
          spokenLabel={t('documents.zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          variant="primary"
          spokenLabel={t('documents.zoomIn')}
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
      </Row>
    </SplitRow>
  );
}

function PdfViewer({ document, bytes }: { document: PatientDocument; bytes: Uint8Array }) {
  const { PdfFrame } = useServices().documentViewer;
  const { state, frameProps, zoomBy, restartViewer } = usePdfViewer(bytes);
  useDocumentReadMark(document, state.status === 'displayed');
  return (
    <ViewerLayout
      document={document}
      isLoading={state.status === 'starting'}
      controls={state.status === 'displayed' && <PdfControls view={state.view} onZoom={zoomBy} />}
    >
      {state.status === 'failed' ? (
        <ViewerFailure reason={state.reason} practice={document.practice} onRetry={restartViewer} />
      ) : (
        <PdfFrame title={document.title} {...frameProps} />
      )}
    </ViewerLayout>
  );
}

export function PdfContent({ document }: { document: PatientDocument }) {
  const query = usePdfBytes(document.id);
  if (query.data) return <PdfViewer document={document} bytes={query.data} />;
  return (
    <ViewerLayout document={document}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </ViewerLayout>
  );
}
