import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS pairs a saved password with the "username" field.
  textContentType: 'username',
};
