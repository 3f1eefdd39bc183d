import type { BindParams, Database as SqlJs } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlValue } from '@/database/database';
import { CONNECTION_PRAGMAS } from '@/database/prepare-database';

/** Real SQLite, compiled to WebAssembly, behind the app's `Database` interface. */
export interface SqlJsDatabase extends Database {
  exportFile(): Uint8Array;
}

const sqlJsModule = initSqlJs();

function selectRows<Row>(connection: SqlJs, sql: string, parameters: SqlValue[], maxRowCount: number): Row[] {
  const statement = connection.prepare(sql, parameters as BindParams);
  try {
    const rows: Row[] = [];
    while (rows.length < maxRowCount && statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

export async function openSqlJsDatabase(file?: Uint8Array, onWrite?: () => void): Promise<SqlJsDatabase> {
  const connection = new (await sqlJsModule).Database(file);
  return {
    execSync(sql) {
      connection.exec(sql);
      onWrite?.();
    },
    runSync(sql, parameters) {
      const changes = connection.run(sql, parameters as BindParams).getRowsModified();
      onWrite?.();
      return { changes };
    },
    getAllSync: (sql, parameters) => selectRows(connection, sql, parameters, Infinity),
    getFirstSync: <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(connection, sql, parameters, 1)[0] ?? null,
    withTransactionSync(task) {
      connection.exec('BEGIN');
      try {
        task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
    exportFile() {
      const exportedFile = connection.export();
      // `export` reopens the connection, which resets its pragmas.
      connection.exec(CONNECTION_PRAGMAS);
      return exportedFile;
    },
  };
}
