import { firstValueFrom } from 'rxjs';

import { buildTermRecords } from '@test/buildTermRecords';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords, buildOtherClassRecords } from '@test/recordBuilders';

import { observeLinkCandidates } from './studentQueries';

test('the link candidates omit classmates from every class of the history', async () => {
  const autumnRecords = buildTermRecords({ id: 'autumn' }, []);
  const { database } = await openTestDatabase(
    buildClassRecords(),
    autumnRecords,
    buildOtherClassRecords(),
  );

  const { enrollmentLists } = await firstValueFrom(
    observeLinkCandidates(database, 'autumn-student'),
  );

  expect(enrollmentLists.flat().map(({ student }) => student.id)).toEqual(['otherStudent']);
});
