/**
 * `code` is one of:
 * - `wrongCredentials`
 * - `throttled`: the server refuses further attempts for a while
 * - `firstSignInOffline`: there is no connection, and this phone has no verifier for the identifier
 * - `offlineLocked`: there is no connection, and the verifier has expired or had too many wrong passwords
 * - `serverUnavailable`
 * - `unsyncedRecords`: sign-out is blocked by `unsyncedCount` records and photos
 */
export class SessionError extends Error {
  constructor(code, details = {}) {
    super(`Session operation failed with code ${code}`);
    Object.assign(this, { name: "SessionError", code }, details);
  }
}
