import fc from 'fast-check';
import pLimit from 'p-limit';
import { fillWithDefaultSettings, normalizeMangoQuery, now, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { createRxSchema } from '@/database/collections';
import { TestSqlDriver } from '@test/TestSqlDriver';

import { createSqliteStorage } from './createSqliteStorage';

const schema = fillWithDefaultSettings(createRxSchema('categories', 0));
let sqlDriver;
let connection;

beforeEach(async () => {
  sqlDriver = new TestSqlDriver();
  connection = await sqlDriver.openConnection('storage.db');
});

afterEach(async () => {
  await connection.close();
  sqlDriver.deleteDirectory();
});

function createInstance(storage = createSqliteStorage(connection, pLimit(1))) {
  return storage.createStorageInstance({
    databaseInstanceToken: 'token',
    databaseName: 'test',
    collectionName: 'categories',
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
}

function buildDocument(id, classId, _deleted = false) {
  const lwt = now();
  return { id, classId, _deleted, _attachments: {}, _rev: `1-${lwt}`, _meta: { lwt } };
}

function prepareClassQuery(classId) {
  const selector = { classId: { $eq: classId }, _deleted: { $eq: false } };
  return prepareQuery(schema, normalizeMangoQuery(schema, { selector, sort: [{ id: 'asc' }] }));
}

const idArbitrary = fc.constantFrom('a', 'b', '007', "it's", '王');
const writesArbitrary = fc.array(
  fc.record({
    id: idArbitrary,
    classId: idArbitrary,
    isDeleted: fc.boolean(),
    isStale: fc.boolean(),
  }),
  { maxLength: 15 },
);

test('agrees with the memory storage on conflicts and queries', async () => {
  await fc.assert(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const instances = [await createInstance(), await createInstance(getRxStorageMemory())];
      for (const { id, classId, isDeleted, isStale } of writes) {
        const document = buildDocument(id, classId, isDeleted);
        const outcomes = [];
        for (const instance of instances) {
          const [stored] = await instance.findDocumentsById([id], true);
          const row = { document, previous: isStale ? undefined : stored };
          const { error } = await instance.bulkWrite([row], 'test');
          const { documents } = await instance.query(prepareClassQuery(classId));
          outcomes.push({ conflictCount: error.length, documents });
        }
        expect(outcomes[0]).toEqual(outcomes[1]);
      }
      await Promise.all(instances.map((instance) => instance.remove()));
    }),
    { numRuns: 40 },
  );
});

test('a query by an indexed field uses its index', async () => {
  const instance = await createInstance();
  const getRows = jest.spyOn(connection, 'getRows');

  await instance.query(prepareClassQuery('class1'));

  const [sql, parameters] = getRows.mock.calls[0];
  const [plan] = await connection.getRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(plan.detail).toContain('USING INDEX categories-0-classId');
});

test('cleanup removes only deleted documents', async () => {
  const instance = await createInstance();
  const documents = [buildDocument('a', 'class1'), buildDocument('b', 'class1', true)];
  await instance.bulkWrite(
    documents.map((document) => ({ document })),
    'test',
  );

  await instance.cleanup(0);

  expect(await instance.findDocumentsById(['a', 'b'], true)).toEqual([documents[0]]);
});
