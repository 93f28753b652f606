import type { DeletionForm } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useSession } from '../../context/SessionContext';
import {
  useCodeRequest,
  type CodeDelivery,
} from '../../hooks/account/useCodeRequest';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { AuthStatusBanner } from './AuthStatusBanner';
import { CodeInput } from './CodeInput';
import { CodeInstructions } from './CodeInstructions';
import { ResendCodeButton } from './ResendCodeButton';

export function ReauthenticationCodeField({
  control,
}: {
  control: Control<DeletionForm>;
}): ReactNode {
  const { email } = useSession();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control, name: 'code' });
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  const codeRequest = useCodeRequest();

  function requestCode(): void {
    field.onChange('');
    codeRequest.mutate(email, {
      onSuccess: nextDelivery => setDelivery(nextDelivery),
    });
  }

  return (
    <>
      <AuthStatusBanner
        error={codeRequest.error}
        offlineMessage="Connect to the internet to use a code."
      />
      {delivery === null ? (
        <Button
          variant="secondary"
          icon="email-outline"
          label="Email me a code"
          isDisabled={!isOnline}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      ) : (
        <>
          <AppText color="textMuted">
            <CodeInstructions email={email} delivery={delivery} />
          </AppText>
          <CodeInput
            ref={field.ref}
            code={field.value}
            isInvalid={fieldState.invalid}
            onChangeCode={field.onChange}
          />
        </>
      )}
      {fieldState.error?.message !== undefined && (
        <FieldError message={fieldState.error.message} />
      )}
      {delivery !== null && (
        <ResendCodeButton
          resendAtMs={delivery.resendAtMs}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      )}
    </>
  );
}
