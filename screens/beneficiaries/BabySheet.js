import mapKeys from "lodash/mapKeys";
import range from "lodash/range";
import { Fragment } from "react";

import NewbornSchedule from "../../components/beneficiaries/NewbornSchedule";
import Button from "../../components/ui/Button";
import FormSheet from "../../components/ui/FormSheet";
import SegmentedField from "../../components/ui/SegmentedField";
import TextField from "../../components/ui/TextField";
import TextLink from "../../components/ui/TextLink";
import { getBeneficiaryProfile, PROFILE_TABLES, registerBeneficiaries } from "../../database/beneficiaryRepository";
import { getBabyPrefill } from "../../domain/enrolment";
import { SEXES } from "../../domain/enums";
import { normalizeText } from "../../domain/normalization";
import { validateRecord } from "../../domain/validation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatBriefDate } from "../../utils/dateText";
import { getEnumOptions } from "../../utils/enumText";

const MAX_BABY_COUNT = 3;

/** Returns the first numbered name after `registeredCount` that none of `otherBabies` has. */
function getDefaultName(mother, registeredCount, otherBabies) {
  const [motherName] = mother.name.split(" ");
  const names = range(registeredCount + 1, registeredCount + MAX_BABY_COUNT + 1).map((number) =>
    t(number === 1 ? "beneficiaries.baby.defaultName" : "beneficiaries.baby.numberedName", { number, motherName }),
  );
  return names.find((name) => !otherBabies.some((baby) => baby.name === name));
}

/** Registers the babies of the delivery of `mother`, of whom `registeredCount` already have a record. */
export default function BabySheet({ mother, registeredCount, onClose }) {
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const today = useToday();
  const profileQuery = useLiveQuery(getBeneficiaryProfile, { beneficiaryId: mother.id, today }, PROFILE_TABLES);

  function createBaby(otherBabies) {
    const name = getDefaultName(mother, registeredCount, otherBabies);
    return { id: database.createUuid(), name, sex: null };
  }

  const toFields = (baby) => ({ ...getBabyPrefill(mother), ...baby, name: normalizeText(baby.name) });
  const validateBaby = (baby, index) =>
    mapKeys(validateRecord("beneficiaries", toFields(baby), { today }), (error, field) => `babies.${index}.${field}`);

  const form = useValidatedForm({
    initialValues: { babies: [createBaby([])] },
    validate: (values) => Object.assign({}, ...values.babies.map(validateBaby)),
    onSubmit: async (values) => {
      await registerBeneficiaries(database, values.babies.map(toFields), today);
      showSnackbar(t("beneficiaries.baby.registered", { count: values.babies.length }));
      onClose();
    },
  });
  const { babies } = form.values;
  const formatLabel = (field, index) =>
    babies.length > 1
      ? t("beneficiaries.baby.numberedLabel", { label: t(`beneficiaries.fields.${field}`), number: index + 1 })
      : t(`beneficiaries.fields.${field}`);

  return (
    <FormSheet
      form={form}
      title={t("beneficiaries.baby.title")}
      subtitle={t("beneficiaries.baby.born", { date: formatBriefDate(mother.deliveryDate, today) })}
      picture="baby"
      tint="yellow"
      action={<TextLink label={t("beneficiaries.baby.later")} onPress={onClose} />}
      onClose={onClose}
    >
      <NewbornSchedule strip={profileQuery.data?.newbornStrip} today={today} />
      {babies.map(({ id }, index) => (
        <Fragment key={id}>
          <TextField
            label={formatLabel("name", index)}
            actionLabel={index > 0 && t("beneficiaries.baby.remove")}
            onAction={() =>
              form.setValue(
                "babies",
                babies.filter((baby) => baby.id !== id),
              )
            }
            autoCapitalize="words"
            autoCorrect={false}
            selectTextOnFocus
            {...form.getFieldProps(`babies.${index}.name`)}
          />
          <SegmentedField
            label={formatLabel("sex", index)}
            options={getEnumOptions("sex", SEXES)}
            {...form.getFieldProps(`babies.${index}.sex`)}
          />
        </Fragment>
      ))}
      {babies.length < MAX_BABY_COUNT && (
        <Button
          variant="text"
          icon="add"
          label={t(`beneficiaries.baby.${babies.length === 1 ? "addTwin" : "addAnother"}`)}
          onPress={() => form.setValue("babies", [...babies, createBaby(babies)])}
        />
      )}
    </FormSheet>
  );
}
