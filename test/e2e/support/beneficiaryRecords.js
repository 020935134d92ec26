import { randomUUID } from "node:crypto";

import { applyGrowthResults } from "../../../domain/growth";
import { t } from "../../../i18n";
import { getPastDate } from "../../support/clock";
import { buildChild, buildGrowthEntry } from "../../support/factories";

/** A girl of `centre`, registered at birth, who is `ageDays` old today. */
export function buildCentreChild(centre, ageDays, overrides) {
  const dob = getPastDate(ageDays);
  return buildChild({ id: randomUUID(), centreId: centre.id, dob, registrationDate: dob, ...overrides });
}

export function buildPastEntry(beneficiary, dayCount, kind, data, overrides) {
  const fields = { beneficiaryId: beneficiary.id, centreId: beneficiary.centreId, date: getPastDate(dayCount) };
  return applyGrowthResults(buildGrowthEntry({ id: randomUUID(), ...fields, kind, data, ...overrides }), beneficiary);
}

/** Opens the record of the person called `name` through the search on Home. */
export async function openBeneficiary(phone, name) {
  await phone.returnToTabs();
  await phone.openTab("Home");
  await phone.getRow(t("beneficiaries.search.title")).click();
  await phone.page.getByRole("searchbox").fill(name);
  await phone.getRow(name).first().click();
  await phone.getRadio(t("beneficiaries.detail.tabs.timeline")).waitFor();
}
