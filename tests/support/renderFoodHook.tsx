import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  configure,
  renderHook,
  type RenderHookResult,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulatorProject';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { createFirebaseClient } from '../../src/config/firebaseClient';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { disableActEnvironment } from './actEnvironment';
import { FakeCallableServer } from './FakeCallableServer';

configure({ asyncUtilTimeout: 20_000 });
disableActEnvironment();

let cleanUpHook: (() => Promise<void>) | null = null;

afterEach(() => cleanUpHook?.());

/** Renders a hook on a fake phone whose functions are a FakeCallableServer. */
export async function renderFoodHook<Result, Props>(
  useHook: (props: Props) => Result,
  initialProps: Props,
): Promise<
  RenderHookResult<Result, Props> & {
    server: FakeCallableServer;
    platform: FakePlatform;
  }
> {
  const server = new FakeCallableServer();
  const port = await server.startListening();
  const platform = createFakePlatform();
  const firebase = createFirebaseClient(
    EMULATOR_FIREBASE_OPTIONS,
    platform.secureStorage,
    {
      host: '127.0.0.1',
      authPort: port,
      firestorePort: port,
      functionsPort: port,
    },
  );
  const services = {
    ...platform,
    firebase,
    config: { websiteUrl: 'https://pharmacy.example', appVersion: '1.0.0' },
  };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });

  const hook = renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesProvider>
    ),
  });
  cleanUpHook = async () => {
    await deleteApp(firebase.app);
    server.stopListening();
  };
  return { ...hook, server, platform };
}
