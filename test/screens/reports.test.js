import { act, screen } from "@testing-library/react-native";

import { saveRecord } from "../../database/recordRepository";
import { setClockToToday } from "../support/clock";
import {
  CENTRE_ID,
  REGION_ID,
  TODAY,
  buildCentre,
  buildChild,
  buildGrowthEntry,
  buildRegion,
  buildServerSummary,
} from "../support/factories";
import { renderApp } from "../support/renderApp";
import { findButton, pressButton, pressRadio } from "../support/screenActions";

setClockToToday();

const month = "2026-06";
const regions = [buildRegion({ id: REGION_ID, name: "Sitapur" })];
const centre = buildCentre({ id: CENTRE_ID, name: "Rampur 1" });
const otherCentre = buildCentre({ name: "Devipur", code: "0102" });
const child = buildChild({ name: "Asha Kumari", dob: "2024-06-15", registrationDate: TODAY });
const severeEntry = buildGrowthEntry({ beneficiaryId: child.id, date: TODAY, data: { muacCm: 11 } });

function openWorkerReport(records) {
  return renderApp({ records: { regions, centres: [centre], ...records }, route: ["Reports"] });
}

function openAsAdmin(route, summaryCentres = [centre, otherCentre]) {
  const centreSummaries = summaryCentres.map(({ id }, index) =>
    buildServerSummary({
      centreId: id,
      month,
      figures: { beneficiaries: { child: 40 + index }, growth: { measured: 40 + index, severe: index * 2 } },
    }),
  );
  const records = { regions, centres: [centre, otherCentre], centreSummaries };
  return renderApp({ profile: { role: "admin", centreIds: [] }, records, route });
}

async function chooseMay(user) {
  await pressButton(user, /June 2026/);
  await pressRadio(user, /May 2026/);
}

describe("a worker's report", () => {
  test("is labelled with the time of the last sync", async () => {
    await openWorkerReport({ beneficiaries: [child] });

    expect(await screen.findByText(/^As of last sync, today \d/)).toBeOnTheScreen();
  });

  test("counts a child saved offline at once", async () => {
    const { database } = await openWorkerReport({ beneficiaries: [child] });
    await findButton("Children: 1");

    await act(() => saveRecord(database, "beneficiaries", buildChild({ dob: child.dob, registrationDate: TODAY })));

    expect(await findButton("Children: 2")).toBeOnTheScreen();
  });

  test("shows an empty state for a month without records", async () => {
    const { user } = await openWorkerReport({ beneficiaries: [child] });

    await chooseMay(user);

    expect(await screen.findByText("Nothing recorded in May 2026")).toBeOnTheScreen();
  });

  test("hides the previous month's figures while another month loads", async () => {
    const { user, database } = await openWorkerReport({ beneficiaries: [child] });
    await findButton("Children: 1");
    const query = jest.spyOn(database, "query").mockReturnValue(new Promise(() => {}));

    await chooseMay(user);
    query.mockRestore();

    expect(screen.queryByRole("button", { name: "Children: 1" })).toBeNull();
    expect(screen.queryByRole("button", { name: "Share report" })).toBeNull();
  });

  test("shows no NaN or 0% while nobody is measured, visited or inspected", async () => {
    await openWorkerReport({ centres: [{ ...centre, facilities: { water: true } }], beneficiaries: [child] });
    await screen.findByText("No child measured");

    expect(screen.queryByText(/NaN|\b0%/)).toBeNull();
  });

  test("leads from a number to the people behind it", async () => {
    const { user } = await openWorkerReport({ beneficiaries: [child], entries: [severeEntry] });

    await user.press(await findButton(/Nutrition status/));
    await user.press(await findButton("Severe: 1"));

    expect(await findButton(/Asha Kumari/)).toBeOnTheScreen();
  });

  test("describes a trend to screen readers", async () => {
    const { user } = await openWorkerReport({ beneficiaries: [child] });

    await user.press(await findButton(/Age and sex/));

    expect(await screen.findByLabelText(/^(\w+: no data, ){5}\w+: 1$/)).toBeOnTheScreen();
  });
});

describe("an administrator", () => {
  test("sees the region's headline figures on Home", async () => {
    await openAsAdmin();

    expect(await findButton("Children: 81")).toBeOnTheScreen();
  });

  test("sees on Home why a centre needs attention", async () => {
    await openAsAdmin();

    expect(await screen.findByText("2 severely malnourished")).toBeOnTheScreen();
  });

  test("narrows the report to a centre", async () => {
    const { user } = await openAsAdmin(["Reports"]);

    await user.press(await findButton(/All centres/));
    await user.press(await screen.findByRole("radio", { name: /Devipur/ }));

    expect(await findButton("Children: 41")).toBeOnTheScreen();
  });

  test("is told when a centre's figures are missing from the totals", async () => {
    await openAsAdmin(["Reports"], [centre]);

    expect(await screen.findByText("1 centre is not counted yet")).toBeOnTheScreen();
  });

  test("is told that a centre's people need network", async () => {
    await openAsAdmin(["AreaReport", { scope: { centreId: otherCentre.id }, month }]);

    expect(await screen.findByText(/Seeing the people behind them needs network/)).toBeOnTheScreen();
  });
});
