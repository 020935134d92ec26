import { buildRegionTree, getRegionPath, getSubtreeIds, listChildRegions } from "../../domain/regionTree";
import { buildRegion } from "../support/factories";

const district = buildRegion({ name: "District", parentId: "not-on-this-phone" });
const south = buildRegion({ name: "South", parentId: district.id });
const north = buildRegion({ name: "North", parentId: district.id });
const sector = buildRegion({ name: "Sector", parentId: north.id });
const tree = buildRegionTree([district, south, north, sector, buildRegion({ parentId: district.id, deleted: true })]);

test("treats a region with an unknown parent as a root", () => {
  expect(tree.roots).toEqual([district]);
});

test("lists children by name, without deleted ones", () => {
  expect(listChildRegions(tree, district.id)).toEqual([north, south]);
});

test("returns the path from the root", () => {
  expect(getRegionPath(tree, sector.id)).toEqual([district, north, sector]);
});

test("collects descendants at every depth", () => {
  expect(getSubtreeIds(tree, district.id)).toEqual(new Set([district.id, north.id, south.id, sector.id]));
});

test("ends a path at a cycle", () => {
  const cyclicTree = buildRegionTree([{ ...north, parentId: sector.id }, sector]);

  expect(getRegionPath(cyclicTree, sector.id).map(({ name }) => name)).toEqual(["North", "Sector"]);
});
