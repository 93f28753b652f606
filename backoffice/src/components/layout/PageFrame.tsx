import { Box, Group, Skeleton, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './PageFrame.module.css';

interface PageFrameProps {
  title: ReactNode;
  subtitle: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A page's fixed header. Its children are usually a PageBody and a PageFooter. */
export function PageFrame({
  title,
  subtitle,
  leading,
  actions,
  children,
}: PageFrameProps): ReactElement {
  return (
    <div className={classes.frame}>
      <Group className={classes.header} gap="sm">
        {leading}
        <Box flex="1 1 180px" miw={0}>
          <Title>{title}</Title>
          <Text fz="xs" c="dimmed">
            {subtitle}
          </Text>
        </Box>
        {actions}
      </Group>
      {children}
    </div>
  );
}

/** Focusable, so that the keyboard can scroll a page that has no controls. */
export function PageBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className={classes.body} tabIndex={0}>
      {children}
    </div>
  );
}

export function PageFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Stack className={classes.footer} gap="sm">
      {children}
    </Stack>
  );
}

interface PageColumnsProps {
  main: ReactNode;
  side: ReactNode;
}

export function PageColumns({ main, side }: PageColumnsProps): ReactElement {
  return (
    <div className={classes.columns}>
      <Stack>{main}</Stack>
      <Stack>{side}</Stack>
    </div>
  );
}

export function PageSkeleton(): ReactElement {
  return (
    <div role="progressbar" aria-label="Loading" className={classes.frame}>
      <Stack className={classes.header}>
        <Skeleton height={48} width="45%" />
        <PageColumns
          main={<Skeleton height={300} radius="lg" />}
          side={<Skeleton height={180} radius="lg" />}
        />
      </Stack>
    </div>
  );
}
