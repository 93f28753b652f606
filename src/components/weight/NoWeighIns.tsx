import type { ReactNode } from 'react';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

export function NoWeighIns({ onAdd }: { onAdd: () => void }): ReactNode {
  return (
    <Card>
      <EmptyState
        illustration="scale"
        title="Your chart starts here"
        message="Add your first weigh-in and you'll see how things change week by week."
        action={{ label: 'Add weigh-in', icon: 'plus', onPress: onAdd }}
      />
    </Card>
  );
}
