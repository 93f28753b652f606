import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface CardHeaderProps {
  title: string;
  caption?: string;
  captionIcon?: IconName;
}

/** A card's title with an optional muted caption at the right. */
export function CardHeader({
  title,
  caption,
  captionIcon,
}: CardHeaderProps): ReactNode {
  return (
    <Row canWrap justify="space-between" style={styles.header}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {caption !== undefined && (
        <Row gap="xs" style={styles.shrinkable}>
          {captionIcon && (
            <Icon name={captionIcon} size={14} color="textMuted" />
          )}
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.shrinkable}
          >
            {caption}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  shrinkable: { flexShrink: 1 },
});
