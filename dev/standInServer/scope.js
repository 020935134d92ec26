import pick from "lodash/pick";

/** Returns `regionId` followed by the ids of its ancestors. */
export function listRegionPath(store, regionId) {
  const region = store.getRecord("regions", regionId);
  return region ? [regionId, ...listRegionPath(store, region.parentId)] : [];
}

/** Returns the ids of the regions that `user` manages, of the regions that she sees, and of her centres. */
export function getScope(store, user) {
  const isManaged = (region) => user.role === "admin" && listRegionPath(store, region.id).includes(user.regionId);
  const managedRegionIds = store
    .listRecords("regions")
    .filter(isManaged)
    .map(({ id }) => id);
  const centres = store
    .listRecords("centres")
    .filter((centre) => user.centreIds.includes(centre.id) || managedRegionIds.includes(centre.regionId));
  const ownRegionIds = [user.regionId, ...centres.map((centre) => centre.regionId)];
  return {
    user,
    managedRegionIds: new Set(managedRegionIds),
    visibleRegionIds: new Set([...managedRegionIds, ...ownRegionIds.flatMap((id) => listRegionPath(store, id))]),
    centreIds: new Set(centres.map(({ id }) => id)),
  };
}

export function isVisible(store, scope, collection, record) {
  switch (collection) {
    case "regions":
      return scope.visibleRegionIds.has(record.id);
    case "centres":
      return scope.centreIds.has(record.id);
    case "checklistTemplates":
      return record.regionId === null || scope.visibleRegionIds.has(record.regionId);
    case "users":
      return (
        record.id === scope.user.id ||
        scope.managedRegionIds.has(record.regionId) ||
        record.centreIds.some((centreId) => scope.centreIds.has(centreId)) ||
        (record.role === "admin" && scope.visibleRegionIds.has(record.regionId))
      );
    case "conflicts":
      return (
        [record.winningUserId, record.losingUserId].includes(scope.user.id) &&
        isVisible(store, scope, record.collection, store.getRecord(record.collection, record.recordId))
      );
    default:
      return scope.centreIds.has(record.centreId);
  }
}

export function getProfile(store, user) {
  const profile = pick(user, ["id", "name", "phone", "email", "role", "regionId", "centreIds"]);
  return { ...profile, scopeVersion: store.moveCount };
}
