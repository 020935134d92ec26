import { normalizeCompactText, normalizePhone, normalizeSearchText, normalizeText } from "./normalization";

const ACTIONS_BY_STATUS = {
  active: ["issueResetCode", "signOutUser", "deactivateUser"],
  invited: ["resendInvitation", "revokeInvitation", "deactivateUser"],
  needsCode: ["resendInvitation", "deactivateUser"],
  deactivated: ["reactivateUser"],
};

export const USER_STATUSES = Object.keys(ACTIONS_BY_STATUS);

/** `needsCode` is an invited user whose code expired or was revoked. `currentTime` is in epoch milliseconds. */
export function getUserStatus({ active, isInvited, invitationExpiresAt }, currentTime) {
  if (!active) return "deactivated";
  if (!isInvited) return "active";
  return invitationExpiresAt && Date.parse(invitationExpiresAt) > currentTime ? "invited" : "needsCode";
}

/** Returns the request body for the values of the user form. An administrator has a region and no centres. */
export function buildUserDetails({ name, phone, email, role, regionId, centreIds }) {
  return {
    name: normalizeText(name),
    phone: normalizePhone(phone),
    email: normalizeCompactText(email).toLowerCase() || null,
    role,
    regionId,
    centreIds: role === "admin" ? [] : centreIds,
  };
}

/** Filters the result of listManagedUsers. A null `role` or `status` matches every user. */
export function filterUsers(users, { query, role, status }) {
  const text = normalizeSearchText(query);
  const phone = normalizePhone(query);
  return users.filter(
    (user) =>
      (!role || user.role === role) &&
      (!status || user.status === status) &&
      (user.searchText.includes(text) || (phone !== null && user.phone.includes(phone))),
  );
}

/** Returns the names of the actions that the administrator `adminId` is offered for `user`, who has a `status`. */
export function listUserActions({ id, status }, adminId) {
  if (id === adminId) return ["signOutUser", "deactivateUser"];
  return ACTIONS_BY_STATUS[status];
}
