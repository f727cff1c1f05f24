import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { buildFullGradebook, convertToChanges, PAGE_IMAGE_NAMES } from '@test/buildFullGradebook';
import { findFilesContaining } from '@test/findFilesContaining';
import { renderApp } from '@test/renderApp';
import { TestSqlDriver } from '@test/TestSqlDriver';
import { fillField, openClass, press } from '@test/userActions';

const FAMILY_NAME = 'Okafor';

/** Launches with the name in the database, both page images and an export, all in one directory. */
async function renderWithFiles() {
  const sqlDriver = new TestSqlDriver();
  const [imageDirectory, exportDirectory] = ['images', 'exports'].map((name) =>
    path.join(sqlDriver.directory, name),
  );
  const deleteFiles = (directory, fileNames = readdirSync(directory)) =>
    fileNames.forEach((fileName) => rmSync(path.join(directory, fileName)));
  mkdirSync(imageDirectory);
  mkdirSync(exportDirectory);
  for (const name of PAGE_IMAGE_NAMES) writeFileSync(path.join(imageDirectory, name), FAMILY_NAME);

  const services = await renderApp({
    changes: convertToChanges(buildFullGradebook()),
    services: {
      sqlDriver,
      sharing: { deleteSharedFiles: () => deleteFiles(exportDirectory) },
      pageImageStore: {
        listFileNames: async () => readdirSync(imageDirectory),
        deleteImages: async (fileNames) => deleteFiles(imageDirectory, fileNames),
        deleteAllImages: async () => deleteFiles(imageDirectory),
      },
    },
  });
  writeFileSync(path.join(exportDirectory, 'marks.csv'), FAMILY_NAME);
  return services;
}

async function openDeleteAll(typedWord) {
  await press('Settings', 'tab');
  await press('Delete all data');
  await fillField('Type DELETE to confirm', typedWord);
}

async function deleteEverything() {
  await openDeleteAll('DELETE');
  await press('Delete everything');
}

async function deleteTheClass() {
  await openClass();
  await press('Class actions');
  await press('Delete class');
  await press('Delete class');
}

async function deleteTheStudent() {
  await openClass('10B Biology', 'Roster');
  await press(/^Amara Okafor/);
  await press('Delete student');
  await press('Delete student');
}

test('check 12: Delete all returns to the empty Classes list', async () => {
  await renderWithFiles();

  await deleteEverything();

  expect(await screen.findByText('Add your first class')).toBeOnTheScreen();
});

test('Delete all is disabled until DELETE is typed', async () => {
  await renderWithFiles();

  await openDeleteAll('DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test.each([
  ['everything', deleteEverything],
  ['the class', deleteTheClass],
  ['the student', deleteTheStudent],
])("deleting %s erases the student's name from every file", async (_description, runDeletion) => {
  const { sqlDriver } = await renderWithFiles();
  const findName = () => findFilesContaining(sqlDriver.directory, FAMILY_NAME).sort();
  expect(findName()).toEqual(
    expect.arrayContaining(['gradebook.db', 'marks.csv', ...PAGE_IMAGE_NAMES]),
  );

  await runDeletion();

  await waitFor(() => expect(findName()).toEqual([]));
});
