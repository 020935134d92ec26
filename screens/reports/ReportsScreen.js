import { StyleSheet } from "react-native";

import Chip from "../../components/ui/Chip";
import OptionSheet from "../../components/ui/OptionSheet";
import { listReportScopes } from "../../database/reportRepository";
import { getMonth } from "../../domain/calendar";
import { useFilters } from "../../hooks/useFilters";
import { useReport } from "../../hooks/useReport";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatRegionPath } from "../../utils/centreText";
import { formatReportName } from "../../utils/reportText";
import { joinParts } from "../../utils/text";
import ReportLayout from "./ReportLayout";

function buildScopeOptions({ tree, regions, centres }) {
  return [
    { value: null, label: t("reports.allCentres"), icon: "apps-outline" },
    ...regions.map(({ id, name, parentId }) => ({
      value: id,
      label: name,
      subtitle: formatRegionPath(tree, parentId),
      icon: "map-outline",
    })),
    ...centres.map(({ id, name, code, village }) => ({
      value: id,
      label: name,
      subtitle: joinParts(code, village),
      icon: "home-outline",
    })),
  ];
}

function getScope(id, tree) {
  if (id === null) return {};
  return tree.regionsById[id] ? { regionId: id } : { centreId: id };
}

export default function ReportsScreen() {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const [{ scope, month }, changeFilters] = useFilters("reports", { scope: {}, month: getMonth(useToday()) });
  const query = useReport(scope, month);
  const scopeId = scope.centreId ?? scope.regionId ?? null;

  async function openScopeSheet() {
    const scopes = await listReportScopes(database);
    openSheet(OptionSheet, {
      title: t("reports.chooseScope"),
      options: buildScopeOptions(scopes),
      value: scopeId,
      onSelect: (id) => changeFilters({ scope: getScope(id, scopes.tree) }),
    });
  }
  const chooseScope = useSnackbarAction(openScopeSheet);

  const scopeChip = query.data && (
    <Chip
      label={formatReportName(query.data)}
      trailingIcon="chevron-down"
      onPress={() => chooseScope.run()}
      style={styles.scopeChip}
    />
  );

  return (
    <ReportLayout
      title={t("common.tabs.Reports")}
      query={query}
      scope={scope}
      month={month}
      onChangeMonth={(chosenMonth) => changeFilters({ month: chosenMonth })}
      scopeChip={scopeChip}
    />
  );
}

const styles = StyleSheet.create({
  scopeChip: { maxWidth: 240 },
});
