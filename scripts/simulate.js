// Usage: npm run simulate -- FIRST_SEED LAST_SEED
import mergeWith from "lodash/mergeWith";

import { runSimulation } from "../test/simulation/runSimulation";
import { startDjangoServer } from "../test/support/djangoServer";

async function simulateSeeds(firstSeed, lastSeed) {
  const server = await startDjangoServer({ isSeeded: false });
  const totals = { seeds: 0, failedSeeds: 0 };
  try {
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      const { violations, counts } = await runSimulation(server, seed);
      console.log(`Seed ${seed}: ${violations.join("; ") || "passed"}`);
      const seedCounts = { ...counts, seeds: 1, failedSeeds: violations.length > 0 ? 1 : 0 };
      mergeWith(totals, seedCounts, (total = 0, count) => total + count);
    }
  } finally {
    await server.stop();
  }
  console.log(totals);
  process.exitCode = totals.failedSeeds > 0 ? 1 : 0;
}

const [firstSeed = 1, lastSeed = 1000] = process.argv.slice(2).map(Number);
simulateSeeds(firstSeed, lastSeed);
