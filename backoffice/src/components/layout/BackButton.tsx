import { ActionIcon } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import type { ReactElement } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { Icon } from '../Icon';

/** Opens listPath when the page was opened directly and has no history to return to. */
export function BackButton({ listPath }: { listPath: string }): ReactElement {
  const navigate = useNavigate();
  const isFirstHistoryEntry = useLocation().key === 'default';
  return (
    <ActionIcon
      aria-label="Back"
      variant="default"
      size={42}
      onClick={() => (isFirstHistoryEntry ? navigate(listPath) : navigate(-1))}
    >
      <Icon path={mdiArrowLeft} />
    </ActionIcon>
  );
}
