import { useNavigation } from "@react-navigation/native";
import partition from "lodash/partition";

import BeneficiaryRow from "../../components/beneficiaries/BeneficiaryRow";
import CentreDayFrame from "../../components/dailyWork/CentreDayFrame";
import EmptyRound from "../../components/dailyWork/EmptyRound";
import WeighingProgress from "../../components/dailyWork/WeighingProgress";
import WeighingResultRow from "../../components/dailyWork/WeighingResultRow";
import Button from "../../components/ui/Button";
import CardList from "../../components/ui/CardList";
import Footer from "../../components/ui/Footer";
import Notice from "../../components/ui/Notice";
import { t } from "../../i18n";
import { describeRosterPerson } from "../../utils/dailyWorkText";

/** The end of a round: the children to refer, those not measured yet, and the others. */
export default function WeighingSummary({ centre, round: { date, rows }, onResume, onChangeDate }) {
  const navigation = useNavigation();
  const frameProps = { title: t("dailyWork.weighing.title"), centre, date, onChangeDate };

  if (rows.length === 0) {
    return (
      <CentreDayFrame {...frameProps}>
        <EmptyRound
          centreId={centre.id}
          picture="scale"
          title={t("dailyWork.weighing.emptyTitle")}
          message={t("dailyWork.weighing.emptyMessage")}
        />
      </CentreDayFrame>
    );
  }

  const [measuredRows, unmeasuredRows] = partition(rows, "entry");
  const [flaggedRows, unflaggedRows] = partition(measuredRows, ({ flags }) => flags.length > 0);
  const isNobodyFlagged = measuredRows.length > 0 && flaggedRows.length === 0;

  function renderRow(row) {
    if (row.entry) {
      return <WeighingResultRow row={row} />;
    }
    const { child } = row;
    return (
      <BeneficiaryRow
        beneficiary={child}
        subtitle={describeRosterPerson(child, date)}
        onPress={() => onResume(child)}
      />
    );
  }

  return (
    <CentreDayFrame {...frameProps} toolbar={<WeighingProgress rows={rows} />}>
      <CardList
        sections={[
          { title: t("dailyWork.weighing.toRefer"), items: flaggedRows },
          { title: t("dailyWork.weighing.unmeasured"), items: unmeasuredRows },
          { title: t("dailyWork.weighing.measured"), items: unflaggedRows },
        ]}
        getKey={({ child }) => child.id}
        renderRow={renderRow}
        header={isNobodyFlagged && <Notice tone="normal" message={t("dailyWork.weighing.nobodyToRefer")} />}
      />
      <Footer>
        <Button label={t("common.done")} icon="checkmark" onPress={() => navigation.goBack()} />
      </Footer>
    </CentreDayFrame>
  );
}
