import { signInToApi } from "../support/apiSession";
import { createTestSector } from "../support/testSector";
import { expect, test } from "./support/fixtures";

function getAnswer({ page }, itemLabel, answer) {
  return page.getByRole("radiogroup", { name: itemLabel }).getByRole("radio", { name: answer, exact: true });
}

async function addItem(phone, label, chooseOptions) {
  await phone.getButton("Add an item").click();
  await phone.getField("What to check").fill(label);
  await chooseOptions?.();
  await phone.getButton("Done").click();
  await expect(phone.getButton("Done")).toBeHidden();
}

async function createTemplate(phone) {
  await phone.getRow("Checklists").click();
  await phone.getButton("New checklist").click();
  await phone.getField("Name of the checklist").fill("Quick check");
  await addItem(phone, "Centre opened on time");
  await addItem(phone, "Weighing scale works");
  await addItem(phone, "Ration stock matches the register");
  await addItem(phone, "Quality of the hot meal", async () => {
    await phone.getRadio("Score 0–5").click();
    await phone.getButton("Increase: Weight").click({ clickCount: 2, delay: 100 });
  });
  await phone.getButton("Save").click();
  await expect(phone.getRow("Quick check")).toBeVisible();
}

async function pullChanges(server, account) {
  const session = await signInToApi(server, account);
  return (await session.pullAll()).changes;
}

test("yes, no, not applicable and 5 score 75% on an administrator's template", async ({ openPhone, server }) => {
  const { accounts } = await createTestSector(server);
  await createTemplate(await openPhone(accounts.admin));
  await expect.poll(async () => (await pullChanges(server, accounts.supervisor)).checklistTemplates).toHaveLength(2);
  const phone = await openPhone(accounts.supervisor);

  await phone.getRow(/Rampur 1.*Never inspected/).click();
  await phone.getRow("Quick check").click();
  await getAnswer(phone, "Centre opened on time", "Yes").click();
  await getAnswer(phone, "Weighing scale works", "No").click();
  await getAnswer(phone, "Ration stock matches the register", "N/A").click();
  await getAnswer(phone, "Quality of the hot meal", "5 of 5").click();
  await phone.getButton("Submit").click();

  await expect(phone.getText("Inspection result")).toBeVisible();
  await expect(phone.getText("75%")).toBeVisible();
  await expect
    .poll(async () => (await pullChanges(server, accounts.worker)).monitoringRecords)
    .toMatchObject([{ score: 75 }]);
});
