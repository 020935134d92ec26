import CentreDownloadNotice from "../../components/centres/CentreDownloadNotice";
import CentreHeaderCard from "../../components/centres/CentreHeaderCard";
import CentrePlaceSection from "../../components/centres/CentrePlaceSection";
import CentreRefusalNotice from "../../components/centres/CentreRefusalNotice";
import CentreStaffSection from "../../components/centres/CentreStaffSection";
import CentreWorkSection from "../../components/centres/CentreWorkSection";
import FacilitiesSection from "../../components/centres/FacilitiesSection";
import LatestScoreCard from "../../components/centres/LatestScoreCard";
import ProfileGapsNotice from "../../components/centres/ProfileGapsNotice";
import Button from "../../components/ui/Button";
import Columns from "../../components/ui/Columns";
import Footer from "../../components/ui/Footer";
import IconButton from "../../components/ui/IconButton";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { FIGURE_TABLES, getCentreFigures } from "../../database/centreFiguresRepository";
import { useCentreRecords } from "../../hooks/useCentreRecords";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { joinParts } from "../../utils/text";
import CentreManagementRows from "./CentreManagementRows";

export default function CentreDetailScreen({ navigation, route }) {
  const { centreId } = route.params;
  const centreQuery = useRecord("centres", centreId);
  const records = useCentreRecords(centreId);
  const figures = useLiveQuery(getCentreFigures, { centreId, today: useToday() }, FIGURE_TABLES).data?.get(centreId);
  const centre = centreQuery.data?.deleted ? null : centreQuery.data;

  const openForm = () => navigation.navigate("CentreForm", { centreId });
  const openMonitoring = () => navigation.navigate("MonitoringHistory", { centreId });
  const openBeneficiaries = (type) => navigation.navigate("BeneficiaryList", { centreId, type });

  return (
    <Screen
      title={centre?.name ?? t("centres.detail.title")}
      subtitle={centre && joinParts(centre.code, centre.village)}
      actions={centre && <IconButton icon="create-outline" label={t("centres.detail.edit")} onPress={openForm} />}
    >
      <QueryResult query={centreQuery}>
        {() => (
          <>
            <ScrollContent canPullToSync>
              <CentreRefusalNotice centre={centre} />
              <CentreHeaderCard centre={centre} counts={figures?.countsByType} onSelectType={openBeneficiaries} />
              <CentreDownloadNotice {...records} />
              {figures && <LatestScoreCard figures={figures} onPress={openMonitoring} />}
              <FacilitiesSection centre={centre} />
              <ProfileGapsNotice centre={centre} onComplete={openForm} />
              <CentreWorkSection centreId={centreId} />
              <CentrePlaceSection centre={centre} />
              <CentreStaffSection centre={centre} />
              <CentreManagementRows centre={centre} hasRecords={records.status === "ready"} />
            </ScrollContent>
            <Footer>
              <Columns gap={spacing.sm}>
                <Button variant="secondary" label={t("centres.detail.monitoring")} onPress={openMonitoring} />
                <Button label={t("centres.detail.beneficiaries")} onPress={() => openBeneficiaries()} />
              </Columns>
            </Footer>
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
