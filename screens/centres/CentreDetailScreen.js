import ButtonPair from "../../components/app/ButtonPair";
import CentreDownloadNotice from "../../components/centres/CentreDownloadNotice";
import CentreHeaderCard from "../../components/centres/CentreHeaderCard";
import CentreLocationSection from "../../components/centres/CentreLocationSection";
import CentreRefusalNotice from "../../components/centres/CentreRefusalNotice";
import CentreStaffSection from "../../components/centres/CentreStaffSection";
import CentreWorkSection from "../../components/centres/CentreWorkSection";
import FacilitiesSection from "../../components/centres/FacilitiesSection";
import LatestScoreCard from "../../components/centres/LatestScoreCard";
import ProfileGapsNotice from "../../components/centres/ProfileGapsNotice";
import Button from "../../components/ui/Button";
import Deferred from "../../components/ui/Deferred";
import Footer from "../../components/ui/Footer";
import IconButton from "../../components/ui/IconButton";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useCentreRecords } from "../../hooks/useCentreRecords";
import { t } from "../../i18n";
import { joinParts } from "../../utils/text";
import CentreManagementRows from "./CentreManagementRows";
import { useCentreProfile } from "./useCentreProfile";

export default function CentreDetailScreen({ navigation, route }) {
  const { centreId } = route.params;
  const query = useCentreProfile(centreId);
  const records = useCentreRecords(centreId);
  const centre = query.data?.centre;

  const openForm = () => navigation.navigate("CentreForm", { centreId });
  const openMonitoring = () => navigation.navigate("MonitoringHistory", { centreId });
  const openBeneficiaries = (type) => navigation.navigate("BeneficiaryList", { centreId, type });

  return (
    <Screen
      title={centre?.name ?? t("centres.detail.title")}
      subtitle={centre && joinParts(centre.code, centre.village)}
      actions={centre && <IconButton icon="create-outline" label={t("centres.detail.edit")} onPress={openForm} />}
    >
      <QueryResult query={query}>
        {({ figures, refusal, regionTree, staff, editorName }) => (
          <>
            <ScrollContent canPullToSync>
              {refusal && <CentreRefusalNotice centre={centre} refusal={refusal} />}
              <CentreHeaderCard centre={centre} counts={figures?.countsByType} onSelectType={openBeneficiaries} />
              <CentreDownloadNotice {...records} />
              {figures && <LatestScoreCard figures={figures} onPress={openMonitoring} />}
              <FacilitiesSection centre={centre} />
              <Deferred>
                <ProfileGapsNotice centre={centre} onComplete={openForm} />
                <CentreWorkSection centreId={centreId} />
                <CentreLocationSection centre={centre} regionTree={regionTree} />
                <CentreStaffSection centre={centre} staff={staff} editorName={editorName} />
                <CentreManagementRows centre={centre} hasRecords={records.status === "ready"} />
              </Deferred>
            </ScrollContent>
            <Footer>
              <ButtonPair>
                <Button variant="secondary" label={t("centres.detail.monitoring")} onPress={openMonitoring} />
                <Button label={t("centres.detail.beneficiaries")} onPress={() => openBeneficiaries()} />
              </ButtonPair>
            </Footer>
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
