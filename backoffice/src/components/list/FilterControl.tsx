import { SegmentedControl, type SegmentedControlItem } from '@mantine/core';
import type { ReactElement } from 'react';

interface FilterControlProps {
  options: SegmentedControlItem[];
  value: string;
  onChange: (value: string) => void;
}

export function FilterControl({
  options,
  value,
  onChange,
}: FilterControlProps): ReactElement {
  return (
    <SegmentedControl
      aria-label="Show"
      fullWidth
      radius="xl"
      data={options}
      value={value}
      onChange={onChange}
    />
  );
}
