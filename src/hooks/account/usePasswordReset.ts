import { yupResolver } from '@hookform/resolvers/yup';
import { emailInputSchema, type EmailInput } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { requestPasswordReset } from '../../services/auth.service';
import { useIsOnline } from '../useIsOnline';

interface PasswordReset {
  control: Control<EmailInput>;
  error: Error | null;
  isSending: boolean;
  /** The address of the accepted request, or null before one. */
  recipientEmail: string | null;
  submitEmail(): Promise<void>;
}

export function usePasswordReset(initialEmail: string): PasswordReset {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm<EmailInput>({
    resolver: yupResolver(emailInputSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({
    mutationFn: (email: string) => requestPasswordReset(firebase, email),
  });

  return {
    control,
    error: request.error,
    isSending: request.isPending,
    recipientEmail: request.isSuccess ? request.variables : null,
    submitEmail: handleSubmit(({ email }) => {
      if (isOnline && !request.isPending) {
        request.mutate(email);
      }
    }),
  };
}
