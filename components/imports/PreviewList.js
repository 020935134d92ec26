import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatImportProblem } from "../../utils/importText";
import { joinParts } from "../../utils/text";
import Badge from "../ui/Badge";
import CardList from "../ui/CardList";
import Row from "../ui/Row";
import Text from "../ui/Text";

function renderProblem(problem) {
  const rowName = t("imports.preview.row", { number: problem.rowNumber });
  return (
    <View style={styles.problem}>
      <Text variant="label" weight="bold" color="severe">
        {joinParts(rowName, t(`imports.fields.${problem.field}`))}
      </Text>
      <Text variant="caption">{formatImportProblem(problem)}</Text>
    </View>
  );
}

function renderCentre({ record, outcome }) {
  return (
    <Row
      title={record.name}
      subtitle={joinParts(record.code, record.village)}
      trailing={<Badge tone={outcome === "new" ? "normal" : "information"} label={t(`imports.outcomes.${outcome}`)} />}
    />
  );
}

/** The rows that have a problem, then the centres that the import will save. */
export default function PreviewList({ preview, header }) {
  return (
    <CardList
      header={header}
      sections={[
        { title: t("imports.preview.problems"), items: preview.problems },
        {
          title: t("imports.preview.centres"),
          items: preview.centres.filter(({ outcome }) => outcome !== "unchanged"),
        },
      ]}
      getKey={(item) => item.record?.id ?? String(item.rowNumber)}
      renderRow={(item) => (item.record ? renderCentre(item) : renderProblem(item))}
    />
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: spacing.md },
});
