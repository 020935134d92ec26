import { useSessionManager } from "../../hooks/useSession";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { formatSessionError } from "../../utils/errorText";
import PasswordField from "../ui/PasswordField";
import Sheet from "../ui/Sheet";
import SubmitButton from "../ui/SubmitButton";
import Text from "../ui/Text";

/** Obtains tokens after an offline sign-in. */
export default function PasswordSheet({ onClose }) {
  const sessionManager = useSessionManager();
  const { showSnackbar } = useSnackbar();
  const form = useValidatedForm({
    initialValues: { password: "" },
    validate: ({ password }) => (password ? {} : { password: { message: t("auth.passwordRequired") } }),
    async onSubmit({ password }) {
      await sessionManager.confirmPassword(password);
      showSnackbar(t("sync.password.accepted"));
      onClose();
    },
    formatError: (error) => (error.code === "wrongCredentials" ? t("sync.password.wrong") : formatSessionError(error)),
  });

  return (
    <Sheet title={t("sync.password.title")} footer={<SubmitButton form={form} label={t("sync.password.submit")} />}>
      <Text color="secondaryText">{t("sync.password.message")}</Text>
      <PasswordField
        label={t("auth.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.getFieldProps("password")}
      />
    </Sheet>
  );
}
