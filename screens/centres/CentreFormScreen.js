import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import StatusState from "../../components/ui/StatusState";
import { hasPermission } from "../../domain/permissions";
import { useRecord } from "../../hooks/useRecord";
import { useRegionTree } from "../../hooks/useRegionTree";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import CentreForm from "./CentreForm";

export default function CentreFormScreen({ route }) {
  const centreId = route.params?.centreId;
  const centreQuery = useRecord("centres", centreId);
  const regionTree = useRegionTree().data;
  const canCreate = hasPermission(useProfile(), "createCentre");

  if (!centreId) {
    return (
      <Screen title={t("centres.form.newTitle")}>
        {canCreate ? <CentreForm regionTree={regionTree} /> : <StatusState status="notPermitted" />}
      </Screen>
    );
  }
  return (
    <Screen title={t("centres.form.editTitle")} subtitle={centreQuery.data?.name}>
      <QueryResult query={centreQuery}>
        {(centre) => <CentreForm centre={centre} regionTree={regionTree} />}
      </QueryResult>
    </Screen>
  );
}
