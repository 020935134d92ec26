import { useNavigation } from "@react-navigation/native";
import intersection from "lodash/intersection";

import CentreDayFrame from "../../components/dailyWork/CentreDayFrame";
import EmptyRound from "../../components/dailyWork/EmptyRound";
import RationList from "../../components/dailyWork/RationList";
import LabelledProgressBar from "../../components/charts/LabelledProgressBar";
import SelectAllBar from "../../components/dailyWork/SelectAllBar";
import Field from "../../components/ui/Field";
import Footer from "../../components/ui/Footer";
import FormFields from "../../components/ui/FormFields";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import SubmitButton from "../../components/ui/SubmitButton";
import Text from "../../components/ui/Text";
import { useDiscardConfirmation, useLeaveConfirmation } from "../../components/ui/useLeaveConfirmation";
import { saveRationRound } from "../../database/roundRepository";
import { listPendingRows } from "../../domain/rationRound";
import { listExpectedPeople } from "../../domain/roster";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatHalfMonth } from "../../utils/dailyWorkText";

/** The ration round of `round`, a result of getRationRound. */
export default function RationForm({ centre, round: { date, rows, rations }, onChangeDate }) {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const today = useToday();
  const pendingPeople = listPendingRows(rows).map(({ beneficiary }) => beneficiary);
  const pendingIds = pendingPeople.map(({ id }) => id);
  const countSelected = ({ selectedIds }) => intersection(selectedIds, pendingIds).length;

  const form = useValidatedForm({
    initialValues: { selectedIds: [], rations },
    validate: (values) =>
      countSelected(values) > 0 ? {} : { selectedIds: { message: t("dailyWork.ration.required") } },
    onSubmit: async (values) => {
      const entries = await saveRationRound(database, { centreId: centre.id, date, ...values });
      showSnackbar(t("dailyWork.ration.saved", { count: entries.length }));
      navigation.goBack();
    },
    draftKey: `rationRound:${centre.id}:${date}`,
  });
  const confirmDiscard = useDiscardConfirmation(form);

  useLeaveConfirmation(form);

  function renderContent() {
    if (form.isLoading) {
      return <QueryResult query={{ isLoading: true }} />;
    }
    if (rows.length === 0) {
      return (
        <EmptyRound
          centreId={centre.id}
          picture="ration"
          title={t("dailyWork.ration.emptyTitle")}
          message={t("dailyWork.ration.emptyMessage")}
        />
      );
    }

    const receivedCount = rows.length - pendingIds.length;
    const header = (
      <FormFields form={form}>
        <LabelledProgressBar
          label={t("dailyWork.ration.progress", { receivedCount, totalCount: rows.length })}
          value={receivedCount}
          total={rows.length}
          trailing={
            <Text variant="caption" weight="bold">
              {formatHalfMonth(date, today)}
            </Text>
          }
        />
        {pendingIds.length === 0 && <Notice tone="normal" message={t("dailyWork.ration.allReceived")} />}
      </FormFields>
    );
    return (
      <>
        <RationList form={form} rows={rows} date={date} header={header} />
        {pendingIds.length > 0 && (
          <Footer>
            <Field error={form.getError("selectedIds")}>
              <SelectAllBar
                countText={t("dailyWork.ration.selectedCount", {
                  selectedCount: countSelected(form.values),
                  totalCount: pendingIds.length,
                })}
                selectAllLabel={t("dailyWork.ration.selectAll")}
                allIds={listExpectedPeople(pendingPeople, date).map(({ id }) => id)}
                {...form.getFieldProps("selectedIds")}
              />
            </Field>
            <SubmitButton form={form} />
          </Footer>
        )}
      </>
    );
  }

  return (
    <CentreDayFrame
      title={t("dailyWork.ration.title")}
      centre={centre}
      date={date}
      onChangeDate={(chosenDate) => confirmDiscard(() => onChangeDate(chosenDate))}
    >
      {renderContent()}
    </CentreDayFrame>
  );
}
