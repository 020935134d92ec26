import { getSubtreeIds } from "../../domain/regionTree";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatCentres } from "../../utils/adminText";
import RegionPickerSheet from "../centres/RegionPickerSheet";
import PickerField from "../ui/PickerField";
import CentreSelectionSheet from "./CentreSelectionSheet";
import RoleField from "./RoleField";

/** The fields `role`, `regionId` and `centreIds` of `form`. */
export default function AssignmentFields({ form, tree, centres }) {
  const { openSheet } = useSheets();
  const { role, regionId, centreIds } = form.values;
  const selectedIds = new Set(centreIds);
  const selectedCentres = centres.filter(({ id }) => selectedIds.has(id));

  function openCentreSelection() {
    const regionIds = getSubtreeIds(tree, regionId);
    openSheet(CentreSelectionSheet, {
      tree,
      centres: centres.filter((centre) => regionIds.has(centre.regionId) || selectedIds.has(centre.id)),
      initialIds: centreIds,
      onChange: (ids) => form.setValue("centreIds", ids),
    });
  }

  return (
    <>
      <RoleField {...form.getFieldProps("role")} />
      <PickerField
        label={t("admin.form.region")}
        icon="map-outline"
        text={tree.regionsById[regionId]?.name}
        placeholder={t("admin.form.chooseRegion")}
        error={form.getError("regionId")}
        onPress={() =>
          openSheet(RegionPickerSheet, { value: regionId, onSelect: (id) => form.setValue("regionId", id) })
        }
      />
      {role !== "admin" && (
        <PickerField
          label={t("admin.form.centres")}
          icon="business-outline"
          text={selectedCentres.length > 0 ? formatCentres(selectedCentres) : null}
          placeholder={t("admin.centreSelection.title")}
          hint={selectedCentres.length === 0 && t("admin.form.noCentreHint")}
          error={form.getError("centreIds")}
          onPress={openCentreSelection}
        />
      )}
    </>
  );
}
