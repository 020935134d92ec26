import RecordHistoryScreen from "../../screens/admin/RecordHistoryScreen";
import RegionTreeScreen from "../../screens/admin/RegionTreeScreen";
import UserDetailScreen from "../../screens/admin/UserDetailScreen";
import UserFormScreen from "../../screens/admin/UserFormScreen";
import UserListScreen from "../../screens/admin/UserListScreen";
import ChangePasswordScreen from "../../screens/auth/ChangePasswordScreen";
import CentreImportScreen from "../../screens/imports/CentreImportScreen";

export const adminRoutes = {
  CentreImport: CentreImportScreen,
  ChangePassword: ChangePasswordScreen,
  RecordHistory: RecordHistoryScreen,
  RegionTree: RegionTreeScreen,
  UserDetail: UserDetailScreen,
  UserForm: UserFormScreen,
  UserList: UserListScreen,
};
