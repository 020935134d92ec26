// `npm run dev:stand-in`: runs Expo with the in-memory server, which needs neither Python nor PostgreSQL.
import { generateSeed } from "../generator/seed";
import { API_PORT, runWithExpo } from "../runWithExpo";
import { startStandInServer } from "./startStandInServer";

async function main() {
  const server = await startStandInServer({ host: "0.0.0.0", port: API_PORT });
  for (const recordSet of generateSeed()) server.loadRecords(recordSet);
  console.log(`The stand-in server listens on port ${API_PORT} and discards its data when it stops.`);
  console.log("The sign-in details of the seeded accounts are in dev/accounts.json.");
  await runWithExpo(server);
}

main();
