import { Text, type TextProps } from '@mantine/core';
import type { ReactElement } from 'react';

/** Shows text that a person typed, with its line breaks. */
export function MultilineText(
  props: TextProps & { children: string },
): ReactElement {
  return (
    <Text
      {...props}
      style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
    />
  );
}
