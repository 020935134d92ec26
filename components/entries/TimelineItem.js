import { useNavigation } from "@react-navigation/native";

import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import {
  APPEARANCE_BY_KIND,
  formatEntrySummary,
  formatEntryTitle,
  formatEnumList,
  getEntryAppearance,
  listWarningBadges,
} from "../../utils/entryText";
import { formatEnum } from "../../utils/enumText";
import { joinLines, joinParts } from "../../utils/text";
import EntryDetailSheet from "./EntryDetailSheet";
import Provenance from "./Provenance";
import TimelineRow from "./TimelineRow";

function describeVisit({ purpose, counselling, findings }) {
  return {
    appearance: APPEARANCE_BY_KIND.visit,
    title: t("entries.timeline.homeVisit"),
    summary: joinParts(
      formatEnum("visitPurpose", purpose),
      formatEnumList("counsellingTopic", counselling) || findings,
    ),
  };
}

function describeEntry(entry, beneficiary) {
  return {
    appearance: getEntryAppearance(entry),
    title: formatEntryTitle(entry),
    summary: joinLines(formatEntrySummary(entry), entry.data.note),
    badges: listWarningBadges(entry, beneficiary),
  };
}

/** An entry or a visit of listTimelineItems, which opens when tapped. */
export default function TimelineItem({ item, beneficiary, today }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const isVisit = item.kind === "visit";

  function openItem() {
    if (isVisit) {
      navigation.navigate("VisitDetail", { visitId: item.id });
    } else {
      openSheet(EntryDetailSheet, { beneficiary, entryId: item.id });
    }
  }

  return (
    <TimelineRow
      date={item.date}
      today={today}
      isEnteredInError={item.record.isEnteredInError}
      onPress={openItem}
      {...(isVisit ? describeVisit(item.record) : describeEntry(item.record, beneficiary))}
    >
      <Provenance authorName={item.authorName} syncStatus={item.syncStatus} />
    </TimelineRow>
  );
}
