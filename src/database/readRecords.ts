import type { RxCollection, RxDocument } from 'rxdb/plugins/core';
import { distinctUntilChanged, map, type Observable } from 'rxjs';

import type { CollectionName, INDEXED_FIELDS, RecordTypes } from './collections';
import type { Database } from './Database';

/** Equality on indexed fields; any other filter would scan the table. */
type RecordFilter<Name extends CollectionName> = {
  [Field in (typeof INDEXED_FIELDS)[Name][number]]?: string;
};

// RxDB keeps one RxDocument per revision, so an unchanged record keeps its object identity.
const recordsByDocument = new WeakMap<object, unknown>();

function convertDocument<Name extends CollectionName>(document: RxDocument): RecordTypes[Name] {
  if (!recordsByDocument.has(document)) {
    // `toJSON()` would `delete` these fields, which makes every later read of the record slower.
    const { _attachments, _deleted, _meta, _rev, ...record } = document.toJSON(true);
    recordsByDocument.set(document, record);
  }
  return recordsByDocument.get(document) as RecordTypes[Name];
}

function getCollection(database: Database, name: CollectionName): RxCollection {
  return database.collections[name];
}

export async function getRecords<Name extends CollectionName>(
  database: Database,
  name: Name,
  filter: RecordFilter<Name> = {},
): Promise<RecordTypes[Name][]> {
  const documents = await getCollection(database, name).find({ selector: filter }).exec();
  return documents.map(convertDocument<Name>);
}

export function observeRecords<Name extends CollectionName>(
  database: Database,
  name: Name,
  filter: RecordFilter<Name> = {},
): Observable<RecordTypes[Name][]> {
  return getCollection(database, name)
    .find({ selector: filter })
    .$.pipe(map((documents) => documents.map(convertDocument<Name>)));
}

export async function getRecord<Name extends CollectionName>(
  database: Database,
  name: Name,
  id: string,
): Promise<RecordTypes[Name] | null> {
  const document = await getCollection(database, name).findOne(id).exec();
  return document && convertDocument<Name>(document);
}

/** Like `getRecord`, but rejects if the record does not exist. */
export async function requireRecord<Name extends CollectionName>(
  database: Database,
  name: Name,
  id: string,
): Promise<RecordTypes[Name]> {
  const record = await getRecord(database, name, id);
  if (record === null) throw new Error(`${name} has no record with id ${id}.`);
  return record;
}

export function observeRecord<Name extends CollectionName>(
  database: Database,
  name: Name,
  id: string,
): Observable<RecordTypes[Name] | null> {
  return getCollection(database, name)
    .findOne(id)
    .$.pipe(
      map((document) => document && convertDocument<Name>(document)),
      distinctUntilChanged(),
    );
}
