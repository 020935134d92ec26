import { screen } from "@testing-library/react-native";

import { listEntries } from "../../database/entryRepository";
import { getPastDate } from "./clock";
import { BENEFICIARY_ID, buildCentre, buildChild, buildUser, CENTRE_ID, USER_ID } from "./factories";
import { renderApp } from "./renderApp";
import { pressButton } from "./screenActions";

/** Opens the record of `beneficiary`, by default a girl of 24 months, with her `entries` and `homeVisits`. */
export async function renderBeneficiary({ beneficiary, entries = [], homeVisits = [], ...options } = {}) {
  const records = {
    centres: [buildCentre({ id: CENTRE_ID })],
    users: [buildUser({ id: USER_ID })],
    beneficiaries: [{ ...(beneficiary ?? buildChild({ dob: getPastDate(735) })), id: BENEFICIARY_ID }],
    entries,
    homeVisits,
  };
  const app = await renderApp({ records, route: ["BeneficiaryDetail", { beneficiaryId: BENEFICIARY_ID }], ...options });

  return {
    ...app,
    listStoredEntries: () => listEntries(app.database, { beneficiaryId: BENEFICIARY_ID }),
    async openEntrySheet(kindLabel) {
      await pressButton(app.user, "Add entry");
      await pressButton(app.user, new RegExp(`^${kindLabel},`));
    },
    async saveEntry() {
      await pressButton(app.user, "Save");
      await screen.findByText("Entry saved");
    },
  };
}
