import * as administrationApi from "../api/administrationApi";
import { storePulledRecords } from "../database/pulledRecordRepository";

/**
 * Returns an administrator's actions on users. Each needs the server, and stores the user from its response so that
 * screens show the change before the next pull. Those that issue a code resolve to `{ user, code, expiresAt }`.
 */
export function createUserActions({ apiClient, database, syncEngine }) {
  async function storeUser(user) {
    await storePulledRecords(database, { users: [user] });
    // An administrator can change her own role or region, which only a pull applies to the session.
    syncEngine.syncNow();
  }

  async function storeRecipient(issuedCode) {
    await storeUser(issuedCode.user);
    return issuedCode;
  }

  // An assignment can name a region or a centre that exists only in this phone's queue.
  async function pushPendingRecords() {
    if (syncEngine.getState().pendingCount > 0) await syncEngine.syncNow();
  }

  return {
    async inviteUser(details) {
      await pushPendingRecords();
      return storeRecipient(await administrationApi.requestInvitation(apiClient, details));
    },
    async updateUser(userId, details) {
      await pushPendingRecords();
      await storeUser(await administrationApi.requestUserUpdate(apiClient, userId, details));
    },
    deactivateUser: (userId) => administrationApi.requestDeactivation(apiClient, userId).then(storeUser),
    reactivateUser: (userId) => administrationApi.requestReactivation(apiClient, userId).then(storeUser),
    resendInvitation: (userId) => administrationApi.requestNewInvitation(apiClient, userId).then(storeRecipient),
    revokeInvitation: (userId) => administrationApi.requestInvitationRevocation(apiClient, userId).then(storeUser),
    issueResetCode: (userId) => administrationApi.requestResetCode(apiClient, userId).then(storeRecipient),
    signOutUser: (userId) => administrationApi.requestRemoteSignOut(apiClient, userId),
  };
}
