import { SegmentedControl } from '@mantine/core';
import type { Language } from '@portal/domain';

export type SlipLanguage = Language | 'both';

const OPTIONS: { value: SlipLanguage; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Spanish' },
  { value: 'both', label: 'Both' },
];

interface SlipLanguageControlProps {
  value: SlipLanguage;
  onChange: (value: SlipLanguage) => void;
}

export function SlipLanguageControl(props: SlipLanguageControlProps) {
  return <SegmentedControl aria-label="Slip language" data={OPTIONS} {...props} />;
}
