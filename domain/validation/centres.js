import { z } from "zod";

import { BUILDING_CONDITIONS, CLOSURE_REASONS, FACILITIES } from "../enums";
import { LIMITS } from "../limits";
import {
  buildFailure,
  buildNumberField,
  buildPastDateField,
  buildTextField,
  flagField,
  idField,
  locationFields,
  nameField,
} from "./fields";

export function buildRegionSchema() {
  return z.object({ name: nameField, parentId: idField.nullish() });
}

export function buildCentreSchema() {
  const placeNameField = buildTextField(LIMITS.placeName).optional();
  return z.object({
    code: buildTextField(LIMITS.centreCode),
    name: nameField,
    regionId: idField,
    village: placeNameField,
    district: placeNameField,
    state: placeNameField,
    ...locationFields,
    facilities: z.partialRecord(z.enum(FACILITIES), z.boolean()).optional(),
    rooms: buildNumberField(LIMITS.rooms).refine(Number.isInteger, buildFailure("invalid")).optional(),
    buildingCondition: z.enum(BUILDING_CONDITIONS).nullish(),
  });
}

export function buildDailyRegisterSchema(record, { today }) {
  return z.object({
    centreId: idField,
    date: buildPastDateField(today),
    isOpen: flagField,
    closureReason: z.enum(CLOSURE_REASONS).nullish(),
    presentChildIds: z.array(idField).optional(),
    hasSnack: flagField,
    hasHotMeal: flagField,
    hasPreschoolActivity: flagField,
  });
}
