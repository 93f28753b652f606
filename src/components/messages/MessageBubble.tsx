import { formatLocalTime, type Message } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { MessageStatus } from './MessageStatus';

const SQUARE_CORNER_RADIUS = 4;

export function MessageBubble({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  if (message.sender === 'patient') {
    return (
      <Column align="flex-end">
        <View style={[styles.bubble, styles.patientBubble]}>
          <AppText
            selectable
            color="onPrimary"
            aria-label={`You: ${message.body}`}
          >
            {message.body}
          </AppText>
        </View>
        <MessageStatus message={message} />
      </Column>
    );
  }
  const senderLabel =
    message.senderRole === 'pharmacist' ? 'Pharmacist' : 'Pharmacy assistant';
  return (
    <Column align="flex-start">
      <View style={[styles.bubble, styles.pharmacyBubble]}>
        <AppText selectable aria-label={`${senderLabel}: ${message.body}`}>
          {message.body}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {`${senderLabel} · ${formatLocalTime(message.sentAt)}`}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '82%',
    marginBottom: 4,
    paddingHorizontal: CARD_GAP,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  patientBubble: {
    borderTopRightRadius: SQUARE_CORNER_RADIUS,
    backgroundColor: colors.primary,
  },
  pharmacyBubble: {
    borderTopLeftRadius: SQUARE_CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
