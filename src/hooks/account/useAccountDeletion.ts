import { yupResolver } from '@hookform/resolvers/yup';
import { deletionFormSchema, type DeletionForm } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import type { FirebaseClient } from '../../config/firebaseClient';
import { AUTH_ERROR_TEXTS } from '../../constants/authErrorTexts';
import { useServices } from '../../context/ServicesContext';
import { useSession, useSessionContext } from '../../context/SessionContext';
import { logFailure } from '../../helpers/logFailure';
import { deleteAccount } from '../../services/accountDeletion.service';
import {
  reauthenticateWithCode,
  reauthenticateWithPassword,
} from '../../services/auth.service';
import {
  getAuthErrorReason,
  type AuthErrorReason,
} from '../../services/authError';
import { saveLocalAccount } from '../../storage/localAccounts';

interface AccountDeletion {
  control: Control<DeletionForm>;
  /** An error that belongs to no field. */
  errorMessage: string | null;
  isDeleting: boolean;
  submitForm(): Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { firebase, keyValueStorage } = useServices();
  const { userId, email } = useSession();
  const { endSession } = useSessionContext();
  const { control, handleSubmit, setError, setValue } = useForm<DeletionForm>({
    resolver: yupResolver(deletionFormSchema),
    defaultValues: {
      confirmation: '',
      method: 'password',
      password: '',
      code: '',
    },
  });

  const deletion = useMutation({
    mutationFn: () => deleteAccount(firebase),
    onSuccess: async () => {
      // If this write fails, the wipe asks the server instead.
      await saveLocalAccount(keyValueStorage, {
        userId,
        isDeleted: true,
      }).catch(error => logFailure('saveLocalAccount', error));
      await endSession(userId, 'account_deleted');
    },
    // A code works once, so a retry repeats only the deletion.
    onError: error =>
      setValue(
        'method',
        isReauthenticationRequired(error) ? 'password' : 'none',
      ),
  });

  const reauthentication = useMutation({
    mutationFn: (form: DeletionForm) =>
      reauthenticateUser(firebase, email, form),
    onMutate: () => deletion.reset(),
    onSuccess: () => deletion.mutate(),
    onError: (error, { method }) =>
      setError(
        method === 'code' ? 'code' : 'password',
        { message: getReauthenticationMessage(getAuthErrorReason(error)) },
        { shouldFocus: true },
      ),
  });

  return {
    control,
    errorMessage: deletion.error && getDeletionMessage(deletion.error),
    isDeleting: reauthentication.isPending || deletion.isPending,
    submitForm: handleSubmit(form => reauthentication.mutate(form)),
  };
}

async function reauthenticateUser(
  firebase: FirebaseClient,
  email: string,
  { method, password, code }: DeletionForm,
): Promise<void> {
  if (method === 'password') {
    await reauthenticateWithPassword(firebase, { email, password });
  } else if (method === 'code') {
    await reauthenticateWithCode(firebase, email, code);
  }
}

function isReauthenticationRequired(error: Error): boolean {
  return getAuthErrorReason(error) === 'reauthentication_required';
}

function getReauthenticationMessage(reason: AuthErrorReason): string {
  if (reason === 'wrong_password' || reason === 'invalid_credential') {
    return "That password isn't right";
  }
  const { title, message } = AUTH_ERROR_TEXTS[reason];
  return `${title}. ${message}`;
}

function getDeletionMessage(error: Error): string {
  return isReauthenticationRequired(error)
    ? AUTH_ERROR_TEXTS.reauthentication_required.title
    : "We couldn't finish deleting your account. Please try again.";
}
