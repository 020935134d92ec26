import { once } from "node:events";

import { spawnPython } from "../../dev/djangoProcess";

/** Starts a Celery worker with the settings of `server`, which must have a REDIS_URL. */
export function startCeleryWorker(server) {
  const args = [
    "-m",
    "celery",
    "--app",
    "config",
    "worker",
    "--pool",
    "solo",
    "--without-mingle",
    "--loglevel",
    "INFO",
  ];
  const child = spawnPython(args, { environment: server.environment, stdio: ["ignore", "pipe", "pipe"] });
  const closed = once(child, "close");
  let log = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (chunk) => (log += chunk));

  return {
    getLog: () => log,

    queueTask(taskName) {
      const script = `from config.celery import app; app.send_task("${taskName}")`;
      return server.runCommand(["shell", "--no-imports", "--command", script]);
    },

    async stop() {
      child.kill("SIGKILL");
      await closed;
    },
  };
}
