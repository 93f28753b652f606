import '@mantine/core/styles.css';
import '@mantine/dates/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { SessionGate } from './components/session/SessionGate';
import { DraftProvider } from './context/DraftContext';
import { ServicesContext, type Services } from './context/ServicesContext';
import { ROUTES } from './routes';
import { resolveColorVariables } from './theme/colorVariables';
import { theme } from './theme/theme';

/** signInFooter is rendered below the sign-in form. */
export function renderBackOffice(
  services: Services,
  signInFooter: ReactNode = null,
): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('index.html has no element with id "root"');
  }
  createRoot(container).render(
    <StrictMode>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveColorVariables}
        defaultColorScheme="auto"
      >
        <ServicesContext value={services}>
          <QueryClientProvider client={new QueryClient()}>
            <DraftProvider>
              <SessionGate signInFooter={signInFooter}>
                <RouterProvider router={createBrowserRouter(ROUTES)} />
              </SessionGate>
            </DraftProvider>
          </QueryClientProvider>
        </ServicesContext>
        <Notifications position="bottom-left" containerWidth={400} />
      </MantineProvider>
    </StrictMode>,
  );
}
