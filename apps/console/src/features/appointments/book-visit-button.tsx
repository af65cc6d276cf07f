import { Button } from '@mantine/core';
import { useDisclosure, useFocusReturn } from '@mantine/hooks';
import type { ComponentProps } from 'react';
import { BookVisitDialog } from './book-visit-dialog';

export function BookVisitButton(
  initialValues: Omit<ComponentProps<typeof BookVisitDialog>, 'onClose'>,
) {
  const [isOpen, { open, close }] = useDisclosure();
  // The dialog unmounts when it closes, so it cannot return the focus itself.
  useFocusReturn({ opened: isOpen });
  return (
    <>
      <Button onClick={open}>Book a visit</Button>
      {isOpen && <BookVisitDialog {...initialValues} onClose={close} />}
    </>
  );
}
