import { MantineProvider, Title } from '@mantine/core';
import type { ReactElement } from 'react';

export function App(): ReactElement {
  return (
    <MantineProvider>
      <Title>Sorrel back office</Title>
    </MantineProvider>
  );
}
