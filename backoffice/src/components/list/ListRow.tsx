import { Box, Text } from '@mantine/core';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './ListRow.module.css';

export interface ListRowContent {
  title: string;
  subtitle: string;
  badge: ReactNode;
}

interface ListRowProps extends ListRowContent {
  to: string;
  state?: unknown;
  isSelected?: boolean;
}

export function RowList({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ul aria-label={label} className={classes.list}>
      {children}
    </ul>
  );
}

export function ListRow({
  to,
  state,
  isSelected = false,
  title,
  subtitle,
  badge,
}: ListRowProps): ReactElement {
  const itemRef = useRef<HTMLLIElement>(null);

  useEffect(() => {
    if (isSelected) {
      itemRef.current?.scrollIntoView({ block: 'nearest' });
    }
  }, [isSelected]);

  return (
    <li ref={itemRef}>
      <Link
        to={to}
        state={state}
        aria-current={isSelected ? 'page' : undefined}
        className={classes.row}
      >
        <Box miw={0}>
          <Text fw={600} lh={1.35}>
            {title}
          </Text>
          <Text fz="xs" c="dimmed" lineClamp={2}>
            {subtitle}
          </Text>
        </Box>
        {badge}
      </Link>
    </li>
  );
}
