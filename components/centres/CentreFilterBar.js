import { BUILDING_CONDITIONS, FACILITIES } from "../../domain/enums";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatEnum, getEnumOptions } from "../../utils/enumText";
import Chip from "../ui/Chip";
import ChipBar from "../ui/ChipBar";
import OptionSheet from "../ui/OptionSheet";
import Picture from "../ui/Picture";
import RegionPickerSheet from "./RegionPickerSheet";

export default function CentreFilterBar({ filters: { regionId, missingFacility, buildingCondition }, tree, onChange }) {
  const { openSheet } = useSheets();

  function chooseRegion() {
    const onSelect = (id) => onChange({ regionId: id });
    openSheet(RegionPickerSheet, { value: regionId, allLabel: t("centres.regions.all"), onSelect });
  }

  function chooseFacility() {
    const options = getEnumOptions("facility", FACILITIES).map((option) => ({
      ...option,
      leading: <Picture name={option.value} size={30} />,
    }));
    const anyOption = {
      value: null,
      label: t("centres.list.anyFacility"),
      leading: <Picture name="house" size={30} />,
    };
    openSheet(OptionSheet, {
      title: t("centres.list.missingFacility"),
      options: [anyOption, ...options],
      value: missingFacility,
      onSelect: (facility) => onChange({ missingFacility: facility }),
    });
  }

  function chooseCondition() {
    const options = getEnumOptions("buildingCondition", BUILDING_CONDITIONS);
    openSheet(OptionSheet, {
      title: t("centres.fields.buildingCondition"),
      options: [{ value: null, label: t("centres.list.anyCondition") }, ...options],
      value: buildingCondition,
      onSelect: (condition) => onChange({ buildingCondition: condition }),
    });
  }

  const regionLabel = tree?.regionsById[regionId]?.name ?? t("centres.list.region");
  const facilityLabel = missingFacility
    ? t("centres.list.without", { facility: formatEnum("facility", missingFacility) })
    : t("centres.list.missingFacility");
  const conditionLabel = buildingCondition
    ? t("centres.list.conditionChosen", { condition: formatEnum("buildingCondition", buildingCondition) })
    : t("centres.list.condition");

  return (
    <ChipBar>
      <Chip label={regionLabel} trailingIcon="chevron-down" isSelected={Boolean(regionId)} onPress={chooseRegion} />
      <Chip
        label={facilityLabel}
        trailingIcon="chevron-down"
        isSelected={Boolean(missingFacility)}
        onPress={chooseFacility}
      />
      <Chip
        label={conditionLabel}
        trailingIcon="chevron-down"
        isSelected={Boolean(buildingCondition)}
        onPress={chooseCondition}
      />
    </ChipBar>
  );
}
