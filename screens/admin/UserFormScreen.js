import PermissionGate from "../../components/admin/PermissionGate";
import UserForm from "../../components/admin/UserForm";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getManagedUser, loadAssignmentOptions, USER_TABLES } from "../../database/userRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";

async function loadFormData(database, { userId }) {
  const user = userId && (await getManagedUser(database, { userId }));
  return user === null ? null : { user, ...(await loadAssignmentOptions(database)) };
}

export default function UserFormScreen({ route }) {
  const userId = route.params?.userId;
  const formQuery = useLiveQuery(loadFormData, { userId }, USER_TABLES);
  const title = t(userId ? "admin.form.editTitle" : "admin.users.invite");

  return (
    <PermissionGate action="manageUsers" title={title}>
      <Screen title={title} subtitle={formQuery.data?.user?.name}>
        <QueryResult query={formQuery}>{(formData) => <UserForm {...formData} />}</QueryResult>
      </Screen>
    </PermissionGate>
  );
}
