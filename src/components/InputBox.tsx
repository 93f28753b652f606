import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADII, SPACING } from '../constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../context/ThemeContext';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit shown after the text, such as "kg". */
  suffix?: string;
  /** A control at the right, such as a plain IconButton. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A bordered text input without a visible label. Forms use TextField. */
export function InputBox({
  icon,
  suffix,
  trailing,
  isInvalid = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        boxStyle,
      ]}
    >
      {icon && <Icon name={icon} color="text" />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {suffix !== undefined && <AppText color="textMuted">{suffix}</AppText>}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { marginLeft: -SPACING.sm, marginRight: -12 },
}));
