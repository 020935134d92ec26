import { ROLES } from "../../domain/enums";
import { hasPermission } from "../../domain/permissions";

test.each([
  ["exitBeneficiary", ["worker", "supervisor", "admin"]],
  ["deleteRecords", ["supervisor", "admin"]],
  ["changeDeceasedStatus", ["supervisor", "admin"]],
  ["submitMonitoring", ["supervisor", "admin"]],
  ["createCentre", ["admin"]],
  ["manageUsers", ["admin"]],
])("allows %s to %j", (action, expectedRoles) => {
  expect(ROLES.filter((role) => hasPermission({ role }, action))).toEqual(expectedRoles);
});

test("throws on an unknown action", () => {
  expect(() => hasPermission({ role: "admin" }, "remove")).toThrow('Unknown action "remove".');
});
