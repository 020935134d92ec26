import { DEVELOPMENTAL_AREAS, DOSES } from "../domain/enums";
import { findLeadingResult, listEntryResults } from "../domain/growthResults";
import { classifyAnaemia, classifyBloodPressure } from "../domain/pregnancy";
import { t } from "../i18n";
import { TONE_BY_FINDING_LEVEL } from "./beneficiaryText";
import { formatEnum } from "./enumText";
import { formatWithUnit } from "./growthText";
import { joinParts, NO_BREAK_SPACE } from "./text";

export const APPEARANCE_BY_KIND = {
  growth: { picture: "ruler", tint: "blue" },
  nutrition: { picture: "meal", tint: "yellow" },
  health: { picture: "stethoscope", tint: "violet" },
  education: { picture: "books", tint: "green" },
  pregnancyCheck: { picture: "blood", tint: "pink" },
  visit: { picture: "house", tint: "green" },
};

export const PICTURE_BY_TYPE = {
  meal: "meal",
  takeHomeRation: "ration",
  immunization: "syringe",
  illness: "thermometer",
  referral: "hospital",
  checkUp: "stethoscope",
  attendance: "books",
  assessment: "palette",
};

export function getEntryAppearance({ kind, data }) {
  const { picture, tint } = APPEARANCE_BY_KIND[kind] ?? { picture: "document", tint: "grey" };
  return { picture: PICTURE_BY_TYPE[data?.type] ?? picture, tint };
}

export const formatEnumList = (name, values) => values.map((value) => formatEnum(name, value)).join(", ");

/** Lists `doses` in schedule order. A dose number never wraps away from its vaccine. */
export function formatDoses(doses) {
  const compareByScheduleOrder = (left, right) => DOSES.indexOf(left) - DOSES.indexOf(right);
  return formatEnumList("dose", [...doses].sort(compareByScheduleOrder)).replace(/ (?=\d)/g, NO_BREAK_SPACE);
}

export function formatEntryTitle({ kind, data }) {
  return data.type ? formatEnum(`${kind}Type`, data.type) : formatEnum("entryKind", kind);
}

function formatLevels({ levels }) {
  return DEVELOPMENTAL_AREAS.filter((area) => levels[area]).map(
    (area) => `${formatEnum("developmentalArea", area)}: ${formatEnum("developmentLevel", levels[area])}`,
  );
}

const SUMMARY_FORMATTERS = {
  growth: ({ weightKg, heightCm, muacCm, hasOedema }) => [
    weightKg && formatWithUnit(weightKg, "kg"),
    heightCm && formatWithUnit(heightCm, "cm"),
    muacCm && `${formatEnum("growthIndicator", "muac")} ${formatWithUnit(muacCm, "cm")}`,
    hasOedema && t("growth.oedema"),
  ],
  pregnancyCheck: ({ weightKg, haemoglobin, systolic, diastolic }) => [
    weightKg && formatWithUnit(weightKg, "kg"),
    haemoglobin && t("entries.summary.haemoglobin", { haemoglobin }),
    systolic && t("entries.summary.bloodPressure", { systolic, diastolic }),
  ],
  meal: ({ meals }) => [formatEnumList("meal", meals)],
  takeHomeRation: ({ quantity, unit }) => [
    unit === "packet"
      ? t("entries.summary.packets", { count: quantity })
      : `${quantity} ${formatEnum("rationUnit", unit)}`,
  ],
  immunization: ({ doses, isDateUnknown }) => [formatDoses(doses), isDateUnknown && t("vaccines.dateUnknown")],
  illness: ({ symptoms }) => [formatEnumList("symptom", symptoms)],
  referral: ({ facility, outcome }) => [
    formatEnum("referralFacility", facility),
    outcome && formatEnum("referralOutcome", outcome),
  ],
  attendance: ({ isPresent }) => [t(isPresent ? "entries.present" : "entries.absent")],
  assessment: formatLevels,
};

/** "8.0 kg · 79.0 cm". It leaves out the note, and is empty for an entry that holds nothing else. */
export function formatEntrySummary({ kind, data }) {
  return joinParts(...(SUMMARY_FORMATTERS[data.type ?? kind]?.(data) ?? []));
}

/** Returns the `{ label, tone }` results of the data of a pregnancy check. */
export function listPregnancyBadges(data) {
  const anaemia = classifyAnaemia(data.haemoglobin);
  const pressure = classifyBloodPressure(data);
  return [
    anaemia && { label: t(`entries.anaemia.${anaemia}`), tone: TONE_BY_FINDING_LEVEL[anaemia] },
    pressure && { label: t(`entries.bloodPressure.${pressure}`), tone: pressure === "high" ? "severe" : "normal" },
  ].filter(Boolean);
}

/** Returns the `{ label, tone }` of each abnormal result that a list shows for `entry`. */
export function listWarningBadges(entry, beneficiary) {
  if (entry.kind === "pregnancyCheck") return listPregnancyBadges(entry.data).filter(({ tone }) => tone !== "normal");
  if (entry.kind !== "growth") return [];
  const result = findLeadingResult(listEntryResults(entry, beneficiary), entry.data.hasOedema);
  if (!result || result.status === "normal") return [];
  return [{ label: t(`growth.results.${result.condition}.${result.status}.title`), tone: result.status }];
}
