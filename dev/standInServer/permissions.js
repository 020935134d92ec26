const isDeceased = (record) => record?.status === "deceased";
const isDeleted = (record) => record?.deleted === true;

function isInWritableScope({ user, centreIds, managedRegionIds }, collection, record, storedRecord) {
  switch (collection) {
    case "regions":
      return (
        managedRegionIds.has(record.parentId) ||
        (record.id === user.regionId && user.role === "admin" && record.parentId === storedRecord.parentId)
      );
    case "checklistTemplates":
      return managedRegionIds.has(record.regionId);
    case "centres":
      if (user.role === "admin") return managedRegionIds.has(record.regionId);
      return centreIds.has(record.id) && record.code === storedRecord.code && record.regionId === storedRecord.regionId;
    case "monitoringRecords":
      return user.role !== "worker" && centreIds.has(record.centreId);
    default:
      return centreIds.has(record.centreId);
  }
}

/** Returns whether the user of `scope` may replace `storedRecord` (undefined for a new record) with `record`. */
export function canWrite(scope, collection, record, storedRecord) {
  const versions = storedRecord ? [storedRecord, record] : [record];
  if (!versions.every((version) => isInWritableScope(scope, collection, version, storedRecord))) return false;
  if (scope.user.role !== "worker") return true;
  return isDeleted(record) === isDeleted(storedRecord) && isDeceased(record) === isDeceased(storedRecord);
}
