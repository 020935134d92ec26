import difference from "lodash/difference";
import union from "lodash/union";
import { useState } from "react";

import { getVaccineCard, isDoseDue } from "../../domain/vaccineDoses";
import { t } from "../../i18n";
import { formatDoses } from "../../utils/entryText";
import { getEnumOptions } from "../../utils/enumText";
import ChipField from "../ui/ChipField";
import Notice from "../ui/Notice";
import SwitchRow from "../ui/SwitchRow";
import TextLink from "../ui/TextLink";

const listDoseKeys = (cardDoses) => cardDoses.map(({ dose }) => dose);

/** Chooses `data.doses` among those that `otherEntries` do not record: first the ones due on the form's date. */
export default function DoseFields({ form, beneficiary, otherEntries }) {
  const { date, data } = form.values;
  const [initialDoses] = useState(data.doses);
  const [isExpanded, setIsExpanded] = useState(false);
  const missingDoses = getVaccineCard(beneficiary, otherEntries, date).filter(({ state }) => state !== "given");
  const dueDoses = listDoseKeys(missingDoses.filter(isDoseDue));
  // A selected dose stays in the options when a change of date makes it no longer due.
  const suggestedDoses = union(dueDoses, initialDoses, isExpanded ? [] : data.doses);
  const otherDoses = difference(listDoseKeys(missingDoses), suggestedDoses);
  const earlyDoses = listDoseKeys(
    missingDoses.filter(({ dose, dueDate }) => data.doses.includes(dose) && dueDate > date),
  );
  const fieldProps = { isMultiple: true, ...form.getFieldProps("data.doses") };

  return (
    <>
      <ChipField
        label={t("vaccines.dosesGiven")}
        hint={dueDoses.length === 0 && t("vaccines.noneDueOnDate")}
        options={getEnumOptions("dose", suggestedDoses)}
        actionLabel={difference(dueDoses, data.doses).length > 1 && t("vaccines.tickAll")}
        onAction={() => fieldProps.onChange(union(data.doses, dueDoses))}
        {...fieldProps}
      />
      {otherDoses.length > 0 &&
        (isExpanded ? (
          <ChipField
            label={t("vaccines.otherDoses")}
            options={getEnumOptions("dose", otherDoses)}
            {...fieldProps}
            error={undefined}
          />
        ) : (
          <TextLink label={t("vaccines.showOtherDoses")} onPress={() => setIsExpanded(true)} />
        ))}
      {earlyDoses.length > 0 && !data.isDateUnknown && (
        <Notice tone="moderate" message={t("vaccines.earlyDoses", { doses: formatDoses(earlyDoses) })} />
      )}
      <SwitchRow label={t("vaccines.dateUnknownQuestion")} {...form.getFieldProps("data.isDateUnknown")} />
    </>
  );
}
