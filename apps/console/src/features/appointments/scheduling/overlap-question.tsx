import { Alert, Checkbox, type CheckboxProps } from '@mantine/core';

export function OverlapQuestion(checkboxProps: CheckboxProps) {
  return (
    <Alert color="yellow" title="This overlaps another of the provider’s visits. Is that meant?">
      <Checkbox label="Yes, book both" {...checkboxProps} />
    </Alert>
  );
}
