import { groupCentresByRegion, toggleIds } from "../../domain/centreSelection";
import { buildRegionTree } from "../../domain/regionTree";
import { buildUserDetails, filterUsers, getUserStatus, listUserActions } from "../../domain/users";
import { validateIdentifier, validateNewPassword, validateUserDetails } from "../../domain/validation/accounts";
import { buildCentre, buildRegion, buildUser, REGION_ID } from "../support/factories";

const FORM_VALUES = {
  name: "Meena",
  phone: "9876500001",
  email: "",
  role: "worker",
  regionId: REGION_ID,
  centreIds: [],
};

test.each([
  [{}, "active"],
  [{ isInvited: true, invitationExpiresAt: "2026-06-16T00:00:00.000Z" }, "invited"],
  [{ isInvited: true, invitationExpiresAt: "2026-06-14T00:00:00.000Z" }, "needsCode"],
  [{ isInvited: true, invitationExpiresAt: null }, "needsCode"],
  [{ isInvited: true, active: false }, "deactivated"],
])("a user with %j has the status %s", (fields, expectedStatus) => {
  expect(getUserStatus(buildUser(fields), Date.parse("2026-06-15T00:00:00.000Z"))).toBe(expectedStatus);
});

test("an administrator is offered no password code for herself", () => {
  expect(listUserActions({ id: "a", status: "active" }, "a")).toEqual(["signOutUser", "deactivateUser"]);
});

test("normalizes a typed phone number and e-mail address", () => {
  const details = buildUserDetails({ ...FORM_VALUES, phone: "+91 ९८७६५ 00001", email: " Meena@Example.org " });

  expect(details).toMatchObject({ phone: "9876500001", email: "meena@example.org" });
});

test.each([
  [{}, {}],
  [{ phone: "" }, { phone: { code: "required" } }],
  [{ phone: "98765" }, { phone: { code: "invalidPhone" } }],
  [{ email: "meena@" }, { email: { code: "invalid" } }],
])("the user form with %j has the errors %j", (values, expectedErrors) => {
  expect(validateUserDetails(buildUserDetails({ ...FORM_VALUES, ...values }))).toEqual(expectedErrors);
});

test.each([
  ["098765 00001", {}],
  ["Meena@Example.org ", {}],
  ["98765", { identifier: { code: "invalid" } }],
  [" ", { identifier: { code: "required" } }],
])("the identifier %j has the errors %j", (identifier, expectedErrors) => {
  expect(validateIdentifier({ identifier })).toEqual(expectedErrors);
});

test.each([
  ["neem-777", "neem-777", {}],
  ["neem-77", "neem-77", { password: { code: "tooShort", min: 8 } }],
  ["neem-777", "neem-778", { repeatedPassword: { code: "mismatch" } }],
])("the passwords %j and %j have the errors %j", (password, repeatedPassword, expectedErrors) => {
  expect(validateNewPassword({ password, repeatedPassword })).toEqual(expectedErrors);
});

test("finds a user by a part of her phone number typed with a space", () => {
  const users = [
    { searchText: "meena", phone: "9876500001" },
    { searchText: "rekha", phone: "9123400002" },
  ];

  expect(filterUsers(users, { query: "98765 00" })).toEqual([users[0]]);
});

test("a query that names a region matches all its centres", () => {
  const tree = buildRegionTree([buildRegion({ id: REGION_ID, name: "Dewa" })]);
  const centres = [buildCentre({ name: "Rampur" }), buildCentre({ name: "Sonari" })];

  expect(groupCentresByRegion(tree, centres, "dewa")).toMatchObject([{ centres }]);
});

test.each([
  ["completes a partly selected group", ["a", "x"], ["a", "x", "b"]],
  ["clears a fully selected group", ["a", "b", "x"], ["x"]],
])("toggleIds %s", (_, selectedIds, expectedIds) => {
  expect(toggleIds(selectedIds, ["a", "b"])).toEqual(expectedIds);
});
