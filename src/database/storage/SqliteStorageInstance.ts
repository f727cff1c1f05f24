import type { LimitFunction } from 'p-limit';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';

import type { DocumentTable } from './DocumentTable';

type Checkpoint = RxStorageDefaultCheckpoint;
type ChangeBulk<Doc> = EventBulk<RxStorageChangeEvent<Doc>, Checkpoint>;

/** One RxDB collection on one `DocumentTable`. */
export class SqliteStorageInstance<Doc> implements RxStorageInstance<
  Doc,
  object,
  object,
  Checkpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: Readonly<RxJsonSchema<RxDocumentData<Doc>>>;
  readonly internals = {};
  readonly options = {};

  private readonly primaryPath: StringKeys<Doc>;
  private readonly changes$ = new Subject<ChangeBulk<Doc>>();

  /** `enqueue` serializes the operations of every instance on the same connection. */
  constructor(
    params: RxStorageInstanceCreationParams<Doc, object>,
    private readonly table: DocumentTable<Doc>,
    private readonly enqueue: LimitFunction,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.primaryPath = getPrimaryFieldOfPrimaryKey(params.schema.primaryKey) as StringKeys<Doc>;
  }

  bulkWrite(rows: BulkWriteRow<Doc>[], context: string): Promise<RxStorageBulkWriteResponse<Doc>> {
    return this.enqueue(async () => {
      const stored = await this.table.selectByIds(rows.map((row) => this.getId(row.document)));
      const storedById = new Map(stored.map((document) => [this.getId(document), document]));
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
        categorizeBulkWriteRows(this, this.primaryPath, storedById, rows, context);

      await this.table.replaceAll(
        [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document),
      );

      if (newestRow && eventBulk.events.length > 0) {
        this.changes$.next({ ...eventBulk, checkpoint: this.getCheckpoint(newestRow.document) });
      }
      return { error: errors };
    });
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.enqueue(() => this.table.selectByIds(ids));
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const candidates = await this.enqueue(() => this.table.selectCandidates(query.selector));
    const matches = candidates
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: matches.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(preparedQuery: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    const { documents } = await this.query(preparedQuery);
    return { count: documents.length, mode: 'fast' };
  }

  async getChangedDocumentsSince(
    limit: number,
    checkpoint: Checkpoint = { id: '', lwt: 0 },
  ): Promise<{ documents: RxDocumentData<Doc>[]; checkpoint: Checkpoint }> {
    const documents = await this.enqueue(() => this.table.selectChangedSince(checkpoint, limit));
    const lastDocument = documents.at(-1);
    return { documents, checkpoint: lastDocument ? this.getCheckpoint(lastDocument) : checkpoint };
  }

  getAttachmentData(): Promise<Blob> {
    return Promise.reject(new Error('SqliteStorageInstance does not support attachments.'));
  }

  changeStream(): Observable<ChangeBulk<Doc>> {
    return this.changes$.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    await this.enqueue(() => this.table.deleteTombstones(now() - minimumDeletedTime));
    return true;
  }

  close(): Promise<void> {
    return this.enqueue(() => this.changes$.complete());
  }

  async remove(): Promise<void> {
    await this.enqueue(() => this.table.drop());
    await this.close();
  }

  private getId(document: Doc): string {
    return String(document[this.primaryPath]);
  }

  private getCheckpoint(document: RxDocumentData<Doc>): Checkpoint {
    return { id: this.getId(document), lwt: document._meta.lwt };
  }
}
