import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attribution } from '../../constants/attributions';
import { SPACING } from '../../constants/layout';
import { useOpenLink } from '../../hooks/useOpenLink';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { TextLink } from '../TextLink';

export function AttributionCard({
  title,
  notice,
  links,
}: Attribution): ReactNode {
  const openLink = useOpenLink();
  return (
    <Card>
      <Column gap="xs">
        <CardHeader title={title} />
        <AppText variant="caption" color="textMuted">
          {notice}
        </AppText>
      </Column>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({ label, url }) => (
            <TextLink
              key={url}
              role="link"
              variant="caption"
              label={label}
              onPress={() => openLink(url, "We couldn't open that page.")}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
});
