import { useNavigation } from "@react-navigation/native";
import difference from "lodash/difference";
import intersection from "lodash/intersection";
import union from "lodash/union";

import { saveCopiedCard } from "../../database/vaccineRepository";
import { buildCopiedEntries, groupDosesByAge, listCopyableDoses } from "../../domain/vaccineCard";
import { validateRecord } from "../../domain/validation";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import { formatDueAge } from "../../utils/vaccineText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChipField from "../ui/ChipField";
import DatePartsField from "../ui/DatePartsField";
import FormContent from "../ui/FormContent";
import Notice from "../ui/Notice";

const listRoutineDoses = (group) => group.doses.filter(({ isOptional }) => !isOptional).map(({ dose }) => dose);

/** Selects the doses that the family's paper card shows, with one optional date per age. */
export default function CardCopyForm({ beneficiary, entries }) {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const today = useToday();
  const groups = groupDosesByAge(listCopyableDoses(beneficiary, entries, today));

  // A dose that a sync recorded meanwhile leaves its group, and so is not saved a second time.
  function readGroup(values, { key, doses }) {
    const offeredDoses = doses.map(({ dose }) => dose);
    return { doses: intersection(offeredDoses, values[key]?.doses ?? []), date: values[key]?.date ?? null };
  }

  function validateValues(values) {
    const dateErrors = groups.flatMap((group) =>
      buildCopiedEntries(beneficiary.id, [readGroup(values, group)], today)
        .map((entry) => [`${group.key}.date`, validateRecord("entries", entry, { today, beneficiary }).date])
        .filter(([, error]) => error),
    );
    return Object.fromEntries(dateErrors);
  }

  const form = useValidatedForm({
    initialValues: {},
    draftKey: `vaccineCard:${beneficiary.id}`,
    validate: validateValues,
    onSubmit: async (values) => {
      const copiedGroups = groups.map((group) => readGroup(values, group));
      await saveCopiedCard(database, beneficiary.id, buildCopiedEntries(beneficiary.id, copiedGroups, today));
      showSnackbar(t("vaccines.copy.saved"));
      navigation.goBack();
    },
  });

  function selectRoutineDoses(group) {
    form.setValue(`${group.key}.doses`, union(readGroup(form.values, group).doses, listRoutineDoses(group)));
  }

  function renderGroup(group) {
    const { doses, date } = readGroup(form.values, group);
    const title = formatDueAge(group.dueAge, beneficiary);
    return (
      <Card key={group.key}>
        <ChipField
          isMultiple
          label={title}
          options={getEnumOptions(
            "dose",
            group.doses.map(({ dose }) => dose),
          )}
          actionLabel={
            group.doses.length > 1 && difference(listRoutineDoses(group), doses).length > 0 && t("vaccines.tickAll")
          }
          onAction={() => selectRoutineDoses(group)}
          {...form.getFieldProps(`${group.key}.doses`)}
          value={doses}
        />
        {doses.length > 0 && (
          <DatePartsField
            label={t("vaccines.copy.date", { age: title })}
            hint={date ? undefined : t("vaccines.copy.dateHint")}
            minDate={beneficiary.dob}
            maxDate={today}
            {...form.getFieldProps(`${group.key}.date`)}
          />
        )}
      </Card>
    );
  }

  return (
    <FormContent form={form}>
      <Notice message={t("vaccines.copy.instructions")} />
      {groups.length > 1 && (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark-done"
          label={t("vaccines.copy.tickEverything")}
          onPress={() => groups.forEach(selectRoutineDoses)}
        />
      )}
      {groups.map(renderGroup)}
    </FormContent>
  );
}
