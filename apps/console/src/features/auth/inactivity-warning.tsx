import { Button, Group, Modal, Text } from '@mantine/core';
import type { InactivityTimer } from '@portal/api-client';
import { useSyncExternalStore } from 'react';

/** Above Mantine's dialogs, popovers and toasts. */
const Z_INDEX = 1000;

export function InactivityWarning({ timer }: { timer: InactivityTimer }) {
  const isWarningDue = useSyncExternalStore(timer.subscribe, timer.isWarningDue);
  return (
    <Modal
      title="Are you still there?"
      opened={isWarningDue}
      onClose={timer.extend}
      withCloseButton={false}
      zIndex={Z_INDEX}
    >
      <Text>To protect patient records, you will be signed out in less than 2 minutes.</Text>
      <Group justify="flex-end" mt="md">
        {/* Without stop-propagation, Escape would also discard a dialog under this one. */}
        <Button
          data-autofocus
          data-mantine-stop-propagation
          onClick={timer.extend}
          onKeyDown={({ key }) => {
            if (key === 'Escape') timer.extend();
          }}
        >
          Stay signed in
        </Button>
      </Group>
    </Modal>
  );
}
