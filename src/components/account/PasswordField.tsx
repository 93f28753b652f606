import { useState, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';
import type { TextFieldProps } from '../TextField';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'label'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          iconColor="textMuted"
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
