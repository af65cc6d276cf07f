import { useState } from 'react';

/** Whether `value` has ever differed from its value at the first render. */
export function useHasChanged(value: number): boolean {
  const [initialValue] = useState(value);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && value !== initialValue) setHasChanged(true);
  return hasChanged;
}
