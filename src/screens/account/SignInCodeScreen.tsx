import { SIGN_IN_CODE_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AuthStatusBanner } from '../../components/account/AuthStatusBanner';
import { CodeInput } from '../../components/account/CodeInput';
import { CodeInstructions } from '../../components/account/CodeInstructions';
import { ResendCodeButton } from '../../components/account/ResendCodeButton';
import { WebsiteLink } from '../../components/account/WebsiteLink';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { useCodeSignIn } from '../../hooks/account/useCodeSignIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SignInScreenProps } from '../../navigation/routes';
import { getAuthErrorReason } from '../../services/authError';

export function SignInCodeScreen({
  route,
}: SignInScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const isOnline = useIsOnline();
  const signIn = useCodeSignIn(email, route.params.delivery);
  const { code, delivery, error } = signIn;
  const errorReason = error && getAuthErrorReason(error);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  return (
    <ScrollScreen
      header={<ScreenHeader title="Sign in with a code" />}
      footer={
        isComplete && (
          <Button
            label="Sign in"
            isDisabled={!isOnline}
            isLoading={signIn.isVerifying}
            onPress={signIn.submitCode}
          />
        )
      }
    >
      <FormIntroduction illustration="envelope" title="Check your email">
        <CodeInstructions email={email} delivery={delivery} />
      </FormIntroduction>
      <AuthStatusBanner
        error={error}
        offlineMessage="Connect to the internet to use your code."
      >
        {signIn.wasResent && (
          <Banner tone="primary" title="We've sent a new code" />
        )}
      </AuthStatusBanner>
      <CodeInput
        code={code}
        isInvalid={errorReason === 'code_incorrect' && code === ''}
        onChangeCode={signIn.changeCode}
      />
      {errorReason === 'no_account' ? (
        <WebsiteLink />
      ) : (
        <ResendCodeButton
          resendAtMs={delivery.resendAtMs}
          isLoading={signIn.isResending}
          onPress={signIn.resendCode}
        />
      )}
    </ScrollScreen>
  );
}
