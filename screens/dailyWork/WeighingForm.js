import { StyleSheet, View } from "react-native";

import BeneficiaryAvatar from "../../components/beneficiaries/BeneficiaryAvatar";
import CentreDayFrame from "../../components/dailyWork/CentreDayFrame";
import WeighingFields from "../../components/dailyWork/WeighingFields";
import WeighingProgress from "../../components/dailyWork/WeighingProgress";
import Button from "../../components/ui/Button";
import FormContent from "../../components/ui/FormContent";
import Notice from "../../components/ui/Notice";
import OptionSheet from "../../components/ui/OptionSheet";
import TextLink from "../../components/ui/TextLink";
import { useDiscardConfirmation } from "../../components/ui/useLeaveConfirmation";
import { listUnmeasuredChildren } from "../../domain/weighingRound";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { describeRosterPerson } from "../../utils/dailyWorkText";
import { useWeighingForm } from "./useWeighingForm";

export default function WeighingForm({ centre, round, child, onNext, onSelectChild, onFinish, onChangeDate }) {
  const { date, rows } = round;
  const { openSheet } = useSheets();
  const { form, entry } = useWeighingForm({ child, date, onSaved: onNext });
  const confirmDiscard = useDiscardConfirmation(form);

  function leaveChild(action) {
    confirmDiscard(() => {
      // An empty form can still show the error of a failed save.
      form.discardChanges();
      action();
    });
  }

  function chooseChild() {
    const children = listUnmeasuredChildren(rows);
    openSheet(OptionSheet, {
      title: t("dailyWork.weighing.chooseChild"),
      options: children.map((option) => ({
        value: option.id,
        label: option.name,
        subtitle: describeRosterPerson(option, date),
        leading: <BeneficiaryAvatar beneficiary={option} size={40} />,
      })),
      value: child.id,
      onSelect: (id) => id !== child.id && leaveChild(() => onSelectChild(children.find((option) => option.id === id))),
    });
  }

  const footer = (
    <>
      {form.submitError && <Notice tone="severe" message={form.submitError} />}
      <View style={styles.buttons}>
        <Button
          label={t("dailyWork.weighing.skip")}
          variant="secondary"
          disabled={form.isSubmitting}
          onPress={() => leaveChild(onNext)}
          style={styles.skipButton}
        />
        <Button
          label={t("dailyWork.weighing.saveAndNext")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
          style={styles.saveButton}
        />
      </View>
    </>
  );
  const finishLink = <TextLink label={t("dailyWork.weighing.finish")} onPress={() => leaveChild(onFinish)} />;

  return (
    <CentreDayFrame
      title={t("dailyWork.weighing.title")}
      centre={centre}
      date={date}
      onChangeDate={(chosenDate) => leaveChild(() => onChangeDate(chosenDate))}
      toolbar={<WeighingProgress rows={rows} trailing={finishLink} />}
    >
      <FormContent form={form} footer={footer}>
        <WeighingFields form={form} child={child} entry={entry} onChooseChild={chooseChild} />
      </FormContent>
    </CentreDayFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  skipButton: { paddingHorizontal: spacing.xl },
  saveButton: { flex: 1 },
});
