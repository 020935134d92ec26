import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";

async function findFreePort() {
  const listener = net.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

/** Starts a Redis process of the test's own, without persistence, so that the test can stop and restart it. */
export async function startRedisServer() {
  const port = await findFreePort();
  let child = null;

  async function start() {
    if (child) return;
    child = spawn("redis-server", ["--bind", "127.0.0.1", "--port", String(port), "--save", ""]);
    await new Promise((resolve, reject) => {
      child.stdout.on("data", (chunk) => String(chunk).includes("Ready to accept connections") && resolve());
      child.once("error", reject).once("exit", (code) => reject(new Error(`redis-server exited with code ${code}`)));
    });
  }

  async function stop() {
    if (!child) return;
    child.kill("SIGKILL");
    await once(child, "close");
    child = null;
  }

  await start();
  return { url: `redis://127.0.0.1:${port}/0`, start, stop };
}
