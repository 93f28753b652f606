import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import type { CodeDelivery } from '../../hooks/account/useCodeRequest';
import { AppText } from '../AppText';

interface CodeInstructionsProps {
  email: string;
  delivery: CodeDelivery;
}

/** Inline text: it must be the child of an AppText. */
export function CodeInstructions({
  email,
  delivery,
}: CodeInstructionsProps): ReactNode {
  return (
    <>
      {delivery.isNewCode ? "We've sent" : 'A moment ago we sent'} a{' '}
      {SIGN_IN_CODE_LENGTH}-digit code to{' '}
      <AppText variant="label">{email}</AppText>
      {'\n'}It works once, for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
    </>
  );
}
