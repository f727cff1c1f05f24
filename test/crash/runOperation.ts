// Usage: runOperation <operationName> <directory> <fatalWriteNumber>
// Runs one operation, and kills this process just before that write statement.
import { restoreBackup } from '@/database/backup/restoreBackup';
import { updateAssignment } from '@/database/commands/assignmentCommands';
import { deleteCategory } from '@/database/commands/categoryCommands';
import { copyClassToTerm } from '@/database/commands/classCommands';
import { deleteClass } from '@/database/commands/deleteCommands';
import { submitMarkAction } from '@/database/commands/markCommands';
import { approveReading } from '@/database/commands/scanCommands';
import { openDatabase } from '@/database/openDatabase';

import { buildApproval, buildFullGradebook } from '../buildFullGradebook';
import { createDatabaseServices } from '../databaseServices';
import { buildClass } from '../recordBuilders';
import { TestSqlDriver } from '../TestSqlDriver';

const [operationName, directory, fatalWriteNumber] = process.argv.slice(2);
const TIMESTAMP = '2027-03-11T09:00:00.000Z';
const gradebook = buildFullGradebook();

function createScoreEdit(studentId: string, score: number) {
  return { assignmentId: 'assignment1', studentId, change: { type: 'setScore' as const, score } };
}

const OPERATIONS = {
  bulkScore(database) {
    const edits = gradebook.students.map(({ id }) => createScoreEdit(id, 18));
    return submitMarkAction(database, { classId: 'class1', label: 'Score all', edits });
  },
  cascadeDelete: (database) => deleteClass(database, 'class1'),
  rescale(database) {
    const details = { ...gradebook.assignments[0], maxPoints: 10 };
    return updateAssignment(database, 'assignment1', details, { shouldRescale: true });
  },
  categoryMove: (database) => deleteCategory(database, 'category1', 'category2'),
  aiApproval: (database) => approveReading(database, buildApproval()),
  nextTerm: (database) => copyClassToTerm(database, 'class1', { name: '10B', term: 'Summer' }),
  async restore(database, services) {
    await database.close();
    const records = { ...gradebook, classes: [buildClass({ name: 'Restored' })], marks: [] };
    await restoreBackup(services, { createdAt: TIMESTAMP, records }, () => {});
  },
};

let writeCount = 0;

class FatalSqlDriver extends TestSqlDriver {
  async openConnection(fileName: string) {
    const connection = await super.openConnection(fileName);
    const runStatement = (sql, parameters) => {
      if (/^(INSERT|DELETE|COMMIT|VACUUM)/.test(sql)) writeCount += 1;
      if (writeCount === Number(fatalWriteNumber)) process.kill(process.pid, 'SIGKILL');
      return connection.runStatement(sql, parameters);
    };
    return { ...connection, runStatement };
  }
}

async function runOperation() {
  let idCount = 0;
  const services = {
    ...createDatabaseServices(new FatalSqlDriver(directory)),
    clock: { getCurrentTime: () => new Date(TIMESTAMP) },
    idGenerator: { generateId: () => `id${(idCount += 1)}` },
  };
  await OPERATIONS[operationName](await openDatabase(services), services);
  // The last point to die at is after the final write, before the file is closed.
  if (writeCount + 1 === Number(fatalWriteNumber)) process.kill(process.pid, 'SIGKILL');
  process.exit(0);
}

void runOperation();
