import type { Collections } from './collections';
import type { CommandQueue } from './CommandQueue';
import type { MarkActionLog } from './MarkActionLog';

/** An open gradebook. Code outside src/database/ only passes it to commands and queries. */
export interface Database {
  collections: Collections;
  commands: CommandQueue;
  markActions: MarkActionLog;
  generateId(): string;
  getTimestamp(): string;
  /** Waits for queued commands, then releases the file. */
  close(): Promise<void>;
}
