import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HelpContactCard } from '../../components/help/HelpContactCard';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCallNumber } from '../../hooks/useCallNumber';
import { useOpenLink } from '../../hooks/useOpenLink';

const YELLOW_CARD_HOST = 'yellowcard.mhra.gov.uk';

export function MedicalHelpScreen(): ReactNode {
  const openLink = useOpenLink();
  const callNumber = useCallNumber();

  function openYellowCardSite(): void {
    openLink(
      `https://${YELLOW_CARD_HOST}`,
      `We couldn't open your browser. Visit ${YELLOW_CARD_HOST}`,
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Get medical help" />}>
      <HelpContactCard
        icon="ambulance"
        tone="danger"
        title="In an emergency"
        description="Call 999 or go to A&E if you or someone else is seriously ill or a life is at risk."
      >
        <Button
          variant="danger"
          icon="phone"
          label="Call 999"
          onPress={() => callNumber('999')}
        />
      </HelpContactCard>
      <HelpContactCard
        icon="phone-in-talk-outline"
        title="If it can't wait"
        description="NHS 111 is free and open day and night. In Northern Ireland, call your GP out-of-hours service."
      >
        <Button
          icon="phone"
          label="Call 111"
          onPress={() => callNumber('111')}
        />
      </HelpContactCard>
      <HelpContactCard
        icon="mortar-pestle-plus"
        title="Ask a pharmacist"
        description="Write to our team in Messages, and we'll reply Mon–Fri, 9–5. Any local pharmacy can help too."
      />
      <HelpContactCard
        icon="stethoscope"
        title="Talk to your GP"
        description="Contact your GP surgery about symptoms or anything else that worries you."
      />
      <HelpContactCard
        icon="card-text-outline"
        tone="warning"
        title="Report a side effect"
        description="The MHRA Yellow Card site takes reports of suspected side effects. It can't give medical help."
      >
        <Button
          variant="secondary"
          icon="open-in-new"
          label="Open Yellow Card"
          onPress={openYellowCardSite}
        />
      </HelpContactCard>
      <AppText variant="caption" color="textMuted" align="center">
        Sorrel is not a medical device and gives no diagnosis or treatment
        advice.
      </AppText>
    </ScrollScreen>
  );
}
