import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ExportKind } from '../../export/createExportFile';
import { useDataExport } from '../../hooks/settings/useDataExport';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, type IconName } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';

interface ExportOption {
  kind: ExportKind;
  icon: IconName;
  title: string;
  subtitle: string;
}

const EXPORT_OPTIONS: ExportOption[] = [
  {
    kind: 'account',
    icon: 'folder-account-outline',
    title: 'Everything in your account',
    subtitle: 'One data file (JSON)',
  },
  {
    kind: 'diary',
    icon: 'silverware-fork-knife',
    title: 'Food diary',
    subtitle: 'Spreadsheet (CSV)',
  },
  {
    kind: 'weighIns',
    icon: 'scale-bathroom',
    title: 'Weigh-ins',
    subtitle: 'Spreadsheet (CSV)',
  },
];

export function ExportCard(): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isAwaitingFirstPull } = useSyncStatus();
  const { pendingKind, startExport } = useDataExport();

  function renderOption({ kind, ...rowProps }: ExportOption): ReactNode {
    if (kind === pendingKind) {
      return (
        <ListRow
          key={kind}
          {...rowProps}
          subtitle="Preparing your file…"
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
      );
    }
    if (!isOnline && (kind === 'account' || isAwaitingFirstPull)) {
      return (
        <ListRow
          key={kind}
          {...rowProps}
          tone="neutral"
          subtitle="Needs a connection"
        />
      );
    }
    return (
      <ListRow
        key={kind}
        {...rowProps}
        trailing={<Icon name="export-variant" />}
        onPress={() => startExport(kind)}
      />
    );
  }

  return (
    <>
      {!isOnline && (
        <OfflineBanner
          message={
            isAwaitingFirstPull
              ? "You can get a copy when you're back online."
              : 'Spreadsheets will have what is on this phone.'
          }
        />
      )}
      <ListCard>{EXPORT_OPTIONS.map(renderOption)}</ListCard>
    </>
  );
}
