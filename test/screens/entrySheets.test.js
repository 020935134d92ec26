import { screen } from "@testing-library/react-native";

import { getPastDate, setClockToToday } from "../support/clock";
import { buildChild, buildGrowthEntry, buildPregnantWoman } from "../support/factories";
import { renderBeneficiary } from "../support/renderBeneficiary";
import { fillField, pressButton, pressRadio } from "../support/screenActions";

setClockToToday();

describe("growth", () => {
  let app;
  beforeEach(async () => {
    app = await renderBeneficiary({ entries: [buildGrowthEntry({ date: getPastDate(30), data: { weightKg: 11.2 } })] });
    await app.openEntrySheet("Growth");
  });

  test("shows the previous weight beside its field", async () => {
    expect(await screen.findByText("kg · last 11.2")).toBeOnTheScreen();
  });

  test("names the range of a weight that is too high", async () => {
    await fillField(app.user, "Weight", "41");

    await pressButton(app.user, "Save");

    expect(await screen.findByText("Weight: Enter a number from 0.5 to 40")).toBeOnTheScreen();
  });

  test("asks for a measurement when all are empty", async () => {
    await pressButton(app.user, "Save");

    expect(await screen.findByText("Enter at least one measurement")).toBeOnTheScreen();
  });

  test("asks to measure again instead of saving an implausible weight", async () => {
    await fillField(app.user, "Weight", "31");

    await pressButton(app.user, "Save");

    expect(await screen.findByRole("heading", { name: "Please measure again" })).toBeOnTheScreen();
    expect(await app.listStoredEntries()).toHaveLength(1);
  });

  test("does not call an impossibly high weight normal", async () => {
    await fillField(app.user, "Weight", "31");

    await screen.findByText("These numbers are very unusual. Please measure again.");
    expect(screen.queryByText("Measure again next month.")).toBeNull();
  });

  test("saves an implausible weight that was measured again", async () => {
    await fillField(app.user, "Weight", "31");
    await pressButton(app.user, "Save");

    await pressButton(app.user, "I measured again, save");

    await screen.findByText("Entry saved");
    expect((await app.listStoredEntries()).map(({ data }) => data.weightKg).sort()).toEqual([11.2, 31]);
  });
});

test("saves a take-home ration with its unit", async () => {
  const app = await renderBeneficiary();
  await app.openEntrySheet("Nutrition");
  await fillField(app.user, "Quantity", "2");
  await pressRadio(app.user, "packets");

  await app.saveEntry();

  expect((await app.listStoredEntries())[0].data).toEqual({ type: "takeHomeRation", quantity: 2, unit: "packet" });
});

test("saves a referral with its facility and outcome", async () => {
  const app = await renderBeneficiary();
  await app.openEntrySheet("Health");
  await pressRadio(app.user, "Referral");
  await pressRadio(app.user, "District hospital");
  await pressRadio(app.user, "Admitted");

  await app.saveEntry();

  const [{ data }] = await app.listStoredEntries();
  expect(data).toEqual({ type: "referral", facility: "districtHospital", outcome: "admitted" });
});

test("saves an assessment of the marked areas only", async () => {
  const app = await renderBeneficiary({ beneficiary: buildChild({ dob: getPastDate(1500) }) });
  await app.openEntrySheet("Education");
  await app.user.press((await screen.findAllByRole("radio", { name: "Can do" }))[1]);

  await app.saveEntry();

  expect((await app.listStoredEntries())[0].data).toEqual({ type: "assessment", levels: { language: "achieved" } });
});

test("shows anaemia and high blood pressure as a pregnancy check is typed", async () => {
  const app = await renderBeneficiary({ beneficiary: buildPregnantWoman({ lmpDate: getPastDate(150) }) });
  await app.openEntrySheet("Pregnancy check");

  await fillField(app.user, "Haemoglobin", "9.4");
  await fillField(app.user, "Upper BP", "140");
  await fillField(app.user, "Lower BP", "80");

  expect(await screen.findByText("Moderate anaemia · High blood pressure")).toBeOnTheScreen();
});
