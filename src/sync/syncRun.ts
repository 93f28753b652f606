import type { LocalDatabase } from '../storage/LocalDatabase';
import type { RecordServer } from './recordServer';

export interface SyncRun {
  database: LocalDatabase;
  server: RecordServer;
  /** Once aborted, a run writes nothing more: the account may be wiped. */
  signal: AbortSignal;
}
