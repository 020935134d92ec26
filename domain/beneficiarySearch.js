import keyBy from "lodash/keyBy";
import partition from "lodash/partition";

import { normalizePhone, normalizeSearchText } from "./normalization";

const PHONE_QUERY = /^\+?[\d\s()-]+$/;

/** Returns one `{ name, text }` per beneficiary. `text` also holds the mother's and guardian's names and the phone. */
export function buildSearchKeys(beneficiaries) {
  const beneficiariesById = keyBy(beneficiaries, "id");
  return beneficiaries.map(({ name, motherId, guardianName, phone }) => ({
    name: normalizeSearchText(name),
    text: normalizeSearchText([name, beneficiariesById[motherId]?.name, guardianName, phone].join(" ")),
  }));
}

function parseSearchTerms(searchText) {
  const query = normalizeSearchText(searchText);
  const terms = PHONE_QUERY.test(query) ? [normalizePhone(query)?.replace(/^\+91/, "")] : query.split(" ");
  return terms.filter(Boolean);
}

/** Returns the `rows` whose `text` holds every word of `searchText`. Matches of the own `name` come first. */
export function searchRows(rows, searchText) {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return rows;
  const hasEveryTerm = (text) => terms.every((term) => text.includes(term));
  const matches = rows.filter(({ text }) => hasEveryTerm(text));
  const [nameMatches, familyMatches] = partition(matches, ({ name }) => hasEveryTerm(name));
  return [...partition(nameMatches, ({ name }) => name.startsWith(terms[0])).flat(), ...familyMatches];
}
