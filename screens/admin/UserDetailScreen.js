import NetworkNotice from "../../components/admin/NetworkNotice";
import PermissionGate from "../../components/admin/PermissionGate";
import UserActionList from "../../components/admin/UserActionList";
import UserSummary from "../../components/admin/UserSummary";
import CentreRow from "../../components/centres/CentreRow";
import CardList from "../../components/ui/CardList";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getManagedUser, USER_TABLES } from "../../database/userRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import { formatItemCount } from "../../utils/adminText";

export default function UserDetailScreen({ navigation, route }) {
  const { userId } = route.params;
  const userQuery = useLiveQuery(getManagedUser, { userId }, USER_TABLES);

  const editButton = userQuery.data && (
    <IconButton
      icon="create-outline"
      label={t("common.edit")}
      onPress={() => navigation.navigate("UserForm", { userId })}
    />
  );

  const renderCentre = (centre) => (
    <CentreRow centre={centre} onPress={() => navigation.navigate("CentreDetail", { centreId: centre.id })} />
  );

  const renderUser = (user) => (
    <CardList
      header={
        <>
          <UserSummary user={user} />
          <NetworkNotice message={t("admin.users.offline")} />
          <UserActionList user={user} />
        </>
      }
      sections={[{ title: formatItemCount("centres", user.centres.length), items: user.centres }]}
      renderRow={renderCentre}
      empty={user.role === "admin" ? null : <Notice tone="moderate" message={t("admin.form.noCentreHint")} />}
    />
  );

  return (
    <PermissionGate action="manageUsers" title={t("admin.users.detailTitle")}>
      <Screen title={t("admin.users.detailTitle")} actions={editButton}>
        <QueryResult query={userQuery}>{renderUser}</QueryResult>
      </Screen>
    </PermissionGate>
  );
}
