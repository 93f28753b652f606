import { isWithinServiceHours } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useCallNumber } from '../../hooks/useCallNumber';
import { useNowMs } from '../../hooks/useNowMs';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Row } from '../Row';
import { TextLink } from '../TextLink';

interface ServiceNoticeProps {
  onOpenMedicalHelp: () => void;
}

/** Says when the team is away, and always offers the way to urgent help. */
export function ServiceNotice({
  onOpenMedicalHelp,
}: ServiceNoticeProps): ReactNode {
  const nowMs = useNowMs();
  const helpAction = { label: 'Get medical help', onPress: onOpenMedicalHelp };
  if (isWithinServiceHours(nowMs)) {
    return (
      <Banner
        tone="primary"
        icon="medical-bag"
        title="Can't wait?"
        action={helpAction}
      />
    );
  }
  return (
    <Banner tone="warning" icon="weather-night" title="We reply Mon–Fri, 9–5">
      <AppText variant="caption" color="onWarningSurface">
        If it can't wait, call <PhoneNumberLink phoneNumber="111" />. In an
        emergency, call <PhoneNumberLink phoneNumber="999" />.
      </AppText>
      <Row style={styles.helpLink}>
        <TextLink
          {...helpAction}
          variant="caption"
          color="onWarningSurface"
          isUnderlined
        />
      </Row>
    </Banner>
  );
}

function PhoneNumberLink({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const callNumber = useCallNumber();
  return (
    <AppText
      role="link"
      variant="caption"
      weight="bold"
      color="onWarningSurface"
      style={styles.phoneNumber}
      onPress={() => callNumber(phoneNumber)}
    >
      {phoneNumber}
    </AppText>
  );
}

const styles = StyleSheet.create({
  helpLink: { marginTop: SPACING.sm },
  phoneNumber: { textDecorationLine: 'underline' },
});
