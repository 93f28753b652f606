import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AuthStatusBanner } from '../../components/account/AuthStatusBanner';
import { EMAIL_INPUT_PROPS } from '../../components/account/emailInputProps';
import { PasswordField } from '../../components/account/PasswordField';
import { SessionEndBanner } from '../../components/account/SessionEndBanner';
import { SignInLayout } from '../../components/account/SignInLayout';
import { WebsiteLink } from '../../components/account/WebsiteLink';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FormTextField } from '../../components/FormTextField';
import { TextLink } from '../../components/TextLink';
import { SPACING } from '../../constants/layout';
import { useSessionContext } from '../../context/SessionContext';
import { useSignInForm } from '../../hooks/account/useSignInForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SignInScreenProps } from '../../navigation/routes';

export function SignInScreen({
  navigation,
}: SignInScreenProps<'SignIn'>): ReactNode {
  const isOnline = useIsOnline();
  const { state } = useSessionContext();
  const wasAccountDeleted =
    state.status === 'signed_out' && state.endReason === 'account_deleted';
  const {
    form,
    error,
    isSigningIn,
    isRequestingCode,
    submitPassword,
    requestCode,
  } = useSignInForm((email, delivery) =>
    navigation.navigate('SignInCode', { email, delivery }),
  );

  return (
    <SignInLayout>
      <AppText role="heading" variant="heading">
        {wasAccountDeleted ? 'Take care' : 'Welcome back'}
      </AppText>
      <AuthStatusBanner
        error={error}
        offlineMessage="Connect to the internet to sign in."
      >
        <SessionEndBanner />
      </AuthStatusBanner>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="next"
        submitBehavior="submit"
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitPassword}
        labelAction={
          <TextLink
            label="Forgotten it?"
            accessibilityLabel="Forgotten it? Reset your password"
            onPress={() =>
              navigation.navigate('ResetPassword', {
                email: form.getValues('email'),
              })
            }
          />
        }
      />
      <Column gap="sm" style={styles.actions}>
        <Button
          label="Sign in"
          isDisabled={!isOnline}
          isLoading={isSigningIn}
          onPress={submitPassword}
        />
        <Button
          variant="secondary"
          icon="email-outline"
          label="Email me a code"
          isDisabled={!isOnline}
          isLoading={isRequestingCode}
          onPress={requestCode}
        />
        <WebsiteLink />
      </Column>
      <TextLink
        variant="caption"
        label="Get medical help"
        onPress={() => navigation.navigate('MedicalHelp')}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.xs } });
