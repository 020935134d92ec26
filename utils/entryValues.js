import cloneDeep from "lodash/cloneDeep";
import isNil from "lodash/isNil";
import mapValues from "lodash/mapValues";
import omitBy from "lodash/omitBy";
import pick from "lodash/pick";

import { countDays } from "../domain/calendar";
import { getDefaultPosition } from "../domain/growth";
import { parseDecimal } from "../domain/normalization";

// A form keeps numbers as the typed text, and keeps the fields of every type so that switching type loses nothing.
const NUMBER_FIELDS = ["weightKg", "heightCm", "muacCm", "haemoglobin", "systolic", "diastolic", "quantity"];

const BLANK_VALUES_BY_KIND = {
  growth: { weightKg: "", heightCm: "", muacCm: "", measurementPosition: null, hasOedema: false },
  nutrition: { type: "takeHomeRation", meals: [], quantity: "", unit: "kg" },
  health: { type: "immunization", doses: [], isDateUnknown: false, symptoms: [], facility: null, outcome: "pending" },
  education: { type: "assessment", isPresent: true, levels: {} },
  pregnancyCheck: { weightKg: "", haemoglobin: "", systolic: "", diastolic: "" },
};

const FIELDS_BY_TYPE = {
  meal: ["meals"],
  takeHomeRation: ["quantity", "unit"],
  immunization: ["doses", "isDateUnknown"],
  illness: ["symptoms"],
  referral: ["facility", "outcome"],
  checkUp: [],
  attendance: ["isPresent"],
  assessment: ["levels"],
};

/** Returns the form values for the `data` of an entry of `kind`. */
export function toFormData(kind, data = {}) {
  return mapValues(cloneDeep({ ...BLANK_VALUES_BY_KIND[kind], note: "" }), (blankValue, field) => {
    if (isNil(data[field])) return blankValue;
    return NUMBER_FIELDS.includes(field) ? String(data[field]) : data[field];
  });
}

/** Returns the position that the user chose, else the standard one for the age on `date`. */
export function getMeasurementPosition({ date, data }, { dob }) {
  return data.measurementPosition ?? getDefaultPosition(countDays(dob, date));
}

/** Returns the entry data for the form values `{ date, data }`. A malformed number is NaN, which validation rejects. */
export function toEntryData(values, beneficiary) {
  const { type, note } = values.data;
  const typedData = type ? pick(values.data, ["type", ...(FIELDS_BY_TYPE[type] ?? [])]) : values.data;
  const data = mapValues(typedData, (value, field) => (NUMBER_FIELDS.includes(field) ? parseDecimal(value) : value));
  return omitBy(
    {
      ...data,
      levels: data.levels && omitBy(data.levels, isNil),
      measurementPosition: data.heightCm ? getMeasurementPosition(values, beneficiary) : null,
      note: note.trim() || null,
    },
    isNil,
  );
}

/** Returns `entry` without the data fields that have one of `errors`, so that a half-typed number gives no result. */
export function omitInvalidData(entry, errors) {
  return { ...entry, data: omitBy(entry.data, (value, field) => `data.${field}` in errors) };
}
