import type { ReactNode } from 'react';
import { QueryProvider } from '../context/QueryProvider';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignInNavigator } from '../navigation/SignInNavigator';

export function SignedOutApp(): ReactNode {
  return (
    <QueryProvider>
      <NavigationRoot>
        <SignInNavigator />
      </NavigationRoot>
    </QueryProvider>
  );
}
