import { getLocalDate } from '@sorrel/domain';
import type { AppServices } from '../config/appServices';
import type { SharedFile } from '../platform/fileSharer';
import { fetchPharmacyRecords } from '../services/export.service';
import type { SyncEngine } from '../sync/SyncEngine';
import { createAccountJson } from './accountJson';
import { formatDiaryCsv, formatWeighInsCsv } from './csvFormats';

export type ExportKind = 'account' | 'diary' | 'weighIns';

interface ExportDependencies {
  services: AppServices;
  syncEngine: SyncEngine;
  userId: string;
}

/** Offline, a CSV file has the records on this phone, and kind "account" rejects. */
export async function createExportFile(
  kind: ExportKind,
  { services, syncEngine, userId }: ExportDependencies,
): Promise<SharedFile> {
  const { clock, firebase, networkMonitor } = services;
  const { recordStore } = syncEngine;
  if (networkMonitor.isOnline()) {
    await syncEngine.pullRecords();
  }
  const nowMs = clock.getNowMs();
  const date = getLocalDate(nowMs);

  switch (kind) {
    case 'account':
      return {
        fileName: `sorrel-account-${date}.json`,
        mimeType: 'application/json',
        content: await createAccountJson(
          recordStore,
          await fetchPharmacyRecords(firebase.firestore, userId),
          nowMs,
        ),
      };
    case 'diary':
      return {
        fileName: `sorrel-diary-${date}.csv`,
        mimeType: 'text/csv',
        content: formatDiaryCsv(await recordStore.readRecords('foodEntries')),
      };
    case 'weighIns':
      return {
        fileName: `sorrel-weigh-ins-${date}.csv`,
        mimeType: 'text/csv',
        content: formatWeighInsCsv(await recordStore.readRecords('weighIns')),
      };
  }
}
