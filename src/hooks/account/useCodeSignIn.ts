import { SIGN_IN_CODE_LENGTH } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSessionContext } from '../../context/SessionContext';
import { signInWithCode } from '../../services/auth.service';
import { getAuthErrorReason } from '../../services/authError';
import { useIsOnline } from '../useIsOnline';
import { useCodeRequest, type CodeDelivery } from './useCodeRequest';

interface CodeSignIn {
  code: string;
  delivery: CodeDelivery;
  error: Error | null;
  isVerifying: boolean;
  isResending: boolean;
  wasResent: boolean;
  /** Submits the code as soon as it is complete. */
  changeCode(code: string): void;
  submitCode(): void;
  resendCode(): void;
}

export function useCodeSignIn(
  email: string,
  firstDelivery: CodeDelivery,
): CodeSignIn {
  const { firebase, haptics } = useServices();
  const { startSession } = useSessionContext();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState(firstDelivery);
  const codeRequest = useCodeRequest();
  const verification = useMutation({
    mutationFn: async (completeCode: string) =>
      startSession(await signInWithCode(firebase, email, completeCode)),
    onError: error => {
      haptics.playEffect('error');
      if (getAuthErrorReason(error) !== 'unreachable') {
        setCode('');
      }
    },
  });

  function verifyCode(candidateCode: string): void {
    if (candidateCode.length === SIGN_IN_CODE_LENGTH && isOnline) {
      codeRequest.reset();
      verification.mutate(candidateCode);
    }
  }

  function changeCode(nextCode: string): void {
    if (nextCode !== code && !verification.isPending) {
      setCode(nextCode);
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    verification.reset();
    setCode('');
    codeRequest.mutate(email, {
      onSuccess: nextDelivery => setDelivery(nextDelivery),
    });
  }

  return {
    code,
    delivery,
    error: verification.error ?? codeRequest.error,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    wasResent: codeRequest.data?.isNewCode ?? false,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
