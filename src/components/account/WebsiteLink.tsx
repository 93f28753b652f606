import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useOpenWebsite } from '../../hooks/account/useOpenWebsite';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { TextLink } from '../TextLink';

export function WebsiteLink(): ReactNode {
  const openWebsite = useOpenWebsite();
  return (
    <Row canWrap gap="xs" justify="center" style={styles.row}>
      <AppText variant="caption" color="textMuted">
        New here?
      </AppText>
      <TextLink
        role="link"
        variant="caption"
        label="Start on our website"
        onPress={openWebsite}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
