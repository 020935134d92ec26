import { generateCentreRecords } from "./centreRecords";
import { STATE_NAME, createLoginUser, createRegion, generateCentre, generateStaffUser } from "./directory";

function* generateSector({ today, district, project, createUser }, plan) {
  const sector = createRegion({ today, name: plan.name, parent: project });
  const centres = plan.centres.map(({ logins, history, ...fields }) =>
    generateCentre({ today, sector, district, ...fields }),
  );
  const supervisor = createUser(plan.supervisorLogin, { role: "supervisor", region: sector, centres });
  const workersByCentre = plan.centres.map(({ logins = [null] }, index) =>
    logins.map((login) => createUser(login, { role: "worker", region: sector, centres: [centres[index]] })),
  );
  const workerIds = workersByCentre.map(([worker]) => worker.id);
  yield {
    regions: [sector],
    users: [supervisor, ...workersByCentre.flat()],
    centres: centres.map((centre, index) => ({ ...centre, updatedBy: workerIds[index] })),
  };

  for (const [index, { history }] of plan.centres.entries()) {
    if (!history) continue;
    yield generateCentreRecords(centres[index], {
      today,
      workerId: workerIds[index],
      supervisorId: supervisor.id,
      ...history,
    });
  }
}

/**
 * Yields the record sets (`{ <collection>: [record] }`) of a state, parents first and one centre's records at a time.
 * seed.js shows the shape of `districts`.
 */
export function* generateState({ today, districts }) {
  let staffCount = 0;
  function createUser(login, { role, region, centres }) {
    if (login) return createLoginUser({ today, key: login, region, centres });
    staffCount += 1;
    return generateStaffUser({ today, index: staffCount, role, region, centres });
  }

  const state = createRegion({ today, name: STATE_NAME });
  yield { regions: [state] };
  for (const { name, adminLogin, projects } of districts) {
    const district = createRegion({ today, name, parent: state });
    yield { regions: [district], users: [createUser(adminLogin, { role: "admin", region: district })] };
    for (const projectPlan of projects) {
      const project = createRegion({ today, name: projectPlan.name, parent: district });
      yield { regions: [project] };
      for (const sectorPlan of projectPlan.sectors)
        yield* generateSector({ today, district, project, createUser }, sectorPlan);
    }
  }
}
