import { StyleSheet, View } from "react-native";

import RoleTile from "../../components/admin/RoleTile";
import CentreRow from "../../components/centres/CentreRow";
import CardList from "../../components/ui/CardList";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import { listRecords } from "../../database/recordRepository";
import { sortByName } from "../../domain/nameOrder";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRegionTree } from "../../hooks/useRegionTree";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatRegionPath } from "../../utils/centreText";
import { formatEnum } from "../../utils/enumText";
import { formatPhone } from "../../utils/text";

const listCentres = async (database, centreIds) =>
  sortByName(await listRecords(database, "centres", { id: centreIds }));

export default function ProfileScreen({ navigation }) {
  const { name, role, phone, email, regionId, centreIds } = useProfile();
  const regionTree = useRegionTree().data;
  const centresQuery = useLiveQuery(listCentres, centreIds, ["centres"]);

  const header = (
    <>
      <View style={styles.identity}>
        <RoleTile role={role} size={88} />
        <Text variant="title" align="center">
          {name}
        </Text>
        <Text color="secondaryText">{formatEnum("role", role)}</Text>
      </View>
      <RowGroup>
        <Row icon="call-outline" title={t("settings.profile.phone")} subtitle={formatPhone(phone)} />
        <Row icon="mail-outline" title={t("settings.profile.email")} subtitle={email || t("common.notSet")} />
        <Row
          icon="map-outline"
          title={t("settings.profile.region")}
          subtitle={regionTree && formatRegionPath(regionTree, regionId)}
        />
      </RowGroup>
      {role !== "admin" && (
        <Text variant="caption" color="secondaryText" align="center">
          {t("settings.profile.changeHint")}
        </Text>
      )}
    </>
  );

  return (
    <Screen title={t("settings.profile.title")}>
      <QueryResult query={centresQuery}>
        {(centres) => (
          <CardList
            header={header}
            sections={[{ title: t("settings.profile.centres"), items: centres }]}
            renderRow={(centre) => (
              <CentreRow centre={centre} onPress={() => navigation.navigate("CentreDetail", { centreId: centre.id })} />
            )}
            empty={<Notice message={t(`settings.profile.${role === "admin" ? "wholeRegion" : "noCentres"}`)} />}
          />
        )}
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs },
});
