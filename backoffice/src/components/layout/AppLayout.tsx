import { Alert, Button } from '@mantine/core';
import { useHotkeys, useNetwork } from '@mantine/hooks';
import { mdiCloudOffOutline } from '@mdi/js';
import { useRef, type ReactElement } from 'react';
import { Outlet, useLocation } from 'react-router';
import { usePageTitle } from '../../hooks/usePageTitle';
import { Icon } from '../Icon';
import classes from './AppLayout.module.css';
import { SECTIONS } from './sections';
import { Sidebar } from './Sidebar';

export function AppLayout(): ReactElement {
  const { pathname } = useLocation();
  usePageTitle(
    SECTIONS.find(section => pathname.startsWith(section.path))?.label ??
      'Page not found',
  );
  const { online } = useNetwork();
  const mainRef = useRef<HTMLElement>(null);

  // Single-key shortcuts are inactive while a field has focus. Dialogs render outside <main>.
  function blurFocusedField({ target }: KeyboardEvent): void {
    if (target instanceof HTMLElement && mainRef.current?.contains(target)) {
      target.blur();
    }
  }
  useHotkeys([['Escape', blurFocusedField, { preventDefault: false }]], []);

  return (
    <div className={classes.layout}>
      <Button
        className={classes.skipButton}
        onClick={() => mainRef.current?.focus()}
      >
        Skip to content
      </Button>
      <Sidebar />
      <main ref={mainRef} tabIndex={-1} className={classes.main}>
        {!online && (
          <Alert
            color="yellow"
            radius={0}
            icon={<Icon path={mdiCloudOffOutline} />}
          >
            You're offline. This page may be out of date, and changes can't be
            saved until you reconnect.
          </Alert>
        )}
        <Outlet />
      </main>
    </div>
  );
}
