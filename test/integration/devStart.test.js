import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { PROJECT_DIRECTORY } from "../../dev/djangoProcess";

test("npm run dev reports an unreachable database in one line that names DATABASE_URL", () => {
  const emptySocketDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "bagiya-socket-"));

  const { status, stderr } = spawnSync("npm", ["run", "--silent", "dev"], {
    cwd: PROJECT_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, DATABASE_URL: `postgres://${encodeURIComponent(emptySocketDirectory)}/bagiya` },
  });
  fs.rmdirSync(emptySocketDirectory);

  expect(status).toBe(1);
  expect(stderr.trim().split("\n")).toEqual([expect.stringContaining("DATABASE_URL")]);
});
