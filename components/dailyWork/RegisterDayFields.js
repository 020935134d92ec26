import { StyleSheet, View } from "react-native";

import { SERVICE_FIELDS } from "../../domain/dailyRegister";
import { CLOSURE_REASONS } from "../../domain/enums";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { getEnumOptions } from "../../utils/enumText";
import ChipField from "../ui/ChipField";
import Notice from "../ui/Notice";
import PictureOption from "../ui/PictureOption";
import SegmentBar from "../ui/SegmentBar";

const PICTURE_BY_SERVICE = { hasSnack: "snack", hasHotMeal: "meal", hasPreschoolActivity: "palette" };

/** Whether the centre was open, then its services or the reason for closing. */
export default function RegisterDayFields({ form, isSavedAsOpen }) {
  const { values } = form;

  return (
    <>
      <SegmentBar
        label={t("dailyWork.register.centreState")}
        options={[
          { value: true, label: t("dailyWork.register.open") },
          { value: false, label: t("dailyWork.register.closed") },
        ]}
        {...form.getFieldProps("isOpen")}
      />
      {values.isOpen ? (
        <View style={styles.services}>
          {SERVICE_FIELDS.map((field) => (
            <PictureOption
              key={field}
              role="checkbox"
              label={t(`dailyWork.register.services.${field}`)}
              picture={PICTURE_BY_SERVICE[field]}
              isSelected={values[field]}
              onPress={() => form.setValue(field, !values[field])}
              style={styles.service}
            />
          ))}
        </View>
      ) : (
        <ChipField
          label={t("dailyWork.register.closureReason")}
          options={getEnumOptions("closureReason", CLOSURE_REASONS)}
          {...form.getFieldProps("closureReason")}
        />
      )}
      {isSavedAsOpen && !values.isOpen && (
        <Notice tone="moderate" message={t("dailyWork.register.closingRemovesMarks")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  services: { flexDirection: "row", gap: spacing.sm },
  service: { flex: 1 },
});
