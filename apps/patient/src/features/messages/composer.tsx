import {
  countCharacters,
  isPossibleEmergency,
  MAX_MESSAGE_LENGTH,
  MessageBodySchema,
  type Thread,
  toFieldError,
} from '@portal/domain';
import type { TFunction } from 'i18next';
import Send from 'lucide-react-native/icons/send';
import { Fragment, memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import * as v from 'valibot';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { IconButton } from '../../ui/icon-button';
import { useKeyboardLayout } from '../../ui/keyboard-layout';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { FieldError, TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { OfficeAvailability } from './office-availability';
import { OutboxFullError } from './outbox/outbox';

const COUNTER_THRESHOLD = 0.8 * MAX_MESSAGE_LENGTH;

/** Blank text is the composer's initial state, so it has no error. */
function describeInvalidText(t: TFunction, text: string): string | undefined {
  const error = v.safeParse(MessageBodySchema, text).issues?.map(toFieldError)[0];
  if (!error || error.code === 'required') return undefined;
  return t(`validation.${error.code}`, { label: t('messages.field'), limit: MAX_MESSAGE_LENGTH });
}

interface ComposerProps {
  thread: Thread;
  onEmergencyChange: (isEmergency: boolean) => void;
}

/** Owns the typed text, so that a keystroke renders nothing else. */
export const Composer = memo(function Composer({ thread, onEmergencyChange }: ComposerProps) {
  const { t } = useTranslation();
  const { drafts, outbox } = useAccount();
  const { patientId, practiceId } = thread;
  const draftKey = { name: `message:${thread.id}`, patientId, practiceId };
  const readDraft = () => drafts.find(draftKey, v.string()) ?? '';

  const [text, setText] = useState(readDraft);
  const [enqueueError, setEnqueueError] = useState<string>();
  const inputRef = useRef<TextInput>(null);
  // State would update too late for a second tap in the same frame.
  const isEnqueuingRef = useRef(false);

  const characterCount = countCharacters(text.trim());
  const error = enqueueError ?? describeInvalidText(t, text);
  const isEmergency = isPossibleEmergency(text);
  useEffect(() => onEmergencyChange(isEmergency), [isEmergency, onEmergencyChange]);
  const keyboard = useKeyboardLayout();
  // Above the keyboard, a small screen has room for the messages or the office hours, not both.
  const AvailabilityWrapper = thread.lastMessage ? keyboard.HiddenWhileOpen : Fragment;

  function changeText(nextText: string): void {
    setText(nextText);
    setEnqueueError(undefined);
    if (nextText) drafts.save(draftKey, nextText);
    else drafts.discard(draftKey);
  }

  async function submitDraft(): Promise<void> {
    if (isEnqueuingRef.current) return;
    const submittedText = readDraft();
    const body = v.safeParse(MessageBodySchema, submittedText);
    if (!body.success) {
      inputRef.current?.focus();
      return;
    }

    isEnqueuingRef.current = true;
    try {
      await outbox.enqueueMessage(thread, body.output);
      // Characters typed during the write belong to the next message.
      const latestText = readDraft();
      changeText(
        latestText.startsWith(submittedText) ? latestText.slice(submittedText.length) : '',
      );
    } catch (cause) {
      const isOutboxFull = cause instanceof OutboxFullError;
      setEnqueueError(t(isOutboxFull ? 'messages.outboxFull' : 'messages.storageFailed'));
    }
    isEnqueuingRef.current = false;
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {!isEmergency && (
        <AvailabilityWrapper>
          <OfficeAvailability practice={thread.practice} />
        </AvailabilityWrapper>
      )}
      <Row gap="sm" style={styles.controls}>
        <Column fills>
          {/* No maxLength: it counts UTF-16 code units, and silently truncates pasted text. */}
          <TextField
            ref={inputRef}
            label={t('messages.field')}
            placeholder={t('messages.field')}
            isLabelHidden
            multiline
            autoFocus={thread.lastMessage === null}
            value={text}
            onChangeText={changeText}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon={Send}
          spokenLabel={t('messages.send')}
          onPress={() => void submitDraft()}
        />
      </Row>
      {error !== undefined && <FieldError message={error} />}
      {characterCount >= COUNTER_THRESHOLD && (
        <Text variant="small" color="muted">
          {t('common.characterCount', { used: characterCount, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
    </Column>
  );
});

/** A phone's multiline input grows with its text by default. A browser's needs this property. */
const AUTO_GROW_STYLE = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  // The emergency line below has its own touch padding.
  composer: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  controls: { alignItems: 'flex-end' },
  input: { ...AUTO_GROW_STYLE, maxHeight: 144, lineHeight: 24 },
});
