import seedrandom from "seedrandom";

import { createTestSector } from "../support/testSector";
import { listViolations } from "./invariants";
import { createSimulatedDevice } from "./simulatedDevice";
import { CLOCK_OFFSETS_MS, WEIGHTED_STEPS } from "./steps";

const STEP_COUNT = 60;
// The first worker has two phones.
const ACCOUNT_KEYS = ["worker", "worker", "coworker", "otherWorker", "supervisor"];

// The first round delivers every queue to the server, and the second delivers the result to every device.
// The clocks are set right first, because automatic exits follow the device's date.
async function syncUntilConverged(devices) {
  for (const device of devices) device.clockOffsetMs = 0;
  for (const device of [...devices, ...devices]) await device.sync();
}

/**
 * Runs five devices with the app's sync engine through the random steps of `seed`, in a new sector of `server`.
 * Returns the `violations` found after their last sync, and `counts` of what happened.
 */
export async function runSimulation(server, seed) {
  const random = seedrandom(String(seed));
  const run = {
    ...(await createTestSector(server)),
    server,
    random,
    pickItem: (items) => items[Math.floor(random() * items.length)],
    devices: [],
    delayedPushes: [],
    previousMarkers: new Map(),
    counts: { saves: 0, crashes: 0, networkFaults: 0, reassignments: 0 },
  };

  try {
    for (const accountKey of ACCOUNT_KEYS) {
      const device = await createSimulatedDevice(server, run.accounts[accountKey]);
      device.clockOffsetMs = run.pickItem(CLOCK_OFFSETS_MS);
      run.devices.push(device);
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await run.pickItem(WEIGHTED_STEPS)(run, run.pickItem(run.devices));
    }
    await syncUntilConverged(run.devices);
    return { violations: await listViolations(run), counts: run.counts };
  } finally {
    await Promise.all(run.devices.map((device) => device.close()));
  }
}
