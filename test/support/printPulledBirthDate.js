// Runs in a process of its own, because a process has one time zone.
// Edits a child, syncs, and prints its `dob` as this device then holds it.
import { createSignedInDevice } from "./device";

async function printPulledBirthDate({ url, account, childId }) {
  const device = await createSignedInDevice({ url }, account);
  await device.updateRecord("beneficiaries", childId, { name: "Edited" });
  await device.sync();
  console.log((await device.getRecord("beneficiaries", childId)).dob);
  await device.close();
}

printPulledBirthDate(JSON.parse(process.argv[2]));
