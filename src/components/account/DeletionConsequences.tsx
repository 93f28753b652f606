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
        message="To order again, you'd need to start afresh on our website."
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
          title="Sorrel is cleared on your phones"
          subtitle="Progress photos, steps and reminders go too. Any other phone follows when it next opens Sorrel online."
        />
        <ListRow
          icon="cash-refund"
          title="Open orders are cancelled"
          subtitle="Paid orders are refunded in full, unless they've been dispatched. Those will still arrive."
        />
        <ListRow
          icon="incognito"
          title="Orders are kept, anonymised"
          subtitle="By law the pharmacy keeps the items, totals, dates, status and reviewer. Your name, address, tracking numbers, check-ins and notes are removed. A payment reference stays only until its payment or refund is settled."
        />
      </ListCard>
    </>
  );
}
