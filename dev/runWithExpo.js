import { spawn } from "node:child_process";
import { once } from "node:events";
import { PROJECT_DIRECTORY } from "./djangoProcess";

export const API_PORT = Number(process.env.BAGIYA_API_PORT ?? 8000);

/**
 * Runs Expo in the foreground of this terminal beside the API server, and stops each when the other ends.
 * The script's own arguments go to `expo start`, for example `--dev-client` or `--port`.
 *
 * @param {{ stop: () => void, closed: Promise<unknown> }} apiServer
 */
export async function runWithExpo(apiServer) {
  const expoArgs = [require.resolve("expo/bin/cli"), "start", "dev", ...process.argv.slice(2)];
  const expo = spawn(process.execPath, expoArgs, {
    cwd: PROJECT_DIRECTORY,
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(API_PORT) },
  });
  const expoClosed = once(expo, "close");
  const signalled = Promise.race(["SIGINT", "SIGTERM", "SIGHUP"].map((signal) => once(process, signal)));

  process.exitCode = await Promise.race([
    signalled.then(() => 0),
    expoClosed.then(([exitCode]) => exitCode ?? 0),
    apiServer.closed.then(() => 1),
  ]);
  expo.kill();
  apiServer.stop();
  await Promise.all([expoClosed, apiServer.closed]);
}
