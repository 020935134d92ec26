import { StyleSheet, View } from "react-native";

import { BUILDING_CONDITIONS, FACILITIES } from "../../domain/enums";
import { LIMITS } from "../../domain/limits";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatEnum, getEnumOptions } from "../../utils/enumText";
import Field from "../ui/Field";
import PictureOption from "../ui/PictureOption";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SegmentedField from "../ui/SegmentedField";
import Stepper from "../ui/Stepper";

/** The facilities, rooms and building condition of the centre form. */
export default function FacilityFields({ form }) {
  const { facilities, rooms } = form.values;
  const roomsLabel = t("centres.fields.rooms");

  return (
    <>
      <Field label={t("centres.detail.facilities")} hint={t("centres.form.facilitiesHint")}>
        <View style={styles.grid}>
          {FACILITIES.map((facility) => (
            <View key={facility} style={styles.cell}>
              <PictureOption
                role="checkbox"
                picture={facility}
                label={formatEnum("facility", facility)}
                isSelected={Boolean(facilities[facility])}
                onPress={() => form.setValue("facilities", { ...facilities, [facility]: !facilities[facility] })}
              />
            </View>
          ))}
        </View>
      </Field>
      <RowGroup>
        <Row
          icon="grid-outline"
          title={roomsLabel}
          action={
            <Stepper
              label={roomsLabel}
              value={rooms}
              {...LIMITS.rooms}
              onChange={(count) => form.setValue("rooms", count)}
            />
          }
        />
      </RowGroup>
      <SegmentedField
        label={t("centres.fields.buildingCondition")}
        options={getEnumOptions("buildingCondition", BUILDING_CONDITIONS)}
        {...form.getFieldProps("buildingCondition")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
});
