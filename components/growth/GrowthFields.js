import { StyleSheet, View } from "react-native";

import { MEASUREMENT_POSITIONS } from "../../domain/enums";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { getMeasurementPosition } from "../../utils/entryValues";
import { getEnumOptions } from "../../utils/enumText";
import { RESULT_DELAY_MS } from "../entries/MeasurementInputGroup";
import SegmentBar from "../ui/SegmentBar";
import SwitchRow from "../ui/SwitchRow";
import GrowthInputs from "./GrowthInputs";
import GrowthResult from "./GrowthResult";

export default function GrowthFields({ form, beneficiary, entry, entries, isNew }) {
  const debouncedEntry = useDebouncedValue(entry, RESULT_DELAY_MS);

  return (
    <View style={styles.fields}>
      <GrowthInputs form={form} entry={entry} entries={entries.data ?? []} autoFocus={isNew} />
      {beneficiary.type === "child" && (
        <>
          <SegmentBar
            label={t("growth.position")}
            options={getEnumOptions("measurementPosition", MEASUREMENT_POSITIONS)}
            value={getMeasurementPosition(form.values, beneficiary)}
            onChange={(position) => form.setValue("data.measurementPosition", position)}
          />
          <GrowthResult entry={debouncedEntry} child={beneficiary} />
          <SwitchRow label={t("growth.oedemaQuestion")} {...form.getFieldProps("data.hasOedema")} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginBottom: -spacing.xs },
});
