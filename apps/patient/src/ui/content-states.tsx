import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Spinner } from './spinner';
import { Column } from './stack';
import { Heading, Text } from './text';
import { createThemedStyles, radius, spacing } from './theme';

export function LoadingState({ spokenLabel }: { spokenLabel: string }) {
  return (
    <View style={useStyles().container}>
      <Spinner spokenLabel={spokenLabel} size="large" />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon source={icon} color="primary" size={32} />
      </View>
      <Heading variant="title" style={styles.centered}>
        {title}
      </Heading>
      {message !== undefined && (
        <Text color="muted" style={styles.centered}>
          {message}
        </Text>
      )}
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: 48 },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 360, marginTop: spacing.md },
}));
