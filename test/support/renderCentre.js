import { listRecords } from "../../database/recordRepository";
import { buildCentre, CENTRE_ID } from "./factories";
import { renderApp } from "./renderApp";

/** Renders the app with one centre that holds `records`. `listBeneficiaries()` returns the stored ones. */
export async function renderCentre({ route, profile, services, ...records } = {}) {
  const centres = [buildCentre({ id: CENTRE_ID })];
  const app = await renderApp({ route, profile, services, records: { centres, ...records } });
  return { ...app, listBeneficiaries: () => listRecords(app.database, "beneficiaries") };
}
