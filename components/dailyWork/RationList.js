import xor from "lodash/xor";

import { listPendingRows, RATION_GROUPS } from "../../domain/rationRound";
import { useSheets } from "../../hooks/useSheets";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { describeRosterPerson, formatRation } from "../../utils/dailyWorkText";
import { formatRelativeDate } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import BeneficiaryAvatar from "../beneficiaries/BeneficiaryAvatar";
import EntryDetailSheet from "../entries/EntryDetailSheet";
import CardList from "../ui/CardList";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import Text from "../ui/Text";
import RationQuantitySheet from "./RationQuantitySheet";
import PersonCheckboxRow from "./PersonCheckboxRow";

/** A group's first item has no `beneficiary` and shows its quantity. */
function buildSections(rows) {
  const groupSections = RATION_GROUPS.map((group) => {
    const groupRows = listPendingRows(rows).filter((row) => row.group === group);
    return {
      title: t(`dailyWork.ration.groups.${group}`),
      items: groupRows.length > 0 ? [{ group }, ...groupRows] : [],
    };
  });
  return [...groupSections, { title: t("dailyWork.ration.received"), items: rows.filter(({ entry }) => entry) }];
}

/** The `rows` of listRationRows by group, then those who already received their ration. */
export default function RationList({ form, rows, date, header }) {
  const { openSheet } = useSheets();
  const today = useToday();
  const { selectedIds, rations } = form.values;

  function renderQuantityRow(group) {
    const quantityText = t("dailyWork.ration.each", { quantity: formatRation(rations[group]) });
    const changeRation = (ration) => form.setValue("rations", { ...rations, [group]: ration });
    return (
      <Row
        aria-label={`${t(`dailyWork.ration.groups.${group}`)}: ${quantityText}`}
        title={quantityText}
        leading={<PictureTile picture="ration" tint="green" size={40} />}
        trailing={
          <Text variant="label" weight="bold" color="primary">
            {t("dailyWork.ration.change")}
          </Text>
        }
        onPress={() => openSheet(RationQuantitySheet, { group, ration: rations[group], onChange: changeRation })}
      />
    );
  }

  function renderRow({ beneficiary, group, entry }) {
    if (!beneficiary) {
      return renderQuantityRow(group);
    }
    if (entry) {
      return (
        <Row
          title={beneficiary.name}
          subtitle={joinParts(formatRation(entry.data), formatRelativeDate(entry.date, today))}
          leading={<BeneficiaryAvatar beneficiary={beneficiary} size={40} />}
          onPress={() => openSheet(EntryDetailSheet, { beneficiary, entryId: entry.id })}
        />
      );
    }
    return (
      <PersonCheckboxRow
        beneficiary={beneficiary}
        subtitle={describeRosterPerson(beneficiary, date)}
        isChecked={selectedIds.includes(beneficiary.id)}
        onPress={() => form.setValue("selectedIds", xor(selectedIds, [beneficiary.id]))}
      />
    );
  }

  return (
    <CardList
      sections={buildSections(rows)}
      getKey={({ beneficiary, group }) => beneficiary?.id ?? group}
      renderRow={renderRow}
      header={header}
    />
  );
}
