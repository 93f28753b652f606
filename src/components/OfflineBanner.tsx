import type { ReactNode } from 'react';
import { Banner } from './Banner';

/** message says what being offline means for the current screen. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title="You're offline"
      message={message}
    />
  );
}
