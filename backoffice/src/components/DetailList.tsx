import { DataList } from '@mantine/core';
import type { ReactElement } from 'react';

export function DetailList({
  valuesByLabel,
}: {
  valuesByLabel: Record<string, string>;
}): ReactElement {
  return (
    <DataList labelWidth={52} gap="xs">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <DataList.Item key={label}>
          <DataList.ItemLabel>{label}</DataList.ItemLabel>
          <DataList.ItemValue miw={0}>{value}</DataList.ItemValue>
        </DataList.Item>
      ))}
    </DataList>
  );
}
