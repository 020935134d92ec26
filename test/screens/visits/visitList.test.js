import { screen } from "@testing-library/react-native";

import { setClockToToday } from "../../support/clock";
import {
  buildCentre,
  buildChild,
  buildGrowthEntry,
  buildLactatingWoman,
  buildPregnantWoman,
  buildVisit,
  CENTRE_ID,
} from "../../support/factories";
import { renderCentre } from "../../support/renderCentre";
import { findButton, pressButton, pressRadio } from "../../support/screenActions";

setClockToToday();

const overdueWoman = buildPregnantWoman({ name: "Kavita Yadav", registrationDate: "2026-05-13", phone: "9876500001" });
const upcomingWoman = buildPregnantWoman({ name: "Shabnam Bano", registrationDate: "2026-05-20" });
const renderTab = (options) => renderCentre({ route: ["Visits"], ...options });

test("shows an overdue visit with its days late and a call button", async () => {
  await renderTab({ beneficiaries: [overdueWoman] });

  expect(await findButton(/Month 6/)).toHaveTextContent(/Kavita Yadav.*2 days late/);
  expect(screen.getByRole("button", { name: /Call Kavita Yadav/ })).toBeOnTheScreen();
});

test("lists a visit that is not due yet as upcoming", async () => {
  const { user } = await renderTab({ beneficiaries: [upcomingWoman] });
  await screen.findByText("No visit is due");

  await pressRadio(user, "Upcoming");

  expect(await findButton(/Shabnam Bano/)).toHaveTextContent(/20 June/);
});

test("shows twins and their mother as one row with the newborn schedule", async () => {
  const mother = buildLactatingWoman({ name: "Rekha Devi", deliveryDate: "2026-06-01" });
  const twins = ["Luv", "Kush"].map((name) => buildChild({ name, dob: "2026-06-01", motherId: mother.id }));

  await renderTab({ beneficiaries: [mother, ...twins] });

  expect(await findButton(/Rekha Devi, Luv, Kush/)).toHaveTextContent(/Day 14/);
  expect(screen.getByRole("img", { name: /Day 28/ })).toBeOnTheScreen();
});

test("filters a supervisor's visits by centre", async () => {
  const centres = [buildCentre({ id: CENTRE_ID }), buildCentre({ name: "Devipur", code: "02" })];
  const otherWoman = { ...upcomingWoman, centreId: centres[1].id, registrationDate: "2026-05-01" };
  const profile = { role: "supervisor", centreIds: centres.map(({ id }) => id) };
  const { user } = await renderTab({ profile, centres, beneficiaries: [overdueWoman, otherWoman] });

  await pressButton(user, "Centre: All centres");
  await pressRadio(user, /Devipur/);

  await screen.findByRole("radio", { name: "Due 1" });
  expect(screen.getByText("Shabnam Bano")).toBeOnTheScreen();
});

test("tells an administrator that only the centres on her phone are shown", async () => {
  await renderTab({ profile: { role: "admin", centreIds: [CENTRE_ID] } });

  expect(await screen.findByText(/This shows the 1 centre on this phone/)).toBeOnTheScreen();
});

test("opens a done visit", async () => {
  const visit = buildVisit({ beneficiaryId: upcomingWoman.id, findings: "Feet are swollen" });
  const { user } = await renderTab({ beneficiaries: [upcomingWoman], homeVisits: [visit] });

  await pressRadio(user, "Done");
  await pressButton(user, /Shabnam Bano/);

  expect(await screen.findByText("Feet are swollen")).toBeOnTheScreen();
});

test("starts a visit for someone who is not due", async () => {
  const { user } = await renderTab({ beneficiaries: [buildChild({ name: "Asha Kumari" })] });

  await pressButton(user, "New visit");
  await user.paste(await screen.findByRole("searchbox"), "asha");
  await pressButton(user, /Asha Kumari/);

  expect(await findButton("Save visit")).toBeOnTheScreen();
});

test("shows due visits on Home, without upcoming ones", async () => {
  await renderCentre({ beneficiaries: [overdueWoman, upcomingWoman] });

  expect(await screen.findByText("Kavita Yadav")).toBeOnTheScreen();
  expect(screen.queryByText("Shabnam Bano")).toBeNull();
});

test("shows a supervisor's due visits beside the flagged people on Home", async () => {
  const child = buildChild();
  const entries = [buildGrowthEntry({ beneficiaryId: child.id, date: "2026-06-07", data: { muacCm: 11 } })];

  await renderCentre({ profile: { role: "supervisor" }, beneficiaries: [overdueWoman, child], entries });

  expect(await screen.findByText("MUAC 11.0 cm")).toBeOnTheScreen();
  expect(await screen.findByText("Kavita Yadav")).toBeOnTheScreen();
});
