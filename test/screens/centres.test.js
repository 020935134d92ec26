import { screen, waitFor } from "@testing-library/react-native";

import { getRecord } from "../../database/recordRepository";
import { setClockToToday } from "../support/clock";
import {
  buildCentre,
  buildChild,
  buildMonitoringRecord,
  buildRegion,
  buildUser,
  CENTRE_ID,
  REGION_ID,
  USER_ID,
} from "../support/factories";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/screenActions";

setClockToToday();

const ADMIN = { role: "admin", centreIds: [] };
const DETAIL_ROUTE = ["CentreDetail", { centreId: CENTRE_ID }];
const district = buildRegion({ name: "Barabanki" });
const regions = [district, buildRegion({ id: REGION_ID, name: "Dewa", parentId: district.id })];
const centre = buildCentre({ id: CENTRE_ID, lat: 27.0361, lng: 81.1669, updatedBy: USER_ID });

describe("list", () => {
  const records = { regions, centres: [centre, buildCentre({ name: "Devipur", code: "0202", regionId: district.id })] };
  const openList = () =>
    renderApp({ records, profile: { ...ADMIN, regionId: district.id }, route: ["Tabs", { screen: "Centres" }] });

  test("narrows as the user types", async () => {
    const { user } = await openList();

    await user.paste(await screen.findByRole("searchbox"), "devi");

    expect(await screen.findByText("1 of 2 centres")).toBeOnTheScreen();
    expect(screen.queryByText("Rampur 1")).toBeNull();
  });

  test.each([
    ["Dewa", "1 of 2 centres"],
    ["Barabanki", "2 centres"],
  ])("the region filter %s includes the region's subtree", async (regionName, expectedSubtitle) => {
    const { user } = await openList();

    await pressButton(user, "Region");
    await user.press(await screen.findByRole("radio", { name: regionName }));

    expect(await screen.findByRole("button", { name: regionName })).toBeOnTheScreen();
    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });
});

describe("detail", () => {
  const openDetail = (records, profile) =>
    renderApp({ records: { regions, centres: [centre], ...records }, profile, route: DETAIL_ROUTE });

  test("shows the region path, the staff and the last editor", async () => {
    await openDetail({ users: [buildUser({ id: USER_ID }), buildUser({ name: "Former Worker", active: false })] });

    expect(await screen.findByText("Barabanki › Dewa")).toBeOnTheScreen();
    expect(await screen.findByText("Updated by Meena Kumari, 12:00 pm")).toBeOnTheScreen();
    expect(screen.queryByText("Former Worker")).toBeNull();
  });

  test("shows a room count of zero as not entered", async () => {
    await openDetail({ centres: [{ ...centre, village: "Dewa", rooms: 0, buildingCondition: "good" }] });

    expect(await screen.findByText("Not entered")).toBeOnTheScreen();
  });

  test("opens the position in the maps app", async () => {
    const { user, services } = await openDetail();

    await user.press(await screen.findByText("27.03610, 81.16690"));

    expect(services.systemApps.openedApps).toEqual(["maps:27.0361,81.1669"]);
  });

  test("says that a centre that is not on the phone needs network", async () => {
    await openDetail({}, ADMIN);

    expect(await screen.findByText(/records are not on this phone yet/)).toBeOnTheScreen();
  });

  test("offers a worker no deletion", async () => {
    await openDetail();
    await screen.findByRole("heading", { name: "Staff" });

    expect(screen.queryByText("Delete centre")).toBeNull();
  });

  test("does not delete a centre with active beneficiaries", async () => {
    const { user } = await openDetail({ beneficiaries: [buildChild()] }, { role: "supervisor" });

    await pressButton(user, "Delete centre");

    expect(await screen.findByText(/It has 1 active beneficiary/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete centre" })).toBeNull();
  });

  test("deletes a centre after naming what it holds", async () => {
    const records = {
      beneficiaries: [buildChild({ status: "exited", exitDate: "2026-06-10" })],
      monitoringRecords: [buildMonitoringRecord()],
    };
    const { user, database } = await openDetail(records, { role: "supervisor" });

    await pressButton(user, "Delete centre");
    expect(await screen.findByText("Former beneficiaries")).toBeOnTheScreen();
    await pressButton(user, "Delete centre");

    await waitFor(async () => expect((await getRecord(database, "centres", CENTRE_ID)).deleted).toBe(true));
  });
});
