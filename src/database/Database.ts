import type { BehaviorSubject } from 'rxjs';

import type { Settings } from '@/domain/entities/settings';
import type { Services, SqlConnection } from '@/services/types';

import type { Collections } from './collections';
import type { CommandQueue } from './CommandQueue';
import type { MarkActionLog } from './MarkActionLog';

/** An open gradebook. Code outside src/database/ only passes it to commands and queries. */
export interface Database {
  collections: Collections;
  commands: CommandQueue;
  markActions: MarkActionLog;
  /** The settings changes that are queued but not written yet, oldest first. */
  pendingSettings$: BehaviorSubject<Partial<Settings>[]>;
  /** The files that hold or repeat the records' data, which a deletion must also remove. */
  files: Pick<Services, 'pageImageStore' | 'sharing'>;
  /** Gives `operation` sole use of the connection. It must not call RxDB. */
  runSql<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Runs `read` after earlier background reads, so that other queries wait for at most one. */
  runBackgroundRead(read: () => Promise<void>): Promise<void>;
  generateId(): string;
  getTimestamp(): string;
  /** Waits for queued commands, then releases the file. */
  close(): Promise<void>;
}
