import { Button, Group, Text } from '@mantine/core';
import type { Auth } from 'firebase/auth';
import type { ReactElement } from 'react';
import { showErrorNotification } from '../../backoffice/src/helpers/notifications';
import { signInUser } from '../../backoffice/src/services/session.service';
import { STAFF_LOGINS, type TestLogin } from '../testLogins';

export function TestLoginButtons({ auth }: { auth: Auth }): ReactElement {
  async function signInTestUser(login: TestLogin): Promise<void> {
    const failure = await signInUser(auth, login);
    if (failure !== null) {
      showErrorNotification(`Sign-in as ${login.email} failed: ${failure}`);
    }
  }

  return (
    <Group gap="sm">
      <Text fz="xs" c="var(--color-on-inverse-surface-muted)">
        Test logins
      </Text>
      {Object.entries(STAFF_LOGINS).map(([role, login]) => (
        <Button
          key={role}
          variant="default"
          size="xs"
          onClick={() => signInTestUser(login)}
        >
          {login.name}, {role}
        </Button>
      ))}
    </Group>
  );
}
