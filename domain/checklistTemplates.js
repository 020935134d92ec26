import isEqual from "lodash/isEqual";

/** Returns the stored `template` with `changes`. A change to `items` starts a new version and keeps the replaced one. */
export function reviseTemplate(template, changes) {
  const { version, items, earlierVersions } = template;
  const revised = { ...template, ...changes, version, earlierVersions };
  if (isEqual(revised.items, items)) return revised;
  return { ...revised, version: version + 1, earlierVersions: [...earlierVersions, { version, items }] };
}

/** Returns the items of `version`, or null if the template never had that version. */
export function getVersionItems(template, version) {
  const versions = [template, ...(template.earlierVersions ?? [])];
  return versions.find((candidate) => candidate.version === version)?.items ?? null;
}

/** Returns `items` with the one at `index` moved by `offset` positions. */
export function moveItem(items, index, offset) {
  const movedItems = [...items];
  const [item] = movedItems.splice(index, 1);
  movedItems.splice(index + offset, 0, item);
  return movedItems;
}
