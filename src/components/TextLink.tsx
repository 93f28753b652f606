import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../constants/colors';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends LabeledAction {
  variant?: 'label' | 'caption';
  color?: ColorToken;
  /** "link" when the press leaves the app. */
  role?: 'button' | 'link';
  accessibilityLabel?: string;
  /** For a link that has the color of the text around it. */
  isUnderlined?: boolean;
}

/** A text control with a full-size touch target that occupies one text line. */
export function TextLink({
  label,
  onPress,
  variant = 'label',
  color = 'primary',
  role = 'button',
  accessibilityLabel = label,
  isUnderlined = false,
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      role={role}
      feedback="fade"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText
        variant={variant}
        weight="bold"
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -13,
    paddingVertical: 13,
    alignItems: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
