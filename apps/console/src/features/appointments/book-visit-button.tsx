import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ComponentProps } from 'react';
import { BookVisitDialog } from './book-visit-dialog';

export function BookVisitButton(
  initialValues: Omit<ComponentProps<typeof BookVisitDialog>, 'onClose'>,
) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button onClick={open}>Book a visit</Button>
      {isOpen && <BookVisitDialog {...initialValues} onClose={close} />}
    </>
  );
}
