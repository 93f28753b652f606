import {
  decrementAmountInput,
  incrementAmountInput,
  type AmountInput,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { RADII } from '../../constants/layout';
import {
  MAX_FIXED_SHAPE_FONT_SCALE,
  TEXT_VARIANTS,
} from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface QuantityStepperProps {
  input: AmountInput;
  onChange: (input: AmountInput) => void;
  accessibilityLabel: string;
  caption: string;
  /** Replaces caption. */
  errorMessage: string | null;
  autoFocus: boolean;
}

export function QuantityStepper({
  input,
  onChange,
  accessibilityLabel,
  caption,
  errorMessage,
  autoFocus,
}: QuantityStepperProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Row gap="md" justify="center">
        <IconButton
          variant="tonal"
          icon="minus"
          accessibilityLabel="Less"
          onPress={() => onChange(decrementAmountInput(input))}
        />
        <TextInput
          aria-label={accessibilityLabel}
          inputMode="decimal"
          autoFocus={autoFocus}
          selectTextOnFocus
          keyboardAppearance={scheme}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
          value={input.quantityText}
          onChangeText={quantityText => onChange({ ...input, quantityText })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput]}
        />
        <IconButton
          variant="tonal"
          icon="plus"
          accessibilityLabel="More"
          onPress={() => onChange(incrementAmountInput(input))}
        />
      </Row>
      {errorMessage === null ? (
        <AppText variant="caption" color="textMuted" align="center">
          {caption}
        </AppText>
      ) : (
        <FieldError message={errorMessage} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    width: 132,
    height: 60,
    padding: 0,
    textAlign: 'center',
    includeFontPadding: false,
    fontFamily: TEXT_VARIANTS.display.fontFamily,
    fontSize: TEXT_VARIANTS.display.fontSize,
    color: colors.text,
    borderRadius: RADII.input,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focusedInput: { borderColor: colors.primary },
}));
