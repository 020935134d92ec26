import sortBy from "lodash/sortBy";
import xor from "lodash/xor";
import { StyleSheet } from "react-native";

import CentreDayFrame from "../../components/dailyWork/CentreDayFrame";
import RegisterCalendarSheet from "../../components/dailyWork/RegisterCalendarSheet";
import RegisterDayFields from "../../components/dailyWork/RegisterDayFields";
import SelectAllBar from "../../components/dailyWork/SelectAllBar";
import PersonCheckboxRow from "../../components/dailyWork/PersonCheckboxRow";
import CardList from "../../components/ui/CardList";
import Chip from "../../components/ui/Chip";
import EmptyState from "../../components/ui/EmptyState";
import Footer from "../../components/ui/Footer";
import FormFields from "../../components/ui/FormFields";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import SubmitButton from "../../components/ui/SubmitButton";
import { useDiscardConfirmation, useLeaveConfirmation } from "../../components/ui/useLeaveConfirmation";
import { listExpectedPeople } from "../../domain/roster";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { tones } from "../../theme";
import { describeRosterPerson } from "../../utils/dailyWorkText";
import { useRegisterForm } from "./useRegisterForm";

/** The register of `day`, a result of getRegisterDay. */
export default function RegisterForm({ centre, day, onChangeDate, onReload, onSaved }) {
  const { openSheet } = useSheets();
  const { form, isChangedElsewhere } = useRegisterForm({ centreId: centre.id, day, onSaved });
  const confirmDiscard = useDiscardConfirmation(form);
  const { date, children, presentByEntryIds, missingDayCount } = day;
  const { isOpen, presentChildIds } = form.values;
  const isPresent = ({ id }) => presentChildIds.includes(id) || presentByEntryIds.includes(id);
  const setPresentIds = (ids) => form.setValue("presentChildIds", sortBy(ids));

  useLeaveConfirmation(form);

  function openCalendar() {
    const selectDate = (chosenDate) => confirmDiscard(() => onChangeDate(chosenDate));
    openSheet(RegisterCalendarSheet, { centreId: centre.id, date, onSelect: selectDate });
  }

  function renderChildRow(child) {
    const isPresentByEntry = presentByEntryIds.includes(child.id);
    return (
      <PersonCheckboxRow
        beneficiary={child}
        subtitle={isPresentByEntry ? t("dailyWork.register.presentByEntry") : describeRosterPerson(child, date)}
        isChecked={isPresent(child)}
        disabled={isPresentByEntry}
        onPress={() => setPresentIds(xor(presentChildIds, [child.id]))}
      />
    );
  }

  const header = (
    <FormFields form={form}>
      {isChangedElsewhere && (
        <Notice
          message={t("dailyWork.register.changedElsewhere")}
          actionLabel={t("dailyWork.register.showLatest")}
          onAction={() => confirmDiscard(onReload)}
        />
      )}
      {missingDayCount > 0 && (
        <Chip
          icon="warning"
          trailingIcon="chevron-forward"
          label={t("dailyWork.today.missingDays", { count: missingDayCount })}
          onPress={openCalendar}
          style={styles.missingDays}
        />
      )}
      <RegisterDayFields form={form} isSavedAsOpen={day.register?.isOpen} />
    </FormFields>
  );
  const emptyRoster = (
    <EmptyState
      isCompact
      picture="books"
      title={t("dailyWork.register.emptyTitle")}
      message={t("dailyWork.register.emptyMessage")}
    />
  );

  return (
    <CentreDayFrame title={t("dailyWork.register.title")} centre={centre} date={date} onOpenCalendar={openCalendar}>
      {form.isLoading ? (
        <QueryResult query={{ isLoading: true }} />
      ) : (
        <>
          <CardList
            items={isOpen ? children : []}
            renderRow={renderChildRow}
            header={header}
            empty={isOpen ? emptyRoster : null}
          />
          <Footer>
            {isOpen && children.length > 0 && (
              <SelectAllBar
                countText={t("dailyWork.register.presentCount", {
                  presentCount: children.filter(isPresent).length,
                  totalCount: children.length,
                })}
                selectAllLabel={t("dailyWork.register.allPresent")}
                allIds={listExpectedPeople(children, date).map(({ id }) => id)}
                value={presentChildIds}
                onChange={setPresentIds}
              />
            )}
            <SubmitButton form={form} />
          </Footer>
        </>
      )}
    </CentreDayFrame>
  );
}

const styles = StyleSheet.create({
  missingDays: { alignSelf: "flex-start", backgroundColor: tones.moderate.background },
});
