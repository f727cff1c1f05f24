import { firstValueFrom } from 'rxjs';

import { openTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords, buildMark } from '@test/recordBuilders';

import { observeListedClassRecords } from './classListQueries';

describe('observeListedClassRecords', () => {
  async function openMarkedClass() {
    const { database } = await openTestDatabase(buildClassRecords({ marks: [buildMark()] }));
    const querySpy = jest.spyOn(database.collections.marks.storageInstance, 'query');
    return { database, querySpy };
  }

  test('reads the next class only after the previous one has loaded', async () => {
    const { database, querySpy } = await openMarkedClass();
    const queryCounts = [];

    await Promise.all(
      ['class1', 'class2'].map(async (classId) => {
        await firstValueFrom(observeListedClassRecords(database, classId));
        queryCounts.push(querySpy.mock.calls.length);
      }),
    );

    expect(queryCounts).toEqual([1, 2]);
  });

  test('does not read a class that lost its subscriber while it waited', async () => {
    const { database, querySpy } = await openMarkedClass();

    observeListedClassRecords(database, 'class2').subscribe().unsubscribe();
    await firstValueFrom(observeListedClassRecords(database, 'class1'));

    expect(querySpy).toHaveBeenCalledTimes(1);
  });
});
