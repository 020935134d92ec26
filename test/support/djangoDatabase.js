import { createHash, randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY, SERVER_DIRECTORY, loadRecordSets, runDjangoCommand } from "../../dev/djangoProcess";
import { generateSeed } from "../../dev/generator/seed";
import { getDatabaseUrl, withConnection } from "./postgres";

// A test database is a copy of a migrated template database. Processes and checkouts that share a PostgreSQL server
// also share templates: a template's name is a hash of its migrations and records, and an advisory lock on the name
// serializes access. The comment of each database holds the time of its last use, so that later runs can drop
// abandoned ones.

const NAME_PREFIX = "bagiya_harness_";
const MAINTENANCE_DATABASE = "postgres";
const MAX_IDLE_MS = 60 * 60 * 1000;
const TEMPLATE_INPUT_PATHS = [
  "server/poetry.lock",
  // The settings decide which apps are migrated.
  "server/config/settings",
  "server/monitoring/builtin_template.json",
  "server/reports",
  "dev/django",
];

function listSourceFiles(entryPath) {
  if (!fs.statSync(entryPath).isDirectory()) return [entryPath];
  return fs
    .readdirSync(entryPath, { recursive: true })
    .filter((fileName) => fileName.endsWith(".py"))
    .sort()
    .map((fileName) => path.join(entryPath, fileName));
}

function getTemplateName(recordSets) {
  const migrationDirectories = fs
    .readdirSync(SERVER_DIRECTORY)
    .map((appName) => path.join(SERVER_DIRECTORY, appName, "migrations"))
    .filter((directory) => fs.existsSync(directory));
  const inputPaths = [
    ...migrationDirectories,
    ...TEMPLATE_INPUT_PATHS.map((inputPath) => path.join(PROJECT_DIRECTORY, inputPath)),
  ];

  const hash = createHash("sha256").update(JSON.stringify(recordSets));
  for (const filePath of inputPaths.flatMap(listSourceFiles)) hash.update(fs.readFileSync(filePath));
  return `${NAME_PREFIX}template_${hash.digest("hex").slice(0, 16)}`;
}

function markAsUsed(client, databaseName) {
  return client.query(`COMMENT ON DATABASE ${databaseName} IS '${new Date().toISOString()}'`);
}

async function buildTemplate(client, templateName, recordSets) {
  // The final name appears only when the template is complete, so an interrupted build is never copied.
  const partialName = `${templateName}_partial`;
  await client.query(`DROP DATABASE IF EXISTS ${partialName} WITH (FORCE)`);
  await client.query(`CREATE DATABASE ${partialName}`);
  await markAsUsed(client, partialName);
  const environment = { DATABASE_URL: getDatabaseUrl(partialName) };
  await runDjangoCommand(["migrate"], { environment });
  if (recordSets.length > 0) {
    await loadRecordSets(recordSets, { environment });
    await runDjangoCommand(["refresh_summaries"], { environment });
  }
  await client.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
}

async function dropAbandonedDatabases(client) {
  const idleSince = new Date(Date.now() - MAX_IDLE_MS).toISOString();
  const { rows } = await client.query(
    `WITH abandoned AS MATERIALIZED (
       SELECT datname FROM pg_database
       WHERE starts_with(datname, $1)
         AND shobj_description(oid, 'pg_database') < $2
         AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE datid = pg_database.oid)
     )
     SELECT datname FROM abandoned WHERE pg_try_advisory_lock(hashtext(datname))`,
    [NAME_PREFIX, idleSince],
  );
  for (const { datname } of rows) await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(datname)}`);
}

/** Creates a migrated database, with the development seed if `isSeeded`, and returns its unique name. */
export async function createDjangoDatabase({ isSeeded }) {
  const recordSets = isSeeded ? [...generateSeed()] : [];
  const templateName = getTemplateName(recordSets);
  const databaseName = `${NAME_PREFIX}test_${randomBytes(8).toString("hex")}`;

  // Closing a connection releases its advisory locks.
  await withConnection(MAINTENANCE_DATABASE, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [templateName]);
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [templateName]);
    if (rowCount === 0) await buildTemplate(client, templateName, recordSets);
    await markAsUsed(client, templateName);
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    await markAsUsed(client, databaseName);
  });
  await withConnection(MAINTENANCE_DATABASE, dropAbandonedDatabases);
  return databaseName;
}

export function dropDjangoDatabase(databaseName) {
  return withConnection(MAINTENANCE_DATABASE, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  );
}
