import { Button } from '@mantine/core';
import { Download } from 'lucide-react';
import type { StaffSession } from '../session/session-manager';
import { useStaff } from '../session/staff-context';
import { useAction } from '../session/use-action';

interface DownloadButtonProps {
  label: string;
  downloadFile: (session: StaffSession) => Promise<void>;
}

export function DownloadButton({ label, downloadFile }: DownloadButtonProps) {
  const session = useStaff();
  const download = useAction({ submit: () => downloadFile(session) });
  return (
    <Button
      variant="outline"
      w="fit-content"
      leftSection={<Download size={18} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {label}
    </Button>
  );
}
