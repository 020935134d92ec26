import { StyleSheet } from "react-native";

import { getEntryItem, TIMELINE_TABLES } from "../../database/timelineRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import { formatEntrySummary, formatEntryTitle, getEntryAppearance } from "../../utils/entryText";
import { joinParts } from "../../utils/text";
import GrowthResult from "../growth/GrowthResult";
import Notice from "../ui/Notice";
import QueryResult from "../ui/QueryResult";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import EntryActions from "./EntryActions";
import PregnancyResult from "./PregnancyResult";
import Provenance from "./Provenance";

function renderResult(entry, beneficiary) {
  if (entry.isEnteredInError) {
    return <Notice title={t("entries.enteredInError")} message={t("entries.enteredInErrorHint")} />;
  }
  if (entry.date < beneficiary.dob) {
    return <Notice tone="moderate" message={t("entries.beforeBirth")} />;
  }
  if (entry.kind === "growth" && beneficiary.type === "child") {
    return <GrowthResult entry={entry} child={beneficiary} />;
  }
  return entry.kind === "pregnancyCheck" && <PregnancyResult data={entry.data} />;
}

/** One entry in full, with what the user may do to it. */
export default function EntryDetailSheet({ beneficiary: openedBeneficiary, entryId, onClose }) {
  const beneficiary = useRecord("beneficiaries", openedBeneficiary.id).data ?? openedBeneficiary;
  const query = useLiveQuery(getEntryItem, { entryId }, TIMELINE_TABLES);
  const entry = query.data?.record;
  const summary = entry && formatEntrySummary(entry);
  const headerProps = entry && {
    title: formatEntryTitle(entry),
    subtitle: joinParts(formatDateWithYear(entry.date), beneficiary.name),
    ...getEntryAppearance(entry),
  };

  return (
    <Sheet {...headerProps}>
      <QueryResult query={query} isInset>
        {({ authorName, syncStatus }) => (
          <>
            {Boolean(summary) && (
              <Text variant="subheading" weight="semibold" style={entry.isEnteredInError && styles.strikethrough}>
                {summary}
              </Text>
            )}
            {Boolean(entry.data.note) && <Text>{entry.data.note}</Text>}
            <Provenance authorName={authorName} syncStatus={syncStatus} />
            {syncStatus === "refused" && <Notice tone="severe" message={t("entries.refusedHint")} />}
            {renderResult(entry, beneficiary)}
            <EntryActions entry={entry} beneficiary={beneficiary} onClose={onClose} />
          </>
        )}
      </QueryResult>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strikethrough: { textDecorationLine: "line-through" },
});
