import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { isPreschoolChild } from "./age";
import { sortByName } from "./nameOrder";
import { listRoster } from "./roster";

export const SERVICE_FIELDS = ["hasSnack", "hasHotMeal", "hasPreschoolActivity"];
export const REGISTER_FIELDS = ["isOpen", "closureReason", "presentChildIds", ...SERVICE_FIELDS];

const ALL_SERVICES = { hasSnack: true, hasHotMeal: true, hasPreschoolActivity: true };
const NO_SERVICES = { hasSnack: false, hasHotMeal: false, hasPreschoolActivity: false };

/**
 * Returns the children of 3 to 6 years on `date`, by name. A child in `presentChildIds` stays listed after a corrected
 * date of birth or exit date, so that her mark can be removed.
 */
export function listRegisterChildren(beneficiaries, date, presentChildIds = []) {
  const children = listRoster(beneficiaries, date).filter((person) => isPreschoolChild(person, date));
  const listedIds = new Set(children.map(({ id }) => id));
  const otherChildren = beneficiaries.filter(({ id }) => presentChildIds.includes(id) && !listedIds.has(id));
  return [...children, ...sortByName(otherChildren)];
}

/** Returns the form values of `register`. A new or closed day offers the services of the last open day, else all. */
export function getRegisterValues(register, previousOpenRegister) {
  const services = previousOpenRegister ? pick(previousOpenRegister, SERVICE_FIELDS) : ALL_SERVICES;
  if (!register) return { isOpen: true, closureReason: null, presentChildIds: [], ...services };
  return { ...pick(register, REGISTER_FIELDS), ...(!register.isOpen && services) };
}

export function validateRegisterValues({ isOpen, closureReason }) {
  return isOpen || closureReason ? {} : { closureReason: { code: "required" } };
}

/**
 * Returns the record fields for form `values`. A closed day has no attendance and no services. The ids are sorted, so
 * that two phones that mark the same children produce no conflict.
 */
export function toRegisterFields(values) {
  if (!values.isOpen) {
    return { isOpen: false, closureReason: values.closureReason, presentChildIds: [], ...NO_SERVICES };
  }
  return { ...pick(values, REGISTER_FIELDS), closureReason: null, presentChildIds: sortBy(values.presentChildIds) };
}
