import { createRecord } from "../../domain/recordDefaults";

// Each factory returns a whole record that is valid on TODAY.
export const TODAY = "2026-06-15";
export const REGION_ID = "00000000-0000-4000-a000-000000000001";
export const CENTRE_ID = "00000000-0000-4000-a000-000000000002";
export const USER_ID = "00000000-0000-4000-a000-000000000003";
export const BENEFICIARY_ID = "00000000-0000-4000-a000-000000000004";
export const TEMPLATE_ID = "00000000-0000-4000-a000-000000000005";
const UPDATED_AT = "2026-06-15T06:30:00.000Z";

let idCount = 0;

/** Returns a UUID that is unique within the test file. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

function buildRecord(collection, fields) {
  return createRecord(collection, { id: createTestId(), updatedAt: UPDATED_AT, ...fields });
}

export function buildRegion(overrides) {
  return buildRecord("regions", { name: "Rampur Sector", ...overrides });
}

export function buildCentre(overrides) {
  return buildRecord("centres", { code: "0101", name: "Rampur 1", regionId: REGION_ID, ...overrides });
}

export function buildUser(overrides) {
  return {
    id: createTestId(),
    updatedAt: UPDATED_AT,
    deleted: false,
    name: "Meena Kumari",
    role: "worker",
    regionId: REGION_ID,
    centreIds: [CENTRE_ID],
    active: true,
    phone: "9000000001",
    email: null,
    lastSyncAt: null,
    isInvited: false,
    invitationExpiresAt: null,
    ...overrides,
  };
}

function buildBeneficiary(fields) {
  return buildRecord("beneficiaries", { centreId: CENTRE_ID, registrationDate: "2026-06-01", ...fields });
}

/** The child is 24 months old on TODAY. */
export function buildChild(overrides) {
  return buildBeneficiary({ type: "child", name: "Asha Kumari", dob: "2024-06-15", sex: "female", ...overrides });
}

export function buildPregnantWoman(overrides) {
  return buildBeneficiary({
    type: "pregnant",
    name: "Sunita Devi",
    dob: "2000-03-10",
    lmpDate: "2026-01-05",
    ...overrides,
  });
}

export function buildLactatingWoman(overrides) {
  return buildBeneficiary({
    type: "lactating",
    name: "Rekha Devi",
    dob: "1999-08-20",
    deliveryDate: "2026-06-01",
    pregnancyOutcome: "liveBirth",
    ...overrides,
  });
}

function buildEntry(kind, data, overrides) {
  const fields = { beneficiaryId: BENEFICIARY_ID, centreId: CENTRE_ID, kind, date: TODAY, data };
  return buildRecord("entries", { ...fields, ...overrides });
}

export function buildGrowthEntry(overrides) {
  return buildEntry("growth", { weightKg: 11.5, heightCm: 86, muacCm: 14.5 }, overrides);
}

export function buildNutritionEntry(overrides) {
  return buildEntry("nutrition", { type: "takeHomeRation", quantity: 2, unit: "kg" }, overrides);
}

export function buildHealthEntry(overrides) {
  return buildEntry("health", { type: "checkUp" }, overrides);
}

export function buildImmunizationEntry(overrides) {
  return buildEntry("health", { type: "immunization", doses: ["bcg"], isDateUnknown: false }, overrides);
}

export function buildEducationEntry(overrides) {
  return buildEntry("education", { type: "attendance", isPresent: true }, overrides);
}

export function buildPregnancyCheckEntry(overrides) {
  return buildEntry("pregnancyCheck", { weightKg: 54, haemoglobin: 11.5, systolic: 118, diastolic: 76 }, overrides);
}

export function buildVisit(overrides) {
  const fields = { beneficiaryId: BENEFICIARY_ID, centreId: CENTRE_ID, date: UPDATED_AT, purpose: "followUp" };
  return buildRecord("homeVisits", { ...fields, ...overrides });
}

export function buildChecklistItem(overrides) {
  return { key: "q1", label: "Drinking water is safe", labelHindi: "", answerType: "yesNo", weight: 1, ...overrides };
}

export function buildTemplate(overrides) {
  const fields = { name: "Monthly inspection", regionId: REGION_ID, items: [buildChecklistItem()] };
  return buildRecord("checklistTemplates", { ...fields, ...overrides });
}

export function buildMonitoringRecord(overrides) {
  return buildRecord("monitoringRecords", {
    centreId: CENTRE_ID,
    templateId: TEMPLATE_ID,
    templateVersion: 1,
    date: UPDATED_AT,
    items: [buildChecklistItem()],
    answers: { q1: "yes" },
    score: 100,
    ...overrides,
  });
}

/** The id is not derived from the centre and date; pass one in `overrides` to push the register to a server. */
export function buildDailyRegister(overrides) {
  return buildRecord("dailyRegisters", { centreId: CENTRE_ID, date: TODAY, ...overrides });
}

/** A record of `centreSummaries`. */
export function buildServerSummary(overrides) {
  const fields = { centreId: CENTRE_ID, month: "2026-06", figures: {}, latestScore: null, latestInspectionDate: null };
  return buildRecord("centreSummaries", { ...fields, ...overrides });
}
