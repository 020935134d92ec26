import { countDays } from "./calendar";
import { normalizeSearchText } from "./normalization";

// Words that registers add to a name or leave out at will.
const OPTIONAL_NAME_WORDS = ["kumari", "kumar", "km", "devi", "smt", "कुमारी", "कुमार", "देवी", "श्रीमती"];
const CHARACTERS_PER_ALLOWED_EDIT = 6;
const MAX_DOB_DISTANCE_DAYS = { child: 183, childWithEstimate: 366, woman: 1096 };

/** Returns the words of `name` with the usual variants of romanized Hindi folded: Poojaa and Puja are equal. */
function splitName(name) {
  const words = normalizeSearchText(name).split(/[ .]+/).filter(Boolean);
  const distinctiveWords = words.filter((word) => !OPTIONAL_NAME_WORDS.includes(word));
  return (distinctiveWords.length > 0 ? distinctiveWords : words).map((word) =>
    word
      .replace(/ee/g, "i")
      .replace(/oo/g, "u")
      .replace(/w/g, "v")
      .replace(/(.)\1+/g, "$1"),
  );
}

/** Returns the Levenshtein distance. */
function countEdits(left, right) {
  let previousRow = Array.from({ length: right.length + 1 }, (_, index) => index);
  for (let leftIndex = 0; leftIndex < left.length; leftIndex += 1) {
    const row = [leftIndex + 1];
    for (let rightIndex = 0; rightIndex < right.length; rightIndex += 1) {
      const substitutionCost = previousRow[rightIndex] + (left[leftIndex] === right[rightIndex] ? 0 : 1);
      row.push(Math.min(substitutionCost, previousRow[rightIndex + 1] + 1, row[rightIndex] + 1));
    }
    previousRow = row;
  }
  return previousRow[right.length];
}

function areWordsSimilar(left, right) {
  return countEdits(left, right) <= Math.floor(Math.max(left.length, right.length) / CHARACTERS_PER_ALLOWED_EDIT);
}

/** Compares word by word as far as the shorter name goes, since a surname is often left out. */
function areNamesSimilar(leftName, rightName) {
  const leftWords = splitName(leftName);
  const rightWords = splitName(rightName);
  const sharedWords = leftWords.slice(0, rightWords.length);
  return sharedWords.length > 0 && sharedWords.every((word, index) => areWordsSimilar(word, rightWords[index]));
}

function getMaxDobDistance(left, right) {
  if (left.type !== "child") return MAX_DOB_DISTANCE_DAYS.woman;
  const hasEstimate = left.isDobEstimated || right.isDobEstimated;
  return hasEstimate ? MAX_DOB_DISTANCE_DAYS.childWithEstimate : MAX_DOB_DISTANCE_DAYS.child;
}

function getDuplicateReason(candidate, other) {
  if ((candidate.type === "child") !== (other.type === "child")) return null;
  const isAgeSimilar = Math.abs(countDays(candidate.dob, other.dob)) <= getMaxDobDistance(candidate, other);
  if (isAgeSimilar && areNamesSimilar(candidate.name, other.name)) return "similarNameAndAge";
  const hasSameMother = Boolean(candidate.motherId) && candidate.motherId === other.motherId;
  return hasSameMother && candidate.dob === other.dob ? "sameMotherAndDob" : null;
}

/**
 * Returns `[{ beneficiary, reason }]` for those of a centre's `beneficiaries` that may be `candidate`. `reason` is
 * "similarNameAndAge" or "sameMotherAndDob". It is a warning only: twins share a mother and a date of birth.
 */
export function findLikelyDuplicates(candidate, beneficiaries) {
  const isLinked = (other) => other.id === candidate.previousRecordId || other.previousRecordId === candidate.id;
  return beneficiaries
    .filter((other) => !other.deleted && other.id !== candidate.id && !isLinked(other))
    .map((beneficiary) => ({ beneficiary, reason: getDuplicateReason(candidate, beneficiary) }))
    .filter(({ reason }) => reason !== null);
}
