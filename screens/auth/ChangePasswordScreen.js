import { requestPasswordChange } from "../../api/passwordApi";
import NetworkNotice from "../../components/admin/NetworkNotice";
import FormIntroduction from "../../components/auth/FormIntroduction";
import NewPasswordFields from "../../components/auth/NewPasswordFields";
import FormContent from "../../components/ui/FormContent";
import PasswordField from "../../components/ui/PasswordField";
import Screen from "../../components/ui/Screen";
import { validateNewPassword } from "../../domain/validation/accounts";
import { useSessionManager } from "../../hooks/useSession";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { addFieldMessages, formatAdminError, getServerFieldErrors } from "../../utils/adminText";

function validateValues(values) {
  return addFieldMessages({
    ...(!values.currentPassword && { currentPassword: { code: "required" } }),
    ...validateNewPassword(values),
  });
}

export default function ChangePasswordScreen({ navigation }) {
  const sessionManager = useSessionManager();
  const { apiClient } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const form = useValidatedForm({
    initialValues: { currentPassword: "", password: "", repeatedPassword: "" },
    validate: validateValues,
    getSubmitErrors: getServerFieldErrors,
    formatError: formatAdminError,
    async onSubmit(values) {
      await sessionManager.adoptSession(await requestPasswordChange(apiClient, values), values.password);
      showSnackbar(t("admin.password.changed"));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t("admin.password.title")}>
      <FormContent form={form}>
        <NetworkNotice message={t("common.errors.offline")} />
        <FormIntroduction picture="lock" tint="yellow" message={t("admin.password.message")} />
        <PasswordField label={t("admin.password.current")} {...form.getFieldProps("currentPassword")} />
        <NewPasswordFields form={form} />
      </FormContent>
    </Screen>
  );
}
