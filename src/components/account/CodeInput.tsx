import { applyCodeInput, SIGN_IN_CODE_LENGTH } from '@sorrel/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Row } from '../Row';

interface CodeInputProps {
  ref?: Ref<TextInput>;
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One text input over a row of digit cells, so paste and autofill work. */
export function CodeInput({
  ref,
  code,
  isInvalid,
  onChangeCode,
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View>
      <Row aria-hidden gap="xs">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="heading">{code[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        ref={ref}
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={text => onChangeCode(applyCodeInput(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
