import type { ModalProps } from '@mantine/core';
import { modals } from '@mantine/modals';
import type { ReactNode } from 'react';

export function openDialog(
  title: string,
  children: ReactNode,
  size: ModalProps['size'] = 480,
): void {
  modals.open({ title, children, size });
}

export function closeDialog(): void {
  modals.closeAll();
}
