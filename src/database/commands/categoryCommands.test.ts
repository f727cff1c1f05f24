import { getClassRecords } from '@/database/queries/classQueries';
import { LIMITS } from '@/domain/limits';
import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import { buildCategory, buildClassRecords } from '@test/recordBuilders';

import { createCategory, deleteCategory } from './categoryCommands';

const DETAILS = { name: 'Labs', weightPct: 40, dropLowest: 1 };

const classWithTwoCategories = buildClassRecords({
  categories: [buildCategory(), buildCategory({ id: 'category2', name: 'Tests', sortIndex: 5 })],
});

test('a new category comes last', async () => {
  const { database } = await openTestDatabase(classWithTwoCategories);

  await createCategory(database, 'class1', DETAILS);

  const { categories } = await getClassRecords(database, 'class1');
  expect(categories.map(({ name }) => name)).toEqual(['General', 'Tests', 'Labs']);
});

test('a category past the limit is refused, naming the limit', async () => {
  const categories = Array.from({ length: LIMITS.categoriesPerClass }, (_, index) =>
    buildCategory({ id: `category${index + 1}`, sortIndex: index }),
  );
  const { database } = await openTestDatabase(buildClassRecords({ categories }));

  await expect(createCategory(database, 'class1', DETAILS)).rejects.toThrow('up to 50 categories');
});

test('deleting a category moves its assignments', async () => {
  const { database } = await openTestDatabase(classWithTwoCategories);

  await deleteCategory(database, 'category1', 'category2');

  expect(await getClassRecords(database, 'class1')).toMatchObject({
    categories: [{ id: 'category2' }],
    assignments: [{ categoryId: 'category2' }],
  });
});

test('an interrupted deletion completes at the next launch', async () => {
  const { database, sqlDriver } = await openTestDatabase(classWithTwoCategories);
  const restoreWrites = sqlDriver.failWrites('assignments');
  await deleteCategory(database, 'category1', 'category2');
  restoreWrites();

  const reopenedDatabase = await reopenTestDatabase();

  expect(await getClassRecords(reopenedDatabase, 'class1')).toMatchObject({
    categories: [{ id: 'category2' }],
    assignments: [{ categoryId: 'category2' }],
  });
});

test('the last category cannot be deleted', async () => {
  const { database } = await openTestDatabase(buildClassRecords());

  await expect(deleteCategory(database, 'category1', 'category1')).rejects.toThrow(
    'is not another category',
  );
});
