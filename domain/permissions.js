import { ROLES } from "./enums";

// These only decide which actions a screen offers; the server enforces them, together with the user's scope.
const SUPERVISING_ROLES = ["supervisor", "admin"];
const ADMINISTRATORS = ["admin"];

const ROLES_BY_ACTION = {
  editCentre: ROLES,
  editBeneficiaries: ROLES,
  exitBeneficiary: ROLES,
  changeDeceasedStatus: SUPERVISING_ROLES,
  deleteRecords: SUPERVISING_ROLES,
  submitMonitoring: SUPERVISING_ROLES,
  viewHistory: SUPERVISING_ROLES,
  createCentre: ADMINISTRATORS,
  importCentres: ADMINISTRATORS,
  manageRegions: ADMINISTRATORS,
  manageTemplates: ADMINISTRATORS,
  manageUsers: ADMINISTRATORS,
};

/** Returns whether the role of `user` allows `action`, a key of ROLES_BY_ACTION. */
export function hasPermission(user, action) {
  const roles = ROLES_BY_ACTION[action];
  if (!roles) throw new Error(`Unknown action "${action}".`);
  return roles.includes(user.role);
}
