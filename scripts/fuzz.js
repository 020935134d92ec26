// Usage: npm run fuzz -- [SCHEMATHESIS_OPTIONS]
// Sends requests generated from server/openapi.yaml to a temporary, seeded server on the loopback interface.
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import sharp from "sharp";

import accounts from "../dev/accounts.json";
import { PYTHON_PATH, SERVER_DIRECTORY } from "../dev/djangoProcess";
import { signInToApi } from "../test/support/apiSession";
import { startDjangoServer } from "../test/support/djangoServer";

const SCHEMATHESIS_PATH = path.join(path.dirname(PYTHON_PATH), "schemathesis");

/** Returns the key of the new photo. */
async function uploadCentrePhoto(http, centreId) {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: "green" } });
  const form = new FormData();
  const fields = { key: randomUUID(), ownerType: "centres", ownerId: centreId };
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([await image.jpeg().toBuffer()]), "photo.jpg");
  const { status, data } = await http.post("/media", form);
  if (status !== 201) throw new Error(`POST /media returned status ${status}`);
  return data.key;
}

/** Returns the variables of server/schemathesis.toml: ids that are in the scope of both fuzzed accounts. */
async function getIdVariables(server) {
  const { profile, pullPage, http } = await signInToApi(server, accounts.coworker);
  const { changes } = await pullPage();
  return {
    FUZZ_USER_ID: profile.id,
    FUZZ_REGION_ID: profile.regionId,
    FUZZ_CENTRE_ID: profile.centreIds[0],
    FUZZ_BENEFICIARY_ID: changes.beneficiaries[0].id,
    FUZZ_PHOTO_KEY: await uploadCentrePhoto(http, profile.centreIds[0]),
  };
}

async function runSchemathesis(server, account, idVariables, extraArgs) {
  const { accessToken, pullPage } = await signInToApi(server, account);
  const args = ["run", "openapi.yaml", "--url", server.url, "--header", `Authorization: Bearer ${accessToken}`];
  const child = spawn(SCHEMATHESIS_PATH, [...args, ...extraArgs], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...idVariables },
    stdio: "inherit",
  });
  const [exitCode] = await once(child, "close");
  // Throws if a generated request ended the session, after which the remaining ones tested nothing but 401.
  await pullPage();
  return exitCode;
}

async function fuzzApi(extraArgs) {
  const server = await startDjangoServer();
  const exitCodes = [];
  try {
    const idVariables = await getIdVariables(server);
    for (const account of [accounts.admin, accounts.worker]) {
      console.log(`Role: ${account.role}`);
      exitCodes.push(await runSchemathesis(server, account, idVariables, extraArgs));
    }
  } finally {
    await server.stop();
  }
  if (exitCodes.some((exitCode) => exitCode !== 0)) {
    // The stack traces of 500 responses, without the warning that each refused request logs.
    console.error(server.getLog().replace(/^.* WARNING django\.request .*\n/gm, ""));
    process.exitCode = 1;
  }
}

fuzzApi(process.argv.slice(2));
