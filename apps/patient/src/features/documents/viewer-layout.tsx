import type { PatientDocument } from '@portal/domain';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { LoadingState } from '../../ui/content-states';
import { Heading, Text } from '../../ui/text';
import { CONTENT_COLUMN, createThemedStyles, spacing } from '../../ui/theme';
import { DocumentOrigin } from './document-origin';

interface ViewerLayoutProps {
  document: PatientDocument;
  /** Covers the frame instead of replacing it, because a frame needs its size to load. */
  isLoading?: boolean;
  controls?: ReactNode;
  children: ReactNode;
}

/** Gives a frame all the height between the document's summary and the viewer's controls. */
export function ViewerLayout({ document, isLoading, controls, children }: ViewerLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <ScrollView tabIndex={0} style={styles.summary} contentContainerStyle={styles.summaryContent}>
        <Heading>{document.title}</Heading>
        <DocumentOrigin document={document} />
        {document.body !== null && <Text selectable>{document.body}</Text>}
      </ScrollView>
      <View style={styles.frame}>
        {children}
        {isLoading && (
          <View style={styles.overlay}>
            <LoadingState spokenLabel={t('common.loading')} />
          </View>
        )}
      </View>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexGrow: 0, maxHeight: '25%' },
  summaryContent: {
    ...CONTENT_COLUMN,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  frame: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  controls: {
    ...CONTENT_COLUMN,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
