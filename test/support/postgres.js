import fs from "node:fs";
import os from "node:os";
import pg from "pg";

const SERVER_URL = process.env.DATABASE_URL ?? "postgres:///bagiya";
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];

// For a URL without host or user, Django's driver uses the local socket and the system user. These defaults match it.
pg.defaults.user = os.userInfo().username;
pg.defaults.host = SOCKET_DIRECTORIES.find((directory) => fs.existsSync(`${directory}/.s.PGSQL.5432`)) ?? "localhost";

/** Returns DATABASE_URL with its database replaced by `databaseName`. */
export function getDatabaseUrl(databaseName) {
  return SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Calls `callback` with a client connected to `databaseName`, and closes the connection afterwards. */
export async function withConnection(databaseName, callback) {
  const client = new pg.Client({ connectionString: getDatabaseUrl(databaseName) });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(`Cannot connect to the PostgreSQL server of DATABASE_URL: ${error.message}`, { cause: error });
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
