import fs from "node:fs";
import path from "node:path";

import BetterSqlite from "better-sqlite3";

// Jest's `rejects.toThrow` does not recognize errors that the native module creates in another realm.
function wrapAsync(operation) {
  return async (...parameters) => {
    try {
      return operation(...parameters);
    } catch (error) {
      throw new Error(error.message);
    }
  };
}

function createDriver(connection, close) {
  return {
    execAsync: wrapAsync((sql) => void connection.exec(sql)),
    runAsync: wrapAsync((sql, params) => connection.prepare(sql).run(params)),
    getAllAsync: wrapAsync((sql, params) =>
      connection
        .prepare(sql)
        .all(params)
        .map((row) => ({ ...row })),
    ),
    closeAsync: wrapAsync(close),
  };
}

/** The `sqlite` service, unencrypted, on files in `directory`. */
function createFileSqlite(directory) {
  return {
    async openDatabase({ name }) {
      const connection = new BetterSqlite(path.join(directory, name));
      return createDriver(connection, () => void connection.close());
    },
    async deleteDatabase(name) {
      for (const suffix of ["", "-wal", "-shm"]) fs.rmSync(path.join(directory, name + suffix), { force: true });
    },
  };
}

/** The `sqlite` service in memory. Committed data outlives a connection, as it does in a file. */
function createMemorySqlite() {
  const databasesByName = new Map();
  return {
    async openDatabase({ name, key }) {
      const previous = databasesByName.get(name);
      if (previous && previous.key !== key) throw new Error("file is not a database");
      previous?.close();

      const connection = new BetterSqlite(previous?.snapshot ?? ":memory:");
      const database = {
        key,
        close() {
          if (!connection.open) return;
          if (connection.inTransaction) connection.exec("ROLLBACK");
          database.snapshot = connection.serialize();
          connection.close();
        },
      };
      databasesByName.set(name, database);
      return createDriver(connection, database.close);
    },
    async deleteDatabase(name) {
      databasesByName.delete(name);
    },
  };
}

export function createSqlite({ directory } = {}) {
  return directory ? createFileSqlite(directory) : createMemorySqlite();
}
