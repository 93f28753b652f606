import { yupResolver } from '@hookform/resolvers/yup';
import {
  Alert,
  Button,
  Card,
  PasswordInput,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { Brand } from '../components/Brand';
import { ErrorAlert } from '../components/ErrorAlert';
import { useServices } from '../context/ServicesContext';
import type { SignOutReason } from '../context/SessionContext';
import { usePageTitle } from '../hooks/usePageTitle';
import {
  signInUser,
  type Credentials,
  type SignInFailure,
} from '../services/session.service';

const credentialsSchema = yup.object({
  email: yup
    .string()
    .trim()
    .required('Enter your work email')
    .email('Enter an email such as name@example.com'),
  password: yup.string().required('Enter your password'),
});

const FAILURE_MESSAGES: Record<SignInFailure, string> = {
  wrongCredentials:
    "That email and password don't match. Check them and try again.",
  disabled: 'This account has been switched off. Speak to your manager.',
  rateLimited: 'Too many attempts. Wait a few minutes, then try again.',
  unreachable:
    "We couldn't reach the server. Check your connection and try again.",
};

const SIGN_OUT_NOTICES: Record<SignOutReason, string | null> = {
  requested: null,
  idle: 'We signed you out after 15 minutes without activity. Sign in to carry on where you were.',
  revoked:
    'Your access to the back office has been removed. Speak to your manager if this is a mistake.',
  notStaff:
    'The back office is for pharmacy staff only. If you are a patient, sign in to the Sorrel app.',
};

interface SignInPageProps {
  signOutReason: SignOutReason | null;
  footer: ReactNode;
}

export function SignInPage({
  signOutReason,
  footer,
}: SignInPageProps): ReactElement {
  usePageTitle('Sign in');
  const { auth } = useServices();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const { register, handleSubmit, formState } = useForm({
    resolver: yupResolver(credentialsSchema),
  });
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  async function submitCredentials(credentials: Credentials): Promise<void> {
    setFailure(null);
    setFailure(await signInUser(auth, credentials));
  }

  return (
    <Stack
      component="main"
      mih="100dvh"
      align="center"
      justify="center"
      gap="lg"
      p="lg"
      bg="var(--color-inverse-surface)"
    >
      <Brand />
      <Card w={420} maw="100%" p="xl">
        <form noValidate onSubmit={handleSubmit(submitCredentials)}>
          <Stack>
            <div>
              <Title>Sign in</Title>
              <Text c="dimmed">Use your pharmacy team account.</Text>
            </div>
            {notice && !failure && <Alert color="yellow">{notice}</Alert>}
            <ErrorAlert message={failure && FAILURE_MESSAGES[failure]} />
            <TextInput
              {...register('email')}
              label="Email"
              type="email"
              size="md"
              autoComplete="username"
              autoFocus
              error={formState.errors.email?.message}
            />
            <PasswordInput
              {...register('password')}
              label="Password"
              size="md"
              autoComplete="current-password"
              error={formState.errors.password?.message}
            />
            <Button
              type="submit"
              size="md"
              mt="xs"
              loading={formState.isSubmitting}
            >
              Sign in
            </Button>
          </Stack>
        </form>
      </Card>
      {footer}
    </Stack>
  );
}
