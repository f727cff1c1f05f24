import type { SqlConnection, SqlParameter } from '@/services/types';
import { TestSqlDriver } from '@test/TestSqlDriver';

/** Runs statements normally, and records them in order. */
export class RecordingSqlDriver extends TestSqlDriver {
  readonly statements: { sql: string; parameters: SqlParameter[] }[] = [];

  override async openConnection(fileName: string): Promise<SqlConnection> {
    const connection = await super.openConnection(fileName);
    return {
      runStatement: (sql, parameters = []) => {
        this.statements.push({ sql, parameters });
        return connection.runStatement(sql, parameters);
      },
      getRows: (sql, parameters = []) => {
        this.statements.push({ sql, parameters });
        return connection.getRows(sql, parameters);
      },
      close: connection.close,
    };
  }
}
