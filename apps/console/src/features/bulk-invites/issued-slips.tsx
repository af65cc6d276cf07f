import { Alert, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { InviteBatch } from '@portal/domain';
import { Printer } from 'lucide-react';
import { useState } from 'react';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { Printout } from '../../ui/printout';
import { formatCount } from '../../wording/format-count';
import { InviteSlip } from '../patients/invites/invite-slip';
import { type SlipLanguage, SlipLanguageControl } from '../patients/invites/slip-language-control';

/** Holds the only copy of the codes, so only Done closes it. */
export function IssuedSlips({ batch, onClose }: { batch: InviteBatch; onClose: () => void }) {
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  const [slipLanguage, setSlipLanguage] = useState<SlipLanguage>('en');
  const slips = batch.slips.map((slip) => (
    <InviteSlip key={slip.chart.id} {...slip} slipLanguage={slipLanguage} />
  ));
  return (
    <Modal
      opened
      title={`${formatCount(slips.length, 'invite')} issued`}
      size={640}
      withCloseButton={false}
      closeOnEscape={false}
      onClose={onClose}
    >
      <Stack>
        <SlipLanguageControl value={slipLanguage} onChange={setSlipLanguage} />
        {slips[0]}
        <Printout>{slips}</Printout>
        {batch.remainingCount > 0 && (
          <Alert role="note" color="yellow">
            Print these first, then issue the remaining{' '}
            {formatCount(batch.remainingCount, 'invite')}.
          </Alert>
        )}
        <Group gap="xs">
          <Text size="sm" c="dimmed" flex={1}>
            One slip a page. The codes are shown only once.
          </Text>
          <Button variant="default" onClick={ignoreRepeatClick(onClose)}>
            Done
          </Button>
          <Button data-autofocus leftSection={<Printer size={18} />} onClick={() => window.print()}>
            Print {formatCount(slips.length, 'slip')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
