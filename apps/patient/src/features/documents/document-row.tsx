import type { PatientDocument } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo } from 'react';
import { useTranslation } from '../../locales/language-context';
import { UnreadLabel } from '../../ui/badge';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DocumentOrigin } from './document-origin';

const KIND_ICONS = { pdf: FileText, link: Globe, note: StickyNote };
const MAX_INLINE_LINE_COUNT = 8;

export const DocumentRow = memo(function DocumentRow({ document }: { document: PatientDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, title, body, readAt } = document;
  return (
    <PressableCard onPress={() => navigation.navigate('Document', { documentId: id })}>
      <SplitRow>
        <Row gap="sm">
          <Icon source={KIND_ICONS[kind]} color="muted" size={20} />
          <Text variant="smallLabel" color="muted">
            {t(`documents.kind.${kind}`)}
          </Text>
        </Row>
        {readAt === null && <UnreadLabel label={t('documents.unread')} />}
      </SplitRow>
      <Text variant="heading">{title}</Text>
      {body !== null && <Text numberOfLines={MAX_INLINE_LINE_COUNT}>{body}</Text>}
      <DocumentOrigin document={document} />
    </PressableCard>
  );
});
