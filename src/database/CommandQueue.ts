import pLimit from 'p-limit';
import { BehaviorSubject, Subject } from 'rxjs';

import {
  COLLECTION_NAMES,
  type ChangeSet,
  type Collections,
  type PendingOperation,
} from './collections';
import { getFormatVersion, migrateRecord, type Migration } from './migrations';
import { validateChanges, writeCollection, writeCollections } from './writeChanges';

/** Validates `changes` and stores all of them or none. */
export type CommitChanges = (changes: ChangeSet) => Promise<void>;

// A command starts only after the previous operation is applied, so at most one is stored.
const OPERATION_ID = 'pending';

/** The only write path. Commands run one at a time, so a command's reads stay true until it ends. */
export class CommandQueue {
  /** True while a stored operation is only partly applied because a write failed. */
  readonly hasStalledOperation$ = new BehaviorSubject(false);

  /** Emits each change once it is durable. */
  readonly committedChanges$ = new Subject<ChangeSet>();

  private readonly enqueue = pLimit(1);

  constructor(
    private readonly collections: Collections,
    private readonly migrations: Migration[],
  ) {}

  /** Runs `command` after all earlier ones. A command that awaits another command deadlocks. */
  run<Result>(command: (commitChanges: CommitChanges) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      if (this.hasStalledOperation$.value) await this.applyStoredOperation();
      return command((changes) => this.commitChanges(changes));
    });
  }

  /** Completes the operation that a crash or a failed write interrupted, if there is one. */
  replayPendingOperation(): Promise<void> {
    return this.enqueue(() => this.applyStoredOperation());
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => undefined);
  }

  private async commitChanges(uncheckedChanges: ChangeSet): Promise<void> {
    const changes = validateChanges(uncheckedChanges);
    const [firstName, ...otherNames] = COLLECTION_NAMES.filter((name) => name in changes);
    if (firstName === undefined) return;
    if (otherNames.length === 0) {
      await writeCollection(this.collections[firstName], changes[firstName] ?? {});
    } else {
      await this.commitOperation(changes);
    }
    this.committedChanges$.next(changes);
  }

  private async commitOperation(changes: ChangeSet): Promise<void> {
    const formatVersion = getFormatVersion(this.migrations);
    const operation: PendingOperation = { id: OPERATION_ID, formatVersion, changes };
    await writeCollection(this.collections.pendingOperations, { upserts: [operation] });
    try {
      await this.applyOperation(changes);
    } catch {
      // The operation is durable and will be replayed; a rejection would invite a duplicate.
      this.hasStalledOperation$.next(true);
    }
  }

  private async applyStoredOperation(): Promise<void> {
    const { storageInstance } = this.collections.pendingOperations;
    const [operation] = await storageInstance.findDocumentsById([OPERATION_ID], false);
    if (operation) await this.applyOperation(this.migrateChanges(operation));
    this.hasStalledOperation$.next(false);
  }

  private async applyOperation(changes: ChangeSet): Promise<void> {
    await writeCollections(this.collections, changes);
    await writeCollection(this.collections.pendingOperations, { deletedIds: [OPERATION_ID] });
  }

  private migrateChanges({ changes, formatVersion }: PendingOperation): ChangeSet {
    const entries = COLLECTION_NAMES.map((name) => {
      const upserts = changes[name]?.upserts?.map((record) =>
        migrateRecord(record, name, formatVersion, this.migrations),
      );
      return [name, { ...changes[name], upserts }];
    });
    return Object.fromEntries(entries) as ChangeSet;
  }
}
