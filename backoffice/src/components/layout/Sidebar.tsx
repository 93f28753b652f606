import {
  Badge,
  Box,
  Text,
  UnstyledButton,
  VisuallyHidden,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiKeyboardOutline, mdiLogout } from '@mdi/js';
import { capitalizeFirstLetter } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { NavLink, useNavigate } from 'react-router';
import { useSession } from '../../context/SessionContext';
import { formatQueueCount } from '../../helpers/formats';
import { useQueueCounts } from '../../hooks/useQueueCounts';
import { useShortcuts } from '../../hooks/useShortcuts';
import { Brand } from '../Brand';
import { Icon } from '../Icon';
import { SECTIONS } from './sections';
import { ShortcutsDialog } from './ShortcutsDialog';
import classes from './Sidebar.module.css';

interface SectionCountProps {
  count: number;
  isFailure: boolean;
}

function SectionCount({ count, isFailure }: SectionCountProps): ReactElement {
  if (isFailure) {
    return (
      <Badge
        color="yellow"
        size="md"
        px="xs"
        ml="auto"
        mr={-6}
        title="Failed refunds"
      >
        {formatQueueCount(count)}
        <VisuallyHidden> with a failed refund</VisuallyHidden>
      </Badge>
    );
  }
  return (
    <Text span fz="xs" ml="auto">
      {formatQueueCount(count)}
      <VisuallyHidden> waiting</VisuallyHidden>
    </Text>
  );
}

export function Sidebar(): ReactElement {
  const { staffMember, endSession } = useSession();
  const navigate = useNavigate();
  const counts = useQueueCounts();
  const [isShortcutsDialogOpen, shortcutsDialog] = useDisclosure();

  useShortcuts({
    ...Object.fromEntries(
      SECTIONS.map((section, index) => [
        index + 1,
        () => navigate(section.path),
      ]),
    ),
    'shift+?': shortcutsDialog.open,
  });

  return (
    <nav aria-label="Main" className={classes.sidebar}>
      <Box px="xs" mb="md">
        <Brand />
      </Box>
      {SECTIONS.map(({ path, label, iconPath, countKey }) => {
        const count = counts && countKey ? counts[countKey] : 0;
        return (
          <NavLink key={path} to={path} className={classes.item}>
            <Icon path={iconPath} />
            {label}
            {count > 0 && (
              <SectionCount
                count={count}
                isFailure={countKey === 'failedRefunds'}
              />
            )}
          </NavLink>
        );
      })}
      <div className={classes.staffMember}>
        <Text fw={600} lh={1.3}>
          {staffMember.name}
        </Text>
        <Text fz="xs" c="var(--color-on-inverse-surface-muted)">
          {capitalizeFirstLetter(staffMember.role)}
        </Text>
      </div>
      <UnstyledButton
        className={classes.item}
        fw={400}
        onClick={shortcutsDialog.open}
      >
        <Icon path={mdiKeyboardOutline} />
        Shortcuts
      </UnstyledButton>
      <UnstyledButton
        className={classes.item}
        fw={400}
        onClick={() => endSession('requested')}
      >
        <Icon path={mdiLogout} />
        Sign out
      </UnstyledButton>
      <ShortcutsDialog
        isOpen={isShortcutsDialogOpen}
        onClose={shortcutsDialog.close}
      />
    </nav>
  );
}
