import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { IconText } from './icon-text';
import { Column } from './stack';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export function FieldError({ id, message }: { id?: string; message: string }) {
  useAnnouncement(message);
  return (
    <View id={id} role="alert">
      <IconText icon={CircleAlert} color="urgent">
        {message}
      </IconText>
    </View>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search box or composer, whose placeholder shows its purpose. The label is still spoken. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, leading, trailing, style, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const description = error ?? hint;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {leading !== undefined && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={description && descriptionId}
          accessibilityHint={description}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {hasError && <FieldError id={descriptionId} message={error} />}
      {!hasError && hint !== undefined && (
        <Text id={descriptionId} variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    outlineColor: colors.primary,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.urgent, outlineColor: colors.urgent },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
    fontSize: 17,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
