import { StyleSheet, View } from "react-native";

import { countFacilities } from "../../domain/centres";
import { FACILITIES } from "../../domain/enums";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import Picture from "../ui/Picture";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import Text from "../ui/Text";

const TONE_BY_CONDITION = { good: "normal", fair: "moderate", poor: "severe" };

function renderFacility(facility, isAvailable) {
  const label = formatEnum("facility", facility);
  return (
    <View
      key={facility}
      accessible
      role="img"
      aria-label={`${label}: ${t(isAvailable ? "common.yes" : "common.no")}`}
      style={styles.facility}
    >
      <View>
        <Picture name={facility} size={36} style={!isAvailable && styles.unavailable} />
        <View style={styles.mark}>
          <Icon
            name={isAvailable ? "checkmark-circle" : "close-circle"}
            size={18}
            color={isAvailable ? "normal" : "secondaryText"}
          />
        </View>
      </View>
      <Text variant="small" weight="regular" color="secondaryText" align="center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </View>
  );
}

/** The seven facilities, the rooms and the building's condition. */
export default function FacilitiesSection({ centre }) {
  const { facilities, rooms, buildingCondition } = centre;
  const note = t("centres.detail.facilityCount", { available: countFacilities(centre), total: FACILITIES.length });
  const conditionLabel = buildingCondition ? formatEnum("buildingCondition", buildingCondition) : t("common.notSet");

  return (
    <Section title={t("centres.detail.facilities")} note={note}>
      <RowGroup>
        <View style={styles.grid}>{FACILITIES.map((facility) => renderFacility(facility, facilities[facility]))}</View>
        <Row
          icon="grid-outline"
          title={t("centres.fields.rooms")}
          value={rooms > 0 ? String(rooms) : t("common.notSet")}
        />
        <Row
          icon="home-outline"
          title={t("centres.fields.buildingCondition")}
          trailing={<Badge label={conditionLabel} tone={TONE_BY_CONDITION[buildingCondition]} />}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
  },
  facility: { width: "25%", alignItems: "center", gap: 2 },
  unavailable: { opacity: 0.35 },
  mark: { position: "absolute", top: -spacing.xs, right: -spacing.md },
});
