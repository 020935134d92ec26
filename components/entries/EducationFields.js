import { DEVELOPMENT_LEVELS, DEVELOPMENTAL_AREAS, EDUCATION_TYPES } from "../../domain/enums";
import { t } from "../../i18n";
import { formatEnum, getEnumOptions } from "../../utils/enumText";
import Field from "../ui/Field";
import SegmentedField from "../ui/SegmentedField";
import EntryTypeField from "./EntryTypeField";

export default function EducationFields({ form, canChooseType }) {
  const { type, levels } = form.values.data;
  const attendanceOptions = [
    { value: true, label: t("entries.present") },
    { value: false, label: t("entries.absent") },
  ];

  function toggleLevel(area, level) {
    form.setValue(`data.levels.${area}`, levels[area] === level ? null : level);
  }

  return (
    <>
      {canChooseType && (
        <EntryTypeField kind="education" types={EDUCATION_TYPES} {...form.getFieldProps("data.type")} />
      )}
      {type === "attendance" && (
        <SegmentedField
          label={t("entries.attendance")}
          options={attendanceOptions}
          {...form.getFieldProps("data.isPresent")}
        />
      )}
      {type === "assessment" && (
        <>
          <Field hint={t("entries.assessmentHint")} error={form.getError("data.levels")} />
          {DEVELOPMENTAL_AREAS.map((area) => (
            <SegmentedField
              key={area}
              label={formatEnum("developmentalArea", area)}
              options={getEnumOptions("developmentLevel", DEVELOPMENT_LEVELS)}
              value={levels[area]}
              onChange={(level) => toggleLevel(area, level)}
            />
          ))}
        </>
      )}
    </>
  );
}
