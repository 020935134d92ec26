import { buildCentre, buildRegion, buildUser, REGION_ID, USER_ID } from "../../support/factories";
import { renderApp } from "../../support/renderApp";

export const district = buildRegion({ id: REGION_ID, name: "Sitapur" });
export const sector = buildRegion({ name: "Dewa", parentId: district.id });
export const emptySector = buildRegion({ name: "Hargaon", parentId: district.id });
export const centres = [
  buildCentre({ name: "Rampur 1", code: "01", regionId: sector.id }),
  buildCentre({ name: "Devipur", code: "02", regionId: sector.id }),
];
export const admin = buildUser({ id: USER_ID, name: "Asha Rao", role: "admin", centreIds: [] });
export const worker = buildUser({
  name: "Sunita Devi",
  phone: "9876500001",
  regionId: sector.id,
  centreIds: [centres[0].id],
});
export const invitedSupervisor = buildUser({
  name: "Rekha Singh",
  role: "supervisor",
  phone: "9876500002",
  regionId: sector.id,
  centreIds: centres.map(({ id }) => id),
  isInvited: true,
  invitationExpiresAt: "2999-01-01T00:00:00.000Z",
});

/** Takes the options of renderApp; `records` replaces the collections that it names. */
export function renderAsAdmin({ records, ...options }) {
  return renderApp({
    profile: { role: "admin", centreIds: [] },
    records: {
      regions: [district, sector, emptySector],
      centres,
      users: [admin, worker, invitedSupervisor],
      ...records,
    },
    isOnline: true,
    ...options,
  });
}
