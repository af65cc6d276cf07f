import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../locales/language-context';
import { IconButton } from '../ui/icon-button';
import { Row, SplitRow } from '../ui/stack';
import { Heading } from '../ui/text';
import { spacing } from '../ui/theme';

/** The header does not scroll, so a long practice name would leave no room for the content. */
const MAX_TITLE_LINES = 2;

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
  onBack?: () => void;
}

/** Drawn by the app, because a native header cannot wrap a long title or large text. */
export function ScreenHeader({ title, trailing, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SplitRow>
      <Row style={styles.leading}>
        <IconButton
          icon={ChevronLeft}
          spokenLabel={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Heading level={1} variant="title" numberOfLines={MAX_TITLE_LINES}>
          {title}
        </Heading>
      </Row>
      {trailing}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 0, marginLeft: -spacing.md },
});
