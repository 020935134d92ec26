import { addDays, addMonths, getToday } from "../../domain/calendar";
import { buildChild } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { fillChildForm, openBeneficiaryList } from "./support/beneficiaries";
import { expect, test } from "./support/fixtures";

async function createSectorWithChild(server) {
  const sector = await createTestSector(server);
  const child = buildChild({
    id: crypto.randomUUID(),
    centreId: sector.centres[0].id,
    name: "Kavita Yadav",
    phone: "9876500000",
    dob: addMonths(getToday(), -24),
    registrationDate: addDays(getToday(), -10),
  });
  await server.loadRecords({ beneficiaries: [child] });
  return { ...sector, child };
}

async function getStoredPhone(server, child) {
  const [row] = await server.queryDatabase("SELECT phone FROM beneficiaries_beneficiary WHERE id = $1", [child.id]);
  return row.phone;
}

async function editChild(phone, centre, fieldLabel, value) {
  await openBeneficiaryList(phone, centre);
  await phone.getRow("Kavita Yadav").click();
  await phone.getButton("Edit").click();
  await phone.page.getByRole("textbox", { name: new RegExp(`^${fieldLabel}`) }).fill(value);
  await phone.getButton("Save").click();
  await expect(phone.getButton("Save")).toBeHidden();
}

async function addChildren(phone, centre, names) {
  await openBeneficiaryList(phone, centre);
  for (const name of names) {
    await phone.getRow(/^Add/).click();
    await fillChildForm(phone, { name, dob: addMonths(getToday(), -24) });
    await phone.getButton("Save").click();
    await expect(phone.getRow(name)).toBeVisible();
  }
}

async function signOut(phone) {
  await phone.openTab("Sync");
  await phone.getRow("Sign out").click();
  await expect(phone.getText("Sign out?")).toBeVisible();
  await phone.getButton("Sign out").click();
  await expect(phone.getButton("Sign in")).toBeVisible();
}

for (const firstToSync of ["earlier", "later"]) {
  test(`acceptance 9: the later edit wins when the ${firstToSync} one syncs first`, async ({ openPhone, server }) => {
    const { accounts, centres, child } = await createSectorWithChild(server);
    const [earlier, later] = await Promise.all([openPhone(accounts.worker), openPhone(accounts.coworker)]);
    await Promise.all([earlier.setOnline(false), later.setOnline(false)]);
    await editChild(earlier, centres[0], "Phone", "9876500001");
    await editChild(later, centres[0], "Phone", "9876500002");

    for (const phone of firstToSync === "earlier" ? [earlier, later] : [later, earlier]) {
      await phone.setOnline(true);
      await phone.expectPendingCount(0);
    }

    expect(await getStoredPhone(server, child)).toBe("9876500002");
    for (const phone of [earlier, later]) {
      await phone.openTab("Sync");
      await expect(phone.getText("1 conflict to review")).toBeVisible();
      await expect(phone.getText(/^98765 0000\d$/)).toHaveText(["98765 00002", "98765 00001"]);
    }
    await earlier.getButton("Use mine").click();
    await expect.poll(() => getStoredPhone(server, child)).toBe("9876500001");
  });
}

test("acceptance 10: sign-out is blocked by 3 pending records", async ({ openPhone, server }) => {
  const { accounts, centres } = await createTestSector(server);
  const phone = await openPhone(accounts.worker);
  await phone.setOnline(false);
  await addChildren(phone, centres[0], ["Aarav Singh", "Ishaan Rawat", "Mohit Verma"]);
  await phone.expectPendingCount(3);
  await phone.openTab("Sync");

  await phone.getRow("Sign out").click();

  await expect(phone.getText("3 unsynced records")).toBeVisible();
  await phone.getButton("Stay signed in").click();
  await phone.restart();
  await phone.expectPendingCount(3);
});

test("an edit on one phone shows on another without a tap", async ({ openPhone, server }) => {
  const { accounts, centres } = await createSectorWithChild(server);
  const [editor, viewer] = await Promise.all([openPhone(accounts.worker), openPhone(accounts.coworker)]);
  await openBeneficiaryList(viewer, centres[0]);
  await expect(viewer.getRow("Kavita Yadav")).toBeVisible();

  await editChild(editor, centres[0], "Name", "Kavita Kumari");

  await expect(viewer.getRow("Kavita Kumari")).toBeVisible();
});

test("after an offline sign-in, work syncs once the password is confirmed", async ({ openPhone, server }) => {
  const { accounts, centres, child } = await createSectorWithChild(server);
  const phone = await openPhone(accounts.worker);
  await signOut(phone);
  await phone.setOnline(false);
  await phone.signIn(accounts.worker);
  await editChild(phone, centres[0], "Phone", "9876500001");
  await phone.expectPendingCount(1);

  await phone.setOnline(true);
  await phone.getButton("Enter password").click();
  await phone.getField("Password").fill(accounts.worker.password);
  await phone.getButton("Continue").click();

  await phone.expectPendingCount(0);
  expect(await getStoredPhone(server, child)).toBe("9876500001");
});

test("a second user on the phone sees nothing of the first", async ({ openPhone, server }) => {
  const { accounts, centres } = await createSectorWithChild(server);
  const phone = await openPhone(accounts.worker);
  await signOut(phone);

  await phone.signIn(accounts.otherWorker);

  await openBeneficiaryList(phone, centres[1]);
  await expect(phone.getText("No beneficiaries yet")).toBeVisible();
  await expect(phone.page.getByText(new RegExp(`Kavita|${centres[0].name}|${accounts.worker.name}`))).toHaveCount(0);
});
