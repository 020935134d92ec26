import { useState } from "react";

import { ID_TYPES, SOCIAL_CATEGORIES } from "../../domain/enums";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import ChipField from "../ui/ChipField";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SegmentedField from "../ui/SegmentedField";
import SwitchRow from "../ui/SwitchRow";
import TextField from "../ui/TextField";

/** The fields of the beneficiary `form` that most registrations skip. An error among them keeps them open. */
export default function OptionalFields({ form }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isChild = form.values.type === "child";
  const isAadhaar = form.values.idType === "aadhaar";

  if (!isExpanded && (form.getError("guardianName") || form.getError("idNumber"))) {
    setIsExpanded(true);
  }

  return (
    <>
      <RowGroup>
        <Row
          aria-expanded={isExpanded}
          title={t("beneficiaries.form.moreDetails")}
          subtitle={t("beneficiaries.form.moreDetailsHint")}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="secondaryText" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <>
          <TextField
            label={t(isChild ? "beneficiaries.form.childGuardian" : "beneficiaries.fields.guardianName")}
            icon="people-outline"
            autoCapitalize="words"
            autoCorrect={false}
            {...form.getFieldProps("guardianName")}
          />
          <SegmentedField
            label={t("beneficiaries.fields.idType")}
            options={getEnumOptions("idType", ID_TYPES)}
            {...form.getFieldProps("idType")}
          />
          <TextField
            label={t(`beneficiaries.fields.${isAadhaar ? "aadhaarDigits" : "idNumber"}`)}
            icon="card-outline"
            inputMode={isAadhaar ? "numeric" : "text"}
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.getFieldProps("idNumber")}
          />
          <ChipField
            isClearable
            label={t("beneficiaries.fields.socialCategory")}
            options={getEnumOptions("socialCategory", SOCIAL_CATEGORIES)}
            {...form.getFieldProps("socialCategory")}
          />
          <RowGroup>
            <SwitchRow label={t("beneficiaries.fields.hasDisability")} {...form.getFieldProps("hasDisability")} />
          </RowGroup>
        </>
      )}
    </>
  );
}
