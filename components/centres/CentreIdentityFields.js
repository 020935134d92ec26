import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatRegionPath, formatState, getStateOptions } from "../../utils/centreText";
import OptionSheet from "../ui/OptionSheet";
import PickerField from "../ui/PickerField";
import TextField from "../ui/TextField";
import RegionPickerSheet from "./RegionPickerSheet";

/** The name, code, region and address of the centre form. */
export default function CentreIdentityFields({ form, regionTree, canEditCodeAndRegion }) {
  const { openSheet } = useSheets();
  const { code, regionId, state } = form.values;

  const chooseRegion = () =>
    openSheet(RegionPickerSheet, { value: regionId, onSelect: (id) => form.setValue("regionId", id) });
  const chooseState = () =>
    openSheet(OptionSheet, {
      title: t("centres.fields.state"),
      options: getStateOptions(),
      value: state,
      onSelect: (name) => form.setValue("state", name),
    });

  return (
    <>
      <TextField label={t("centres.fields.name")} autoCapitalize="words" {...form.getFieldProps("name")} />
      {canEditCodeAndRegion ? (
        <TextField
          label={t("centres.fields.code")}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getFieldProps("code")}
        />
      ) : (
        <PickerField label={t("centres.fields.code")} icon="lock-closed-outline" text={code} disabled />
      )}
      <PickerField
        label={t("centres.fields.region")}
        icon={canEditCodeAndRegion ? null : "lock-closed-outline"}
        text={regionTree && formatRegionPath(regionTree, regionId)}
        placeholder={t("centres.form.choose")}
        hint={!canEditCodeAndRegion && t("centres.form.adminOnly")}
        error={form.getError("regionId")}
        disabled={!canEditCodeAndRegion}
        onPress={chooseRegion}
      />
      <TextField label={t("centres.fields.village")} autoCapitalize="words" {...form.getFieldProps("village")} />
      <TextField label={t("centres.fields.district")} autoCapitalize="words" {...form.getFieldProps("district")} />
      <PickerField
        label={t("centres.fields.state")}
        text={formatState(state)}
        placeholder={t("centres.form.choose")}
        error={form.getError("state")}
        onPress={chooseState}
      />
    </>
  );
}
