import Sqlite from 'libsql';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { SqlConnection } from '@/db/connection';
import { openUserStore, type Migrations, type UserStore } from '@/db/userStore';

export function openNodeConnection(path = ':memory:'): SqlConnection {
  const database = new Sqlite(path);
  // libsql frees a statement only on garbage collection, so each distinct text is prepared once.
  const statements = new Map<string, Sqlite.Statement>();
  function getStatement(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    run(sql, params) {
      const { changes, lastInsertRowid } = getStatement(sql).run(params);
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getRows: (sql, params) => getStatement(sql).raw().all(params) as unknown[][],
  };
}

/** Reads the files that `migrations.js` imports, since only Babel can import a .sql file. */
function readMigrations(): Migrations {
  const readText = (fileName: string): string =>
    readFileSync(`${__dirname}/../../src/db/migrations/${fileName}`, 'utf8');
  const journal: Migrations['journal'] = JSON.parse(readText('meta/_journal.json'));
  const files = journal.entries.map(({ tag }) => [`m${tag.slice(0, 4)}`, readText(`${tag}.sql`)]);
  return { journal, migrations: Object.fromEntries(files) };
}

interface Options {
  connection?: SqlConnection;
  getNow?(): number;
}

/** Opens a migrated user database, in memory unless `connection` is given. */
export function openNodeStore(options: Options = {}): Promise<UserStore> {
  const { connection = openNodeConnection(), getNow = () => Date.now() } = options;
  return openUserStore({ connection, migrations: readMigrations(), getNow, createId: randomUUID });
}
