import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { useState } from "react";

import { createCentre } from "../database/centreRepository";
import { listRecords, updateRecord } from "../database/recordRepository";
import { findCodeDuplicate } from "../domain/centres";
import { normalizeText } from "../domain/normalization";
import { createRecord } from "../domain/recordDefaults";
import { validateRecord } from "../domain/validation";
import { t } from "../i18n";
import { useToday } from "./useToday";
import { useValidatedForm } from "./useValidatedForm";
import { useWorkspace } from "./useWorkspace";

const TEXT_FIELDS = ["name", "code", "village", "district"];
const OTHER_FIELDS = ["regionId", "state", "lat", "lng", "photoKey", "facilities", "rooms", "buildingCondition"];

/** The state of the centre form. Without `centre` it creates one. `onSaved` receives the stored record. */
export function useCentreForm({ centre, onSaved }) {
  const { database } = useWorkspace();
  const today = useToday();
  const [originalRecord] = useState(
    () => centre ?? createRecord("centres", { id: database.createUuid(), name: "", code: "", regionId: null }),
  );

  // Untouched text stays as it is stored: the server refuses any change of the code from a worker.
  function normalizeValues(values) {
    const normalizeField = (text, field) => (text === originalRecord[field] ? text : normalizeText(text));
    return { ...values, ...mapValues(pick(values, TEXT_FIELDS), normalizeField) };
  }

  async function validate(values) {
    const record = { ...originalRecord, ...normalizeValues(values) };
    const errors = validateRecord("centres", record, { today });
    const neighbours = await listRecords(database, "centres", { regionId: record.regionId });
    const duplicate = findCodeDuplicate(record, neighbours);
    return {
      ...errors,
      ...(duplicate && {
        code: { code: "duplicate", message: t("centres.form.duplicateCode", { name: duplicate.name }) },
      }),
    };
  }

  async function saveCentre(values) {
    const fields = normalizeValues(values);
    const savedCentre = centre
      ? await updateRecord(database, "centres", centre.id, fields, { originalRecord })
      : await createCentre(database, { ...originalRecord, ...fields });
    onSaved(savedCentre);
  }

  return useValidatedForm({
    initialValues: pick(originalRecord, TEXT_FIELDS, OTHER_FIELDS),
    draftKey: `centre:${centre?.id ?? "new"}`,
    validate,
    onSubmit: saveCentre,
  });
}
