import { useNavigation } from "@react-navigation/native";

import { buildUserDetails } from "../../domain/users";
import { validateUserDetails } from "../../domain/validation/accounts";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useUserActions } from "../../hooks/useUserActions";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { addFieldMessages, formatAdminError, getServerFieldErrors } from "../../utils/adminText";
import FormContent from "../ui/FormContent";
import TextField from "../ui/TextField";
import AssignmentFields from "./AssignmentFields";
import IssuedCodeSheet from "./IssuedCodeSheet";
import NetworkNotice from "./NetworkNotice";

function getInitialValues({ name = "", phone = "", email, role = "worker", regionId, centreIds = [] }) {
  return { name, phone, email: email ?? "", role, regionId, centreIds };
}

/** Edits `user`, or invites a new one without it. */
export default function UserForm({ user, tree, centres }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const userActions = useUserActions();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();

  async function saveUser(values) {
    const details = buildUserDetails(values);
    if (user) {
      await userActions.updateUser(user.id, details);
      showSnackbar(t("common.saved"));
    } else {
      openSheet(IssuedCodeSheet, { issuedCode: await userActions.inviteUser(details) });
    }
    navigation.goBack();
  }

  const form = useValidatedForm({
    initialValues: getInitialValues(user ?? { regionId: profile.regionId }),
    validate: (values) => addFieldMessages(validateUserDetails(buildUserDetails(values))),
    onSubmit: saveUser,
    getSubmitErrors: getServerFieldErrors,
    formatError: formatAdminError,
  });

  return (
    <FormContent form={form} submitLabel={user ? undefined : t("admin.form.invite")}>
      <NetworkNotice message={t("admin.form.offline")} />
      <TextField
        label={t("admin.form.name")}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps("name")}
      />
      <TextField
        label={t("admin.form.phone")}
        icon="call-outline"
        inputMode="tel"
        hint={t(user?.status === "invited" ? "admin.form.invitedPhoneHint" : "admin.form.phoneHint")}
        {...form.getFieldProps("phone")}
      />
      <TextField
        label={t("admin.form.email")}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint={t("admin.form.emailHint")}
        {...form.getFieldProps("email")}
      />
      <AssignmentFields form={form} tree={tree} centres={centres} />
    </FormContent>
  );
}
