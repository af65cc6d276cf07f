import { countCharacters, MAX_REASON_LENGTH } from '@portal/domain';
import { type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField, type FormTextFieldProps } from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Sets no `maxLength`, which would count UTF-16 units and silently truncate pasted text. */
export function ReasonField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const text: string = useWatch({ control: props.control, name: props.name });
  const characterCount = countCharacters(text.trim());
  return (
    <Column gap="xs">
      <FormTextField multiline style={styles.input} {...props} />
      <Text
        variant="small"
        color={characterCount > MAX_REASON_LENGTH ? 'urgent' : 'muted'}
        style={styles.count}
      >
        {t('common.characterCount', { used: characterCount, limit: MAX_REASON_LENGTH })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 88 }, count: { alignSelf: 'flex-end' } });
