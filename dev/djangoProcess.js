import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";

export const PROJECT_DIRECTORY = path.join(__dirname, "..");
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, "server");
const DEVTOOLS_DIRECTORY = path.join(__dirname, "django");

// server/poetry.toml puts Poetry's environment here. Going through `poetry run` would add seconds to every command.
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  ".venv",
  process.platform === "win32" ? "Scripts/python.exe" : "bin/python",
);

/** Spawns Python in the server directory, with the development-only Django app on its module path. */
export function spawnPython(args, { environment, stdio } = {}) {
  return spawn(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      PYTHONPATH: DEVTOOLS_DIRECTORY,
      DJANGO_SETTINGS_MODULE: "devtools.settings.development",
      ...environment,
    },
  });
}

export function spawnAsgiServer(uvicornArgs, options) {
  return spawnPython(["-m", "uvicorn", "config.asgi:application", ...uvicornArgs], options);
}

export class DjangoCommandError extends Error {
  constructor(args, exitCode, stderr) {
    super(`manage.py ${args.join(" ")} exited with code ${exitCode}:\n${stderr}`);
    this.name = "DjangoCommandError";
    this.stderr = stderr;
  }
}

/** Runs `manage.py` with the strings of the iterable `input` on its standard input, and returns its standard output. */
export async function runDjangoCommand(args, { environment, input = [] } = {}) {
  const child = spawnPython(["manage.py", ...args], { environment });
  const inputStream = Readable.from(input);
  let inputError;
  inputStream.on("error", (error) => {
    inputError = error;
    child.kill();
  });
  // A command may exit without reading its input; its exit code then reports the outcome.
  child.stdin.on("error", () => inputStream.destroy());
  inputStream.pipe(child.stdin);

  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  if (inputError) throw inputError;
  if (exitCode !== 0) throw new DjangoCommandError(args, exitCode, stderr);
  return stdout;
}

function* serializeRecordSets(recordSets) {
  for (const recordSet of recordSets) yield `${JSON.stringify(recordSet)}\n`;
}

/** Streams an iterable of record sets (`{ <collection>: [record] }`) into the database, in one transaction. */
export function loadRecordSets(recordSets, { environment, isOnlyIfEmpty = false } = {}) {
  const args = isOnlyIfEmpty ? ["load_records", "--if-empty"] : ["load_records"];
  return runDjangoCommand(args, { environment, input: serializeRecordSets(recordSets) });
}
