import type { ReactNode } from 'react';
import { AuthStatusBanner } from '../../components/account/AuthStatusBanner';
import { EMAIL_INPUT_PROPS } from '../../components/account/emailInputProps';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormTextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { usePasswordReset } from '../../hooks/account/usePasswordReset';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SignInScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignInScreenProps<'ResetPassword'>): ReactNode {
  const isOnline = useIsOnline();
  const { control, error, isSending, recipientEmail, submitEmail } =
    usePasswordReset(route.params.email);
  const header = <ScreenHeader title="Reset your password" />;

  if (recipientEmail !== null) {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label="Back to sign in" onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration="envelope"
          title="Check your email"
          message={`If ${recipientEmail} has an account, we've sent it a link to choose a new password.`}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Send reset link"
          isDisabled={!isOnline}
          isLoading={isSending}
          onPress={submitEmail}
        />
      }
    >
      <FormIntroduction illustration="lock" title="It happens to us all">
        Enter the email you ordered with, and we'll send you a link to choose a
        new password.
      </FormIntroduction>
      <AuthStatusBanner
        error={error}
        offlineMessage="Connect to the internet to get your link."
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
    </ScrollScreen>
  );
}
