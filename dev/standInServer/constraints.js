import { getDailyRegisterId } from "../../domain/dailyRegisterId";
import { listRegionPath } from "./scope";

const PARENT_COLLECTIONS_BY_FIELD = {
  parentId: "regions",
  regionId: "regions",
  centreId: "centres",
  beneficiaryId: "beneficiaries",
  motherId: "beneficiaries",
  previousRecordId: "beneficiaries",
  templateId: "checklistTemplates",
};

export function isParentMissing(store, record) {
  return Object.entries(PARENT_COLLECTIONS_BY_FIELD).some(
    ([field, collection]) => record[field] && !store.getRecord(collection, record[field]),
  );
}

const hasLiveRecord = (store, collection, predicate) =>
  store.listRecords(collection).some((record) => !record.deleted && predicate(record));

function findRegionViolation(store, region) {
  if (listRegionPath(store, region.parentId).includes(region.id)) return "regionCycle";
  const isInRegion = ({ parentId, regionId }) => (parentId ?? regionId) === region.id;
  const isEmpty = () =>
    !["regions", "centres", "users"].some((collection) => hasLiveRecord(store, collection, isInRegion));
  return region.deleted && !isEmpty() ? "regionNotEmpty" : null;
}

function findCentreViolation(store, centre) {
  if (centre.deleted) {
    const isActiveHere = ({ centreId, status }) => centreId === centre.id && status === "active";
    return hasLiveRecord(store, "beneficiaries", isActiveHere) ? "hasActiveBeneficiaries" : null;
  }
  const hasSameCode = ({ id, regionId, code }) =>
    id !== centre.id && regionId === centre.regionId && code.toLowerCase() === centre.code.toLowerCase();
  return hasLiveRecord(store, "centres", hasSameCode) ? "duplicateCode" : null;
}

function findRegisterViolation(store, { id, centreId, date }) {
  return id === getDailyRegisterId(centreId, date) ? null : "duplicateDay";
}

const VIOLATION_FINDERS = {
  regions: findRegionViolation,
  centres: findCentreViolation,
  dailyRegisters: findRegisterViolation,
};

/** Returns the code of the 409 refusal that storing `record` would cause, or null. */
export function findViolation(store, collection, record) {
  return VIOLATION_FINDERS[collection]?.(store, record) ?? null;
}
