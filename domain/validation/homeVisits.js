import { z } from "zod";

import { toIndiaDate } from "../calendar";
import { LIMITS } from "../limits";
import {
  buildFailure,
  buildPastTimestampField,
  buildTextField,
  dateField,
  flagField,
  idField,
  locationFields,
  photoKeysField,
} from "./fields";

export function buildHomeVisitSchema(record, { today, beneficiary }) {
  const visitDateField = buildPastTimestampField(today).refine(
    (timestamp) => !beneficiary || toIndiaDate(timestamp) >= beneficiary.dob,
    buildFailure("beforeBirth"),
  );
  const visitDate = visitDateField.safeParse(record.date).success ? toIndiaDate(record.date) : null;
  return z.object({
    beneficiaryId: idField,
    date: visitDateField,
    purpose: z.string().trim().min(1),
    findings: buildTextField(LIMITS.findings).optional(),
    counselling: z.array(z.string()).optional(),
    nextDueDate: dateField
      .refine((date) => visitDate === null || date >= visitDate, buildFailure("dateOrder"))
      .nullish(),
    ...locationFields,
    photoKeys: photoKeysField,
    isEnteredInError: flagField,
  });
}
