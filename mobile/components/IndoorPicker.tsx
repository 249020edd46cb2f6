import type { ReactNode } from 'react';

import { SegmentedControl } from './ui/SegmentedControl';

const OPTIONS = [
  { value: false, label: 'Outdoor' },
  { value: true, label: 'Indoor' },
];

interface IndoorPickerProps {
  value: boolean;
  onChange: (indoor: boolean) => void;
}

export function IndoorPicker({ value, onChange }: IndoorPickerProps): ReactNode {
  return <SegmentedControl label="Where" options={OPTIONS} value={value} onChange={onChange} />;
}
