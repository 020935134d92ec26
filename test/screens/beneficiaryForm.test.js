import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getDraft } from "../../database/draftRepository";
import { setClockToToday } from "../support/clock";
import { buildChild, buildLactatingWoman, CENTRE_ID } from "../support/factories";
import { openRoute, remountApp, startApp } from "../support/renderApp";
import { renderCentre } from "../support/renderCentre";
import { fillDate, fillField, pressButton, pressRadio } from "../support/screenActions";

const NEW_FORM_ROUTE = ["BeneficiaryForm", { centreId: CENTRE_ID }];

setClockToToday();

async function fillChild(user, { name = "Aarav Singh", dob = "2024-01-01" } = {}) {
  await fillField(user, "Name", name);
  await fillDate(user, "Date of birth", dob);
  await pressRadio(user, "Boy");
}

async function chooseMother(user, name) {
  await pressButton(user, "Mother: Choose the mother");
  await pressRadio(user, new RegExp(name));
}

test("writes one record for three taps on Save", async () => {
  const { user, listBeneficiaries, database } = await renderCentre({ route: NEW_FORM_ROUTE });
  await fillChild(user);
  const saveButton = screen.getByRole("button", { name: "Save" });

  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));

  await screen.findByText("Aarav Singh is registered");
  expect(await listBeneficiaries()).toHaveLength(1);
  expect(await database.query("SELECT sequence_number AS number FROM sync_queue")).toEqual([{ number: 1 }]);
});

test("shows the failure and keeps the form when the disk is full", async () => {
  const { user, listBeneficiaries, database } = await renderCentre({ route: NEW_FORM_ROUTE });
  await fillChild(user);
  // The trigger needs new pages, which SQLite refuses with SQLITE_FULL at max_page_count.
  await database.run(
    `CREATE TRIGGER fill_disk AFTER INSERT ON beneficiaries
     BEGIN INSERT INTO drafts VALUES ('padding', zeroblob(1000000)); END`,
  );
  await database.query("PRAGMA max_page_count = 1");

  await pressButton(user, "Save");

  expect(await screen.findByText(/This phone's storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Aarav Singh");
  expect(await listBeneficiaries()).toEqual([]);
});

test("restores a draft after a restart", async () => {
  const { user, services, database, sessionManager } = await renderCentre({ route: NEW_FORM_ROUTE });
  await fillChild(user);
  await waitFor(async () =>
    expect(await getDraft(database, `newBeneficiary:${CENTRE_ID}`)).toMatchObject({ sex: "male" }),
  );

  screen.unmount();
  await sessionManager.close();
  await startApp(services);
  await openRoute(...NEW_FORM_ROUTE);

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Aarav Singh");
  expect(screen.getByLabelText("Date of birth: Year")).toHaveDisplayValue("2024");
  expect(screen.getByRole("radio", { name: "Boy" })).toBeChecked();
});

test("restores a draft with the type that its form was opened for", async () => {
  const { user, database } = await renderCentre({
    route: ["BeneficiaryForm", { centreId: CENTRE_ID, prefill: { type: "pregnant" } }],
  });
  await fillField(user, "Name", "Meena Devi");
  await waitFor(async () => expect(await getDraft(database, `newBeneficiary:${CENTRE_ID}`)).not.toBeNull());

  await remountApp();
  await openRoute(...NEW_FORM_ROUTE);

  expect(await screen.findByRole("radio", { name: /Pregnant/ })).toBeChecked();
});

test("warns about a twin and then saves it", async () => {
  const mother = buildLactatingWoman();
  const twin = buildChild({ name: "Luv", dob: "2026-06-01", motherId: mother.id });
  const { user, listBeneficiaries } = await renderCentre({ route: NEW_FORM_ROUTE, beneficiaries: [mother, twin] });
  await fillChild(user, { name: "Kush", dob: "2026-06-01" });
  await chooseMother(user, "Rekha Devi");
  await pressButton(user, "Save");
  await screen.findByText(/Same mother and date of birth/);

  await pressButton(user, "Save anyway");

  await screen.findByText("Kush is registered");
  expect((await listBeneficiaries()).filter(({ motherId }) => motherId === mother.id)).toHaveLength(2);
});

test("opens the existing record from the duplicate warning and saves nothing", async () => {
  const existingChild = buildChild({ name: "Aarav Singh", dob: "2024-02-01" });
  const { user, listBeneficiaries } = await renderCentre({ route: NEW_FORM_ROUTE, beneficiaries: [existingChild] });
  await fillChild(user, { name: "Arav" });
  await pressButton(user, "Save");

  await pressButton(user, /Similar name and age/);

  expect(await screen.findByRole("heading", { name: "Aarav Singh" })).toBeOnTheScreen();
  expect(await listBeneficiaries()).toHaveLength(1);
});

test("keeps a typed phone number when a mother is chosen", async () => {
  const mother = buildLactatingWoman({ phone: "9876500001" });
  const { user } = await renderCentre({ route: NEW_FORM_ROUTE, beneficiaries: [mother] });
  await fillField(user, "Phone", "9876500002");

  await chooseMother(user, "Rekha Devi");

  expect(await screen.findByLabelText("Phone")).toHaveDisplayValue("9876500002");
});

test("names the age limit of a child", async () => {
  const { user } = await renderCentre({ route: NEW_FORM_ROUTE });
  await pressButton(user, "Enter age instead");
  await fillField(user, "Age in years", "6");

  await pressButton(user, "Save");

  expect(await screen.findByText("A child must be under 6 years old at registration")).toBeOnTheScreen();
});

test("reopens the optional fields when one of them is invalid", async () => {
  const { user } = await renderCentre({ route: NEW_FORM_ROUTE });
  await fillChild(user);
  await pressButton(user, /More details/);
  await fillField(user, "Last 4 digits of Aadhaar", "1234 5678 9012");
  await pressButton(user, /More details/);

  await pressButton(user, "Save");

  expect(await screen.findByText("Enter only the last 4 digits of Aadhaar")).toBeOnTheScreen();
});
