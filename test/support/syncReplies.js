import { CENTRE_ID, REGION_ID, USER_ID } from "./factories";

export const PROFILE = {
  id: USER_ID,
  name: "Meena Kumari",
  role: "worker",
  regionId: REGION_ID,
  centreIds: [CENTRE_ID],
  scopeVersion: 1,
  phone: "9000000001",
  email: "meena@example.org",
};
export const SERVER_TIME = "2026-06-15T06:30:00.000Z";

export function buildSessionReply(overrides) {
  return { data: { accessToken: "access-1", refreshToken: "refresh-1", profile: PROFILE, ...overrides } };
}

export function buildPullReply(overrides) {
  const page = { changes: {}, nextCursor: null, pulledAt: SERVER_TIME, serverTime: SERVER_TIME, profile: PROFILE };
  return { data: { ...page, ...overrides } };
}

export function acceptChanges({ body }) {
  return { data: { accepted: body.changes.map(({ id }) => id), conflicts: [], errors: [] } };
}

export function refuseChanges({ body }, { status = 403, code = "forbidden" } = {}) {
  const errors = body.changes.map(({ collection, id }) => ({ collection, id, status, code, fieldErrors: {} }));
  return { data: { accepted: [], conflicts: [], errors } };
}

/** Handlers for createFakeAdapter: a server that accepts everything and has no records. */
export function createAcceptingHandlers() {
  return {
    "/auth/login": () => buildSessionReply(),
    "/auth/refresh": () => buildSessionReply({ accessToken: "access-2", refreshToken: "refresh-2" }),
    "/auth/logout": () => ({ status: 204, data: "" }),
    "/sync/push": acceptChanges,
    "/sync/pull": () => buildPullReply(),
    "/sync/z-scores": () => ({ status: 204, data: "" }),
  };
}
