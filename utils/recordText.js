// Text for a record or field of any writable collection. `field` is a dotted path, such as "data.weightKg", and
// `names` is the result of getReferencedNames.
import differenceWith from "lodash/differenceWith";
import get from "lodash/get";
import isEqual from "lodash/isEqual";

import { toIndiaDate } from "../domain/calendar";
import { hasTranslation, t } from "../i18n";
import { formatMaskedId } from "./beneficiaryText";
import { formatState } from "./centreText";
import { formatDateWithYear, formatTime } from "./dateText";
import { formatEntrySummary, formatEntryTitle, formatEnumList } from "./entryText";
import { formatEnum } from "./enumText";
import { formatWithUnit } from "./growthText";
import { formatAnswer, formatItemLabel } from "./monitoringText";
import { formatPhone, joinParts } from "./text";

const isTimestamp = (value) => value.includes("T");
const formatDay = (value) => formatDateWithYear(isTimestamp(value) ? toIndiaDate(value) : value);
const formatDayAndTime = (value) =>
  isTimestamp(value) ? `${formatDay(value)}, ${formatTime(value)}` : formatDay(value);

/** The record's own name, else that of its beneficiary or centre. */
export function formatRecordTitle(collection, record, names) {
  return record.name ?? names[record.beneficiaryId] ?? names[record.centreId] ?? t(`sync.collections.${collection}`);
}

/** "Child", "Growth · 4 January 2027" */
export function formatRecordKind(collection, record) {
  if (collection === "beneficiaries") return formatEnum("beneficiaryType", record.type);
  const kind = collection === "entries" ? formatEntryTitle(record) : t(`sync.collections.${collection}`);
  return joinParts(kind, record.date && formatDay(record.date));
}

/** `record` supplies the questions of an inspection. */
export function formatFieldLabel(field, record = {}) {
  const [key, parentKey] = field.split(".").reverse();
  if (parentKey === "facilities") return formatEnum("facility", key);
  if (parentKey === "levels") return formatEnum("developmentalArea", key);
  const item = parentKey === "answers" && record.items?.find((candidate) => candidate.key === key);
  if (item) return formatItemLabel(item);
  const [rootKey] = field.split(".");
  const labelKeys = [rootKey === "data" ? key : rootKey, rootKey, "other"].map((name) => `sync.fields.${name}`);
  return t(labelKeys.find(hasTranslation));
}

const createEnumFormatter = (name) => (value) => formatEnum(name, value);
const createEnumListFormatter = (name) => (values) => formatEnumList(name, values);
const formatReference = (id, { names }) => names[id] ?? t("sync.values.notOnPhone");

function formatReferences(ids, { names }) {
  const knownNames = ids.map((id) => names[id]).filter(Boolean);
  const unknownCount = ids.length - knownNames.length;
  const unknownParts = unknownCount > 0 ? [t("sync.values.unknownNames", { count: unknownCount })] : [];
  return [...knownNames.sort(), ...unknownParts].join(", ");
}

function formatItem(item) {
  const weight = t("sync.values.itemWeight", { weight: item.weight });
  return `${formatItemLabel(item)} (${formatEnum("answerType", item.answerType)}, ${weight})`;
}

// Lists the members of an object that have a value; a member that is `true` shows as its label alone.
function formatMembers(members, { field, record, names }) {
  const formatMember = ([key, value]) => {
    const label = formatFieldLabel(`${field}.${key}`, record);
    return value === true ? label : `${label}: ${formatFieldValue(`${field}.${key}`, record, names)}`;
  };
  const presentMembers = Object.entries(members).filter(([, value]) => value !== null && value !== false);
  return presentMembers.map(formatMember).join(", ");
}

const FORMATTER_BY_FIELD = {
  answers: formatMembers,
  "answers.*": formatAnswer,
  beneficiaryId: formatReference,
  buildingCondition: createEnumFormatter("buildingCondition"),
  centreId: formatReference,
  closureReason: createEnumFormatter("closureReason"),
  counselling: createEnumListFormatter("counsellingTopic"),
  data: (data, { record }) => joinParts(formatEntrySummary(record), data.note),
  "data.doses": createEnumListFormatter("dose"),
  "data.facility": createEnumFormatter("referralFacility"),
  "data.haemoglobin": (value) => formatWithUnit(value, "gramsPerDecilitre"),
  "data.heightCm": (value) => formatWithUnit(value, "cm"),
  "data.levels": formatMembers,
  "data.levels.*": createEnumFormatter("developmentLevel"),
  "data.meals": createEnumListFormatter("meal"),
  "data.measurementPosition": createEnumFormatter("measurementPosition"),
  "data.muacCm": (value) => formatWithUnit(value, "cm"),
  "data.outcome": createEnumFormatter("referralOutcome"),
  "data.symptoms": createEnumListFormatter("symptom"),
  "data.type": (value, { record }) => formatEntryTitle(record),
  "data.unit": createEnumFormatter("rationUnit"),
  "data.weightKg": (value) => formatWithUnit(value, "kg"),
  date: formatDayAndTime,
  deliveryDate: formatDay,
  dob: formatDay,
  exitDate: formatDay,
  exitReason: createEnumFormatter("exitReason"),
  facilities: formatMembers,
  idNumber: formatMaskedId,
  idType: createEnumFormatter("idType"),
  items: (items) => items.map(formatItem).join("\n"),
  kind: createEnumFormatter("entryKind"),
  lat: (value) => value.toFixed(5),
  lmpDate: formatDay,
  lng: (value) => value.toFixed(5),
  motherId: formatReference,
  nextDueDate: formatDay,
  nutritionStatus: createEnumFormatter("nutritionStatus"),
  parentId: formatReference,
  phone: formatPhone,
  photoKey: () => t("sync.values.photos", { count: 1 }),
  photoKeys: (keys) => t("sync.values.photos", { count: keys.length }),
  pregnancyOutcome: createEnumFormatter("pregnancyOutcome"),
  presentChildIds: formatReferences,
  previousRecordId: formatReference,
  purpose: createEnumFormatter("visitPurpose"),
  regionId: formatReference,
  registrationDate: formatDay,
  sex: createEnumFormatter("sex"),
  socialCategory: createEnumFormatter("socialCategory"),
  state: formatState,
  status: createEnumFormatter("beneficiaryStatus"),
  templateId: formatReference,
  type: createEnumFormatter("beneficiaryType"),
  updatedBy: formatReference,
};

/** Returns the value of `field` in `record` as users read it: never an id or an enum value. */
export function formatFieldValue(field, record, names) {
  const value = get(record, field) ?? "";
  if (value === "") return t("common.notSet");
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (isEqual(value, [])) return t("sync.values.none");
  const formatter = FORMATTER_BY_FIELD[field] ?? FORMATTER_BY_FIELD[field.replace(/\.[^.]+$/, ".*")] ?? String;
  return formatter(value, { field, record, names }) || t("sync.values.none");
}

const COUNT_KEY_BY_LONG_LIST = { presentChildIds: "sync.values.presentCount", items: "sync.values.questionCount" };

/** Like formatFieldValue, but a long list shows its size and only the members that `otherRecord` lacks. */
export function formatComparedValue(field, record, otherRecord, names) {
  // Two masked numbers could look the same.
  if (field === "idNumber" && record.idNumber) return record.idNumber;
  const countKey = COUNT_KEY_BY_LONG_LIST[field];
  if (!countKey) return formatFieldValue(field, record, names);
  const countText = t(countKey, { count: record[field].length });
  const ownMembers = differenceWith(record[field], otherRecord[field], isEqual);
  if (ownMembers.length === 0) return countText;
  const list = formatFieldValue(field, { [field]: ownMembers }, names);
  return `${countText}\n${t("sync.values.onlyHere", { list })}`;
}
