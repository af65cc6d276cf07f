import type { Thread } from '@portal/domain';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

interface NewMessageButtonProps {
  threads: Thread[];
  onSelect: (thread: Thread) => void;
}

/** Asks for the practice only when the patient has several. */
export function NewMessageButton({ threads, onSelect }: NewMessageButtonProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  function startMessage(): void {
    const [firstThread] = threads;
    if (firstThread && threads.length === 1) onSelect(firstThread);
    else setIsDialogOpen(true);
  }

  function selectThread(thread: Thread): void {
    closeDialog();
    onSelect(thread);
  }

  return (
    <>
      <Button icon={SquarePen} label={t('messages.newMessage')} onPress={startMessage} />
      {isDialogOpen && (
        <Dialog title={t('messages.choosePractice')} onDismiss={closeDialog}>
          {threads.map((thread) => (
            <Button
              key={thread.id}
              variant="secondary"
              label={thread.practice.name}
              onPress={() => selectThread(thread)}
            />
          ))}
          <Button variant="plain" label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
