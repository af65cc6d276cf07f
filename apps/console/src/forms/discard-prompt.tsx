import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';

/** Render this while a page holds unsaved input. It asks before any navigation away. */
export function DiscardPrompt({ onDiscard }: { onDiscard?: () => void }) {
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  const cancelNavigation = () => blocker.reset?.();

  function discardInput(): void {
    blocker.proceed?.();
    onDiscard?.();
  }

  return (
    <Modal
      title="Discard what you typed?"
      opened={blocker.state === 'blocked'}
      onClose={cancelNavigation}
    >
      <Text>It has not been saved.</Text>
      <Group justify="flex-end" gap="xs" mt="md">
        <Button variant="default" onClick={cancelNavigation}>
          Keep editing
        </Button>
        <Button color="red" onClick={discardInput}>
          Discard
        </Button>
      </Group>
    </Modal>
  );
}
