import mapValues from "lodash/mapValues";
import upperFirst from "lodash/upperFirst";

import { createRecord } from "../../domain/recordDefaults";
import dataset from "../cases/centreSummary.json";
import { CENTRE_ID } from "./factories";

/** Returns the shared dataset as whole records of one centre. A beneficiary's id is her name in lower case. */
export function buildDatasetRecords(centreId = CENTRE_ID) {
  return mapValues(dataset.records, (records, collection) =>
    records.map((fields, index) =>
      createRecord(collection, {
        id: `${collection}-${index}`,
        centreId,
        updatedAt: `${dataset.today}T06:30:00.000Z`,
        ...(collection === "beneficiaries" && { name: upperFirst(fields.id) }),
        ...fields,
      }),
    ),
  );
}
