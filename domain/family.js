import sortBy from "lodash/sortBy";

import { getNameSortKey } from "./nameOrder";
import { isBornOfDelivery } from "./newbornVisits";

// `beneficiaries` are the non-deleted records of one centre. A person has one record per enrolment or pregnancy,
// linked by `previousRecordId`.

const findNextRecord = (record, beneficiaries) => beneficiaries.find((other) => other.previousRecordId === record.id);
const findPreviousRecord = (record, beneficiaries) => beneficiaries.find(({ id }) => id === record.previousRecordId);

/** Returns `record` and the records that repeated calls of `findLinkedRecord` reach. */
function followLinks(record, beneficiaries, findLinkedRecord) {
  const records = [];
  let current = record;
  while (current && !records.includes(current)) {
    records.push(current);
    current = findLinkedRecord(current, beneficiaries);
  }
  return records;
}

function listLatestRecords(beneficiaries) {
  const replacedIds = new Set(beneficiaries.map(({ previousRecordId }) => previousRecordId));
  return beneficiaries.filter(({ id }) => !replacedIds.has(id));
}

/** Returns each woman once, by her latest record: the active ones first, then by name. */
export function listPossibleMothers(beneficiaries) {
  const women = listLatestRecords(beneficiaries).filter(({ type }) => type !== "child");
  return sortBy(women, [({ status }) => status !== "active", getNameSortKey]);
}

/**
 * Returns the records linked to `beneficiary`. `mother` and `children` are each person's latest record, and `babies`
 * are the children born of this record's delivery.
 */
export function getFamily(beneficiary, beneficiaries) {
  const ownIds = [findPreviousRecord, findNextRecord]
    .flatMap((findLinkedRecord) => followLinks(beneficiary, beneficiaries, findLinkedRecord))
    .map(({ id }) => id);
  const linkedMother = beneficiaries.find(({ id }) => id === beneficiary.motherId);
  const children = listLatestRecords(beneficiaries).filter(({ motherId }) => ownIds.includes(motherId));
  return {
    mother: followLinks(linkedMother, beneficiaries, findNextRecord).pop() ?? null,
    children: sortBy(children, ["dob", getNameSortKey]),
    babies: children.filter((child) => isBornOfDelivery(child, beneficiary)),
    previousRecord: findPreviousRecord(beneficiary, beneficiaries) ?? null,
    nextRecord: findNextRecord(beneficiary, beneficiaries) ?? null,
  };
}
