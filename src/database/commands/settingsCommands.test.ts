import { distinctUntilChanged, firstValueFrom, map } from 'rxjs';

import { observeSettings } from '@/database/queries/settingsQueries';
import { openTestDatabase } from '@test/openTestDatabase';

import { updateSettings } from './settingsCommands';

describe('updateSettings', () => {
  test('the query includes a change before it is written', async () => {
    const { database, sqlDriver } = await openTestDatabase();
    const unblockWrites = sqlDriver.blockWrites();

    void updateSettings(database, { areMarksHidden: true });
    const settings = await firstValueFrom(observeSettings(database));
    unblockWrites();

    expect(settings.areMarksHidden).toBe(true);
  });

  test('the query drops a change whose write fails', async () => {
    const { database, sqlDriver } = await openTestDatabase();
    sqlDriver.failWrites();

    await expect(updateSettings(database, { areMarksHidden: true })).rejects.toThrow('full');

    expect((await firstValueFrom(observeSettings(database))).areMarksHidden).toBe(false);
  });

  test('the query never returns to an earlier value while changes are written', async () => {
    const { database } = await openTestDatabase();
    const languages = [];
    const language$ = observeSettings(database).pipe(map((settings) => settings.aiLanguage));
    language$.pipe(distinctUntilChanged()).subscribe((language) => languages.push(language));
    await firstValueFrom(language$);

    await Promise.all(
      ['French', 'Welsh'].map((aiLanguage) => updateSettings(database, { aiLanguage })),
    );
    await firstValueFrom(language$);

    expect(languages).toEqual(['English', 'French', 'Welsh']);
  });

  test('a change does not store a later one that is rejected', async () => {
    const { database, sqlDriver } = await openTestDatabase();

    await Promise.allSettled([
      updateSettings(database, { keypadHand: 'left' }),
      updateSettings(database, { areMarksHidden: true, defaultThresholdPct: 101 }),
    ]);

    expect(sqlDriver.readStoredRecords('settings')).toMatchObject([
      { keypadHand: 'left', areMarksHidden: false },
    ]);
  });
});
