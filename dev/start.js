// `npm run dev`: prepares the database, then runs the Django server and Expo.
import { once } from "node:events";
import fs from "node:fs";
import { DjangoCommandError, PYTHON_PATH, loadRecordSets, runDjangoCommand, spawnAsgiServer } from "./djangoProcess";
import { generateSeed } from "./generator/seed";
import { API_PORT, runWithExpo } from "./runWithExpo";

const MISSING_PACKAGES_MESSAGE = "The server's Python packages are missing. Run: poetry -C server install";

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase() {
  process.stdout.write(await runDjangoCommand(["create_database"]));
  console.log("Migrating the database...");
  await runDjangoCommand(["migrate"]);
  process.stdout.write(await loadRecordSets(generateSeed(), { isOnlyIfEmpty: true }));
  // Development runs no Celery beat, which would refresh the summaries each day.
  await runDjangoCommand(["refresh_summaries"]);
}

function startApiServer() {
  const uvicornArgs = ["--host", "0.0.0.0", "--port", String(API_PORT), "--reload", "--no-access-log"];
  // Expo reads its keyboard commands from the terminal, so the server gets no standard input.
  const child = spawnAsgiServer(uvicornArgs, { stdio: ["ignore", "inherit", "inherit"] });
  return { stop: () => child.kill(), closed: once(child, "close") };
}

async function main() {
  if (!fs.existsSync(PYTHON_PATH)) exitWithMessage(MISSING_PACKAGES_MESSAGE);
  try {
    await prepareDatabase();
  } catch (error) {
    if (!(error instanceof DjangoCommandError)) throw error;
    const isPackageMissing = error.stderr.includes("ModuleNotFoundError");
    exitWithMessage(isPackageMissing ? MISSING_PACKAGES_MESSAGE : error.stderr.replace(/^CommandError: /, "").trim());
  }
  console.log("The sign-in details of the seeded accounts are in dev/accounts.json.");
  await runWithExpo(startApiServer());
}

main();
