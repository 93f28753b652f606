import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { requestSignInCode } from '../../services/signInCode.service';

export interface CodeDelivery {
  /** False when the address had been sent a code within the last minute. */
  isNewCode: boolean;
  resendAtMs: number;
}

/** The mutation's variable is the email address. */
export function useCodeRequest(): UseMutationResult<
  CodeDelivery,
  Error,
  string
> {
  const { clock, firebase } = useServices();
  return useMutation({
    mutationFn: async (email: string) => {
      const { status, retryAfterMs } = await requestSignInCode(firebase, email);
      return {
        isNewCode: status === 'sent',
        resendAtMs: clock.getNowMs() + retryAfterMs,
      };
    },
  });
}
