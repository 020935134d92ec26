import { BENEFICIARY_TYPES } from "../../domain/enums";
import { spacing } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import Columns from "../ui/Columns";
import PictureOption from "../ui/PictureOption";
import { TILE_BY_TYPE } from "./BeneficiaryAvatar";

/** The type of a new beneficiary. Until a birth date or age is typed, it also chooses which of the two `form` asks. */
export default function TypeField({ form }) {
  const { type: selectedType, dob, ageYears, ageMonths } = form.values;

  function selectType(type) {
    form.setValue("type", type);
    if (!dob && !ageYears && !ageMonths) {
      form.setValue("isDobEstimated", type !== "child");
    }
  }

  return (
    <Columns gap={spacing.sm}>
      {BENEFICIARY_TYPES.map((type) => (
        <PictureOption
          key={type}
          label={formatEnum("beneficiaryType", type)}
          picture={TILE_BY_TYPE[type].picture}
          isSelected={type === selectedType}
          onPress={() => selectType(type)}
        />
      ))}
    </Columns>
  );
}
