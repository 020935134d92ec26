import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { loadRecordSets, runDjangoCommand, spawnAsgiServer } from "../../dev/djangoProcess";
import { createHttpClient } from "./apiSession";
import { getDatabaseUrl, withConnection } from "./postgres";
import { createDjangoDatabase, dropDjangoDatabase } from "./djangoDatabase";
import { waitUntil } from "./waitUntil";

// Node's HTTP agent and uvicorn both default to 5 s. The client must be the one that closes an idle connection:
// a request sent while the server closes it fails with ECONNRESET.
const KEEP_ALIVE_SECONDS = 600;

/** Resolves once uvicorn listens on `port` of the loopback interface; port 0 selects a free one. */
export async function startAsgiProcess({ port, environment, uvicornArgs, appendLog, getLog }) {
  const args = [
    "--host",
    "127.0.0.1",
    "--port",
    String(port),
    "--no-access-log",
    "--timeout-keep-alive",
    String(KEEP_ALIVE_SECONDS),
    "--timeout-graceful-shutdown",
    "1",
    ...uvicornArgs,
  ];
  const child = spawnAsgiServer(args, { environment, stdio: ["ignore", "pipe", "pipe"] });
  const closed = once(child, "close");
  const terminate = () => child.kill();
  process.once("exit", terminate);

  const url = await new Promise((resolve, reject) => {
    let startUpLog = "";
    const readStartUpLog = (chunk) => {
      startUpLog += chunk;
      const match = /running on (http:\/\/127\.0\.0\.1:\d+)\s/.exec(startUpLog);
      if (!match) return;
      child.stderr.off("data", readStartUpLog);
      resolve(match[1]);
    };
    child.stderr.setEncoding("utf8").on("data", appendLog).on("data", readStartUpLog);
    child.stdout.setEncoding("utf8").on("data", appendLog);
    closed.then(() => reject(new Error(`uvicorn exited during start-up:\n${startUpLog}`)), reject);
  });

  async function kill(signal) {
    process.off("exit", terminate);
    child.kill(signal);
    await closed;
  }

  // With several workers, uvicorn prints its address before any of them listens.
  const requestHealth = () => createHttpClient({ url }).get("/health");
  await waitUntil(() => requestHealth().then(Boolean, (error) => error.code !== "ECONNREFUSED"));

  // Django imports its views on the first request, so an import error shows only now.
  const { status } = await requestHealth();
  if (status !== 200) {
    await kill("SIGTERM");
    throw new Error(`GET /health returned status ${status}:\n${getLog()}`);
  }
  return { url, kill };
}

/**
 * Starts the Django server on a free loopback port, with its own database and media directory.
 *
 * @param {object} [options]
 * @param {boolean} [options.isSeeded] Whether the database holds the development seed and the logins of dev/accounts.json.
 * @param {Record<string, string>} [options.environment] Additional environment variables of the server and its commands.
 * @param {string[]} [options.uvicornArgs] Additional uvicorn arguments.
 */
export async function startDjangoServer({ isSeeded = true, environment: overrides, uvicornArgs = [] } = {}) {
  const databaseName = await createDjangoDatabase({ isSeeded });
  const databaseUrl = getDatabaseUrl(databaseName);
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "bagiya-media-"));
  const environment = {
    DJANGO_SETTINGS_MODULE: "devtools.settings.harness",
    DATABASE_URL: databaseUrl,
    MEDIA_ROOT: mediaDirectory,
    ...overrides,
  };

  let log = "";
  const appendLog = (chunk) => (log += chunk);
  const getLog = () => log;
  const startProcess = (port) => startAsgiProcess({ port, environment, uvicornArgs, appendLog, getLog });

  async function deleteData() {
    await dropDjangoDatabase(databaseName);
    await fs.rm(mediaDirectory, { recursive: true, force: true });
  }

  let asgiProcess = await startProcess(0).catch(async (error) => {
    await deleteData();
    throw error;
  });
  const { url } = asgiProcess;

  return {
    url,
    databaseUrl,
    mediaDirectory,
    environment,
    getLog,

    /** Returns the rows of one SQL statement. */
    queryDatabase: (sql, params) =>
      withConnection(databaseName, async (client) => (await client.query(sql, params)).rows),

    /** Runs `manage.py` on this server's database and returns its standard output. */
    runCommand: (args, { input } = {}) => runDjangoCommand(args, { environment, input }),

    /** Inserts `{ <collection>: [record] }` without validation. A user record also carries its `password`. */
    async loadRecords(recordSet) {
      const response = await createHttpClient({ url }).post("/devtools/records", recordSet);
      if (response.status !== 204) throw new Error(`loadRecords failed with status ${response.status}:\n${log}`);
    },

    /** Like `loadRecords`, for an iterable of record sets that is too large for one request. */
    loadRecordSets: (recordSets) => loadRecordSets(recordSets, { environment }),

    /** Kills the process without a shutdown, as a crash does, and starts a new one on the same port and data. */
    async restart() {
      await asgiProcess.kill("SIGKILL");
      asgiProcess = await startProcess(new URL(url).port);
    },

    async stop() {
      await asgiProcess.kill("SIGTERM");
      await deleteData();
    },
  };
}
