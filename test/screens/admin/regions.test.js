import { screen } from "@testing-library/react-native";

import { getRecord, listRecords } from "../../../database/recordRepository";
import { buildRegion } from "../../support/factories";
import { findButton } from "../../support/screenActions";
import { district, emptySector, renderAsAdmin, sector } from "./adminFixture";

const renderRegion = ({ id }, records) =>
  renderAsAdmin({ route: ["RegionTree", { regionId: id }], records, isOnline: false });

async function chooseAction(user, name) {
  await user.press(await findButton("More actions"));
  await user.press(await findButton(name));
}

async function submitName(user, name) {
  const input = await screen.findByLabelText("Name of the region");
  await user.clear(input);
  await user.paste(input, name);
  await user.press(await findButton("Save"));
}

test("counts the centres and users below each region", async () => {
  await renderRegion(district);

  expect(await findButton(/Dewa/)).toHaveTextContent(/2 centres · 2 users/);
});

test("adds a region offline", async () => {
  const { user, database } = await renderRegion(sector);

  await user.press(await findButton("Add a region"));
  await submitName(user, " Dewa  North ");

  await screen.findByText("Saved");
  expect(await listRecords(database, "regions", { parentId: sector.id })).toMatchObject([{ name: "Dewa North" }]);
});

test("refuses the name of a sibling region", async () => {
  const { user } = await renderRegion(district);

  await user.press(await findButton("Add a region"));
  await submitName(user, "DEWA");

  expect(await screen.findByText("A region here already has this name")).toBeOnTheScreen();
});

test("renames a region", async () => {
  const { user, database } = await renderRegion(sector);

  await chooseAction(user, /Rename/);
  await submitName(user, "Dewa Sharif");

  await screen.findByText("Saved");
  expect(await getRecord(database, "regions", sector.id)).toMatchObject({ name: "Dewa Sharif", parentId: district.id });
});

test("moves a region", async () => {
  const { user, database } = await renderRegion(sector);

  await chooseAction(user, /Move/);
  await user.press(await screen.findByRole("radio", { name: "Hargaon" }));
  await user.press(await findButton("Move"));

  await screen.findByText("Region moved");
  expect(await getRecord(database, "regions", sector.id)).toMatchObject({ parentId: emptySector.id });
});

test("offers no parent that would form a cycle", async () => {
  const child = buildRegion({ name: "Dewa North", parentId: sector.id });
  const { user } = await renderRegion(sector, { regions: [district, sector, child] });

  await chooseAction(user, /Move/);
  await screen.findByRole("radio", { name: "Sitapur" });
  await user.paste(screen.getByLabelText("Search"), "Dewa");

  expect(screen.queryAllByRole("radio")).toEqual([]);
});

test("deletes an empty region", async () => {
  const { user, database } = await renderRegion(emptySector);

  await chooseAction(user, /Delete region/);
  await user.press(await findButton("Delete"));

  await screen.findByText("Region deleted");
  expect(await getRecord(database, "regions", emptySector.id)).toMatchObject({ deleted: true });
});

test("names what prevents the deletion of a region", async () => {
  const { user } = await renderRegion(sector);

  await chooseAction(user, /Delete region/);

  expect(await screen.findByText(/It has 2 centres · 2 users/)).toBeOnTheScreen();
});
