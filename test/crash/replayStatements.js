// Usage: replayStatements.js <databasePath>
// Runs the JSON list of statements on stdin, then kills this process with its connection open.
const { readFileSync } = require('node:fs');

const SqliteDatabase = require('better-sqlite3');

const database = new SqliteDatabase(process.argv[2]);
for (const { sql, parameters } of JSON.parse(readFileSync(0, 'utf8'))) {
  const statement = database.prepare(sql);
  if (statement.reader) statement.all(...parameters);
  else statement.run(...parameters);
}
process.kill(process.pid, 'SIGKILL');
