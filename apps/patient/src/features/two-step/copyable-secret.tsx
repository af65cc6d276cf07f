import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { spellOutCharacters } from '../../locales/spell-out';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { MONOSPACE_FONT } from '../../ui/theme';

interface CopyableSecretProps {
  lines: string[];
  clipboardText?: string;
  copyLabel: string;
}

export function CopyableSecret({
  lines,
  clipboardText = lines.join('\n'),
  copyLabel,
}: CopyableSecretProps) {
  const { t } = useTranslation();
  const [copyResult, setCopyResult] = useState<'copied' | 'copyFailed'>();

  async function copySecret(): Promise<void> {
    const isCopied = await setStringAsync(clipboardText).catch(() => false);
    setCopyResult(isCopied ? 'copied' : 'copyFailed');
  }

  return (
    <>
      {lines.map((line) => (
        <Text key={line} selectable aria-label={spellOutCharacters(line)} style={styles.line}>
          {line}
        </Text>
      ))}
      <Button variant="secondary" icon={Copy} label={copyLabel} onPress={() => void copySecret()} />
      {copyResult && (
        <Notice
          tone={copyResult === 'copied' ? 'success' : 'urgent'}
          message={t(`twoStep.${copyResult}`)}
          isAnnounced
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { fontFamily: MONOSPACE_FONT, textAlign: 'center' } });
