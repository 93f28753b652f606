import type { ReactNode } from 'react';
import { Banner } from '../Banner';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

export function DeletionConsequences(): ReactNode {
  return (
    <>
      <Banner
        tone="warning"
        title="This can't be undone"
        message="To order again, you'd need a new account."
      />
      <SectionTitle title="What happens" />
      <ListCard>
        <ListRow
          icon="notebook-remove-outline"
          title="Your records are deleted"
          subtitle="Your details, diary, habits, badges, weigh-ins and messages."
        />
        <ListRow
          icon="cellphone-remove"
          title="Your progress photos go too"
          subtitle="So do steps and reminders, on each phone the next time it opens Sorrel online."
        />
        <ListRow
          icon="cash-refund"
          title="Open orders are cancelled"
          subtitle="Paid ones are refunded in full. Anything already dispatched will still arrive."
        />
        <ListRow
          icon="archive-outline"
          title="Order records are kept"
          subtitle="By law the pharmacy keeps the items, totals, dates, status and reviewer."
        />
        <ListRow
          icon="incognito"
          title="They become anonymous"
          subtitle="Your name, address, tracking numbers, check-ins and notes are removed. Payment references go once they're settled."
        />
      </ListCard>
    </>
  );
}
