import { useState } from "react";

import { saveRecord, updateRecord } from "../../database/recordRepository";
import { normalizeText } from "../../domain/normalization";
import { hasSiblingWithName } from "../../domain/regionTree";
import { validateRecord } from "../../domain/validation";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import FormSheet from "../ui/FormSheet";
import TextField from "../ui/TextField";

/** Renames `region`, or without it adds a region. Its parent is `parentId`. */
export default function RegionNameSheet({ tree, region, parentId, onClose }) {
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const [id] = useState(() => region?.id ?? database.createUuid());
  const buildRegion = ({ name }) => ({ id, parentId, name: normalizeText(name) });

  function validateValues(values) {
    const record = buildRegion(values);
    const isDuplicate = hasSiblingWithName(tree, record);
    return isDuplicate ? { name: { message: t("admin.regions.duplicateName") } } : validateRecord("regions", record);
  }

  async function saveRegion(values) {
    const record = buildRegion(values);
    if (region) {
      await updateRecord(database, "regions", id, record, { originalRecord: region });
    } else {
      await saveRecord(database, "regions", record);
    }
    showSnackbar(t("common.saved"));
    onClose();
  }

  const form = useValidatedForm({
    initialValues: { name: region?.name ?? "" },
    validate: validateValues,
    onSubmit: saveRegion,
  });

  return (
    <FormSheet
      form={form}
      title={t(region ? "admin.regions.rename" : "admin.regions.add")}
      subtitle={region?.name ?? t("admin.regions.inside", { name: tree.regionsById[parentId].name })}
      picture="map"
      tint="blue"
      onClose={onClose}
    >
      <TextField
        label={t("admin.regions.name")}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps("name")}
      />
    </FormSheet>
  );
}
