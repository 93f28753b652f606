import { yupResolver } from '@hookform/resolvers/yup';
import {
  credentialsSchema,
  emailSchema,
  type Credentials,
} from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSessionContext } from '../../context/SessionContext';
import { signInWithPassword } from '../../services/auth.service';
import { useIsOnline } from '../useIsOnline';
import { useCodeRequest, type CodeDelivery } from './useCodeRequest';

interface SignInForm {
  form: UseFormReturn<Credentials>;
  error: Error | null;
  isSigningIn: boolean;
  isRequestingCode: boolean;
  submitPassword(): Promise<void>;
  requestCode(): Promise<void>;
}

export function useSignInForm(
  onCodeRequested: (email: string, delivery: CodeDelivery) => void,
): SignInForm {
  const { firebase } = useServices();
  const { startSession } = useSessionContext();
  const isOnline = useIsOnline();
  const form = useForm<Credentials>({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const codeRequest = useCodeRequest();
  const passwordSignIn = useMutation({
    mutationFn: async (credentials: Credentials) =>
      startSession(await signInWithPassword(firebase, credentials)),
  });
  // The keyboard's return key submits even while the buttons are disabled.
  const canSubmit =
    isOnline && !passwordSignIn.isPending && !codeRequest.isPending;

  const submitPassword = form.handleSubmit(credentials => {
    if (canSubmit) {
      Keyboard.dismiss();
      codeRequest.reset();
      passwordSignIn.mutate(credentials);
    }
  });

  async function requestCode(): Promise<void> {
    form.clearErrors('password');
    if (!canSubmit || !(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = emailSchema.cast(form.getValues('email'));
    passwordSignIn.reset();
    codeRequest.mutate(email, {
      onSuccess: delivery => onCodeRequested(email, delivery),
    });
  }

  return {
    form,
    error: passwordSignIn.error ?? codeRequest.error,
    isSigningIn: passwordSignIn.isPending,
    isRequestingCode: codeRequest.isPending,
    submitPassword,
    requestCode,
  };
}
