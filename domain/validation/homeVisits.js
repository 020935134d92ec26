import { z } from "zod";

import { toIndiaDate } from "../calendar";
import { LIMITS } from "../limits";
import {
  dateField,
  failWith,
  flagField,
  idField,
  locationFields,
  pastTimestampField,
  photoKeysField,
  textField,
} from "./fields";

export function buildHomeVisitSchema(record, { today, beneficiary }) {
  const visitDateField = pastTimestampField(today).refine(
    (timestamp) => !beneficiary || toIndiaDate(timestamp) >= beneficiary.dob,
    failWith("beforeBirth"),
  );
  const visitDate = visitDateField.safeParse(record.date).success ? toIndiaDate(record.date) : null;
  return z.object({
    beneficiaryId: idField,
    date: visitDateField,
    purpose: z.string().trim().min(1),
    findings: textField(LIMITS.findings).optional(),
    counselling: z.array(z.string()).optional(),
    nextDueDate: dateField.refine((date) => visitDate === null || date >= visitDate, failWith("dateOrder")).nullish(),
    ...locationFields,
    photoKeys: photoKeysField,
    isEnteredInError: flagField,
  });
}
