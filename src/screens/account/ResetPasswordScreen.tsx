import type { ReactNode } from 'react';
import { AuthStatusBanner } from '../../components/account/AuthStatusBanner';
import { EMAIL_INPUT_PROPS } from '../../components/account/emailInputProps';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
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
        <FormIntroduction illustration="envelope" title="Check your email">
          If <AppText variant="label">{recipientEmail}</AppText> has an account,
          we've sent it a link to choose a new password.
        </FormIntroduction>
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
        We'll email you a link to choose a new password.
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
