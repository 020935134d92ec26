import { useState } from "react";

import NetworkNotice from "../../components/admin/NetworkNotice";
import PermissionGate from "../../components/admin/PermissionGate";
import UserFilterBar from "../../components/admin/UserFilterBar";
import UserRow from "../../components/admin/UserRow";
import Button from "../../components/ui/Button";
import CardList from "../../components/ui/CardList";
import Footer from "../../components/ui/Footer";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import SearchField from "../../components/ui/SearchField";
import StatusState from "../../components/ui/StatusState";
import { listManagedUsers, USER_TABLES } from "../../database/userRepository";
import { filterUsers } from "../../domain/users";
import { useFilters } from "../../hooks/useFilters";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useSyncState } from "../../hooks/useSyncState";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatItemCount } from "../../utils/adminText";

export default function UserListScreen({ navigation }) {
  const { regionId } = useProfile();
  const today = useToday();
  const isOnline = useSyncState((state) => state.isOnline);
  const [searchText, setSearchText] = useState("");
  const [filters, changeFilters] = useFilters("users", { role: null, status: null });
  const usersQuery = useLiveQuery(listManagedUsers, { regionId }, USER_TABLES);
  const users = usersQuery.data && filterUsers(usersQuery.data, { ...filters, query: searchText });

  const toolbar = (
    <>
      <SearchField placeholder={t("admin.users.search")} value={searchText} onChange={setSearchText} />
      <UserFilterBar filters={filters} onChange={changeFilters} />
    </>
  );

  const renderUser = (user) => (
    <UserRow user={user} today={today} onPress={() => navigation.navigate("UserDetail", { userId: user.id })} />
  );

  return (
    <PermissionGate action="manageUsers" title={t("admin.users.title")}>
      <Screen
        title={t("admin.users.title")}
        subtitle={users && formatItemCount("users", users.length)}
        toolbar={toolbar}
      >
        <QueryResult query={usersQuery}>
          {() => (
            <>
              <CardList
                items={users}
                renderRow={renderUser}
                header={!isOnline && <NetworkNotice message={t("admin.users.offline")} />}
                empty={<StatusState status="noResults" />}
              />
              <Footer>
                <Button
                  label={t("admin.users.invite")}
                  icon="person-add-outline"
                  onPress={() => navigation.navigate("UserForm")}
                />
              </Footer>
            </>
          )}
        </QueryResult>
      </Screen>
    </PermissionGate>
  );
}
